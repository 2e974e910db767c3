import { useMemo } from 'react';
import { BUILTIN_FOODS } from '../../domain/foods/catalog';
import type { Food } from '../../domain/foods/food';
import { searchFoods } from '../../domain/foods/search';
import type { DraftItemInput } from '../../domain/meals/draft';
import { parseMealQuery } from '../../domain/parsing/suggestions';
import type { Subgroup } from '../../domain/subgroups';
import { useCustomFoodsQuery, useFoodIndexGetter } from '../../hooks/foods/useFoods';
import { useFoodHistoryQuery } from '../../hooks/meals/useQuickLog';

interface FoodSearch {
  /** The items of a query that describes a meal, such as "2 eggs, 150 g rice". */
  mealItems: DraftItemInput[] | null;
  foods: Food[];
}

function filterBySubgroup(foods: Food[], subgroup: Subgroup | null): Food[] {
  return subgroup ? foods.filter(({ amountsG }) => amountsG[subgroup] !== 0) : foods;
}

/** Lists the user's own foods before the catalogue, or the largest sources first when a subgroup is chosen. */
function browseFoods(personalFoods: Food[], subgroup: Subgroup | null): Food[] {
  const foods = [...new Map([...personalFoods, ...BUILTIN_FOODS].map((food) => [food.id, food])).values()];
  if (!subgroup) return foods;
  return filterBySubgroup(foods, subgroup).sort(
    (first, second) => (second.amountsG[subgroup] ?? 0) - (first.amountsG[subgroup] ?? 0),
  );
}

export function useFoodSearch(query: string, subgroup: Subgroup | null): FoodSearch {
  const getFoodIndex = useFoodIndexGetter();
  const { data: history } = useFoodHistoryQuery();
  const { data: customFoods } = useCustomFoodsQuery();
  const index = query === '' ? null : getFoodIndex();

  return useMemo(() => {
    if (!index) {
      const personalFoods = [history?.pinnedFoods, history?.frequentFoods, customFoods].flatMap(
        (foods) => foods ?? [],
      );
      return { mealItems: null, foods: browseFoods(personalFoods, subgroup) };
    }
    const mealItems = parseMealQuery(index, query);
    return { mealItems, foods: mealItems ? [] : filterBySubgroup(searchFoods(index, query), subgroup) };
  }, [index, query, subgroup, history, customFoods]);
}
