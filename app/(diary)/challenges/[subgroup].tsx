export { SubgroupScreen as default } from '../../../components/protocol/SubgroupScreen';
