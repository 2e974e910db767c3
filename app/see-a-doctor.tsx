export { DoctorAdviceScreen as default } from '../components/welcome/DoctorAdviceScreen';
