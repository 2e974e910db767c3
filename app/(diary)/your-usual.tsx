export { QuickLogSettingsScreen as default } from '../../components/quick-log/QuickLogSettingsScreen';
