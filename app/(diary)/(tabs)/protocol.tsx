export { ProtocolScreen as default } from '../../../components/protocol/ProtocolScreen';
