import type { UnitLabelRule } from '../../constants/matching/units';
import { isNeutralTerm } from '../foods/qualifiers';
import { matchFood, type FoodIndex } from '../foods/search';
import { splitTerms } from '../foods/terms';
import type { Amount } from './amount';

/**
 * Returns the label of the food that the amount implies, or else `label` itself.
 * "A can of tomatoes" is canned tomatoes, and "2 peppers" is not black pepper.
 */
export function resolveLabel(
  index: FoodIndex,
  label: string,
  amount: Amount,
  rules: readonly UnitLabelRule[],
): string {
  const unit = amount.container ?? amount.unit ?? (amount.quantity === null ? '' : 'count');
  const name = splitTerms(label)
    .filter((term) => !isNeutralTerm(term))
    .join(' ');
  const impliedLabel = rules.find((rule) => rule.name === name && rule.units.includes(unit))?.label;
  if (impliedLabel) return impliedLabel;

  const cannedFood = unit === 'can' ? matchFood(index, `canned ${label}`) : null;
  return cannedFood && cannedFood !== matchFood(index, label) ? `canned ${label}` : label;
}
