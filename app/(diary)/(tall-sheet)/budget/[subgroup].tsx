export { ContributionsSheet as default } from '../../../../components/budget/ContributionsSheet';
