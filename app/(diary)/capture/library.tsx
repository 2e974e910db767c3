export { PhotoLibraryScreen as default } from '../../../components/capture/PhotoScreens';
