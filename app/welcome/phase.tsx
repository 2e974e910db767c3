export { StartingPhaseScreen as default } from '../../components/welcome/StartingPhaseScreen';
