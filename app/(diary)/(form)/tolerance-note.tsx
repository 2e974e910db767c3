export { ToleranceNoteSheet as default } from '../../../components/protocol/ToleranceNoteSheet';
