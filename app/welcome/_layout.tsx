export { WelcomeLayout as default } from '../../components/welcome/WelcomeLayout';
