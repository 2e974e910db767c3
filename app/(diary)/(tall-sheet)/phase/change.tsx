export { ChangePhaseSheet as default } from '../../../../components/protocol/ChangePhaseSheet';
