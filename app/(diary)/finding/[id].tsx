export { FindingScreen as default } from '../../../components/patterns/FindingScreen';
