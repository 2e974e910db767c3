import { BUILTIN_FOODS, findBuiltinFood } from '../../domain/foods/catalog';
import type { Food } from '../../domain/foods/food';
import { PUBLIC_LISTS } from '../foods/public-lists';
import { formatShare, type ReportRow } from '../report';

function parseFoodIds(text: string): Food[] {
  return text
    .split(/\s+/)
    .filter(Boolean)
    .map((id) => {
      const food = findBuiltinFood(id);
      if (!food) throw new Error(`PUBLIC_LISTS names the unknown food id "${id}"`);
      return food;
    });
}

function isLow(food: Food): boolean {
  return food.rating === 'low';
}

function formatFoods(foods: readonly Food[], totalCount: number): string {
  return `${formatShare(foods.length, totalCount)} ${foods.map(({ id }) => id).join(', ')}`.trim();
}

function compareWithPublicLists(): ReportRow[] {
  const lowEntries = PUBLIC_LISTS.flatMap(({ lowFoodIds }) => parseFoodIds(lowFoodIds));
  const highEntries = PUBLIC_LISTS.flatMap(({ highFoodIds }) => parseFoodIds(highFoodIds));
  const agreeingEntryCount =
    lowEntries.filter(isLow).length + highEntries.filter((food) => !isLow(food)).length;

  const disputedFoods = [...new Set(lowEntries)].filter((food) => highEntries.includes(food));
  const lowFoods = [...new Set(lowEntries)].filter((food) => !disputedFoods.includes(food));
  const highFoods = [...new Set(highEntries)].filter((food) => !disputedFoods.includes(food));
  const falseLowFoods = highFoods.filter(isLow);
  const falseHighFoods = lowFoods.filter((food) => !isLow(food));
  const undisputedCount = lowFoods.length + highFoods.length;

  return [
    {
      metric: 'Foods that agree with public lists',
      result: formatShare(undisputedCount - falseLowFoods.length - falseHighFoods.length, undisputedCount),
      target: '90%',
    },
    {
      metric: 'Listed high, rated low',
      result: formatFoods(falseLowFoods, highFoods.length),
      target: 'almost none',
    },
    { metric: 'Listed low, rated moderate or high', result: formatFoods(falseHighFoods, lowFoods.length) },
    {
      metric: 'Left out because the lists disagree',
      result: disputedFoods.map(({ id, rating }) => `${id} (${rating})`).join(', '),
    },
    {
      metric: 'List entries that agree, disputed foods included',
      result: formatShare(agreeingEntryCount, lowEntries.length + highEntries.length),
    },
  ];
}

function countValuesByBasis(): ReportRow[] {
  const bases = BUILTIN_FOODS.flatMap(({ provenance }) =>
    Object.values(provenance).map(({ basis }) => basis),
  );
  return ['measured', 'calculated', 'absent', 'estimated'].map((basis) => ({
    metric: `Values that are ${basis}`,
    result: formatShare(bases.filter((other) => other === basis).length, bases.length),
  }));
}

/** Public lists have two classes, so both moderate and high agree with their "high". */
export async function evaluateRatings(): Promise<ReportRow[]> {
  return [...compareWithPublicLists(), ...countValuesByBasis()];
}
