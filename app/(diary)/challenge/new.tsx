export { ChallengeFormScreen as default } from '../../../components/protocol/ChallengeFormScreen';
