export { ChallengeScreen as default } from '../../../components/protocol/ChallengeScreen';
