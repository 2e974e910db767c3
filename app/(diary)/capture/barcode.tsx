export { BarcodeScreen as default } from '../../../components/capture/BarcodeScreen';
