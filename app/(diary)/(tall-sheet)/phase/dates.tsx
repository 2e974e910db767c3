export { PhaseDatesSheet as default } from '../../../../components/protocol/PhaseDatesSheet';
