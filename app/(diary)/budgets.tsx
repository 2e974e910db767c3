export { BudgetsScreen as default } from '../../components/settings/BudgetsScreen';
