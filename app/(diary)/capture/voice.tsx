export { VoiceScreen as default } from '../../../components/capture/VoiceScreen';
