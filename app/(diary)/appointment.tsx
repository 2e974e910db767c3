export { AppointmentScreen as default } from '../../components/appointment/AppointmentScreen';
