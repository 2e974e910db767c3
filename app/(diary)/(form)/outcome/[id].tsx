export { OutcomeSheet as default } from '../../../../components/protocol/OutcomeSheet';
