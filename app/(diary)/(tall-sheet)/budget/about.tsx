export { BudgetInformationSheet as default } from '../../../../components/budget/BudgetInformationSheet';
