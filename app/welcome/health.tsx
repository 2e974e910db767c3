export { FirstRunHealthScreen as default } from '../../components/welcome/FirstRunHealthScreen';
