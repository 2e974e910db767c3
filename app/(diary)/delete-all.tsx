export { DeleteAllScreen as default } from '../../components/backup/DeleteAllScreen';
