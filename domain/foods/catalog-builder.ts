import type {
  FoodCategory,
  FoodRecord,
  RecipeRecord,
  SimpleFoodRecord,
} from '../../constants/foods/food-record';
import { removeFloatError } from '../numbers';
import { mapSubgroups } from '../subgroups';
import { resolveEvidence } from './catalog-evidence';
import { combineIngredients } from './combine';
import type { Food, FoodComposition } from './food';
import { calculatePortionAmounts } from './portion';
import { ratePortion } from './rating';

type SourcedAmounts = Pick<Food, 'amountsG' | 'isNeverLow' | 'provenance'>;
type GetFood = (id: string) => Food;

function resolveSimpleFood(record: SimpleFoodRecord, getFood: GetFood): SourcedAmounts {
  const amounts = mapSubgroups((subgroup) => resolveEvidence(record[subgroup], subgroup, getFood));
  return {
    amountsG: mapSubgroups((subgroup) =>
      removeFloatError((amounts[subgroup].gramsPer100G * record.servingG) / 100),
    ),
    isNeverLow: record.isNeverLow ?? false,
    provenance: mapSubgroups((subgroup) => ({
      basis: amounts[subgroup].basis,
      source: amounts[subgroup].source,
    })),
  };
}

function resolveRecipe(record: RecipeRecord, getFood: GetFood): SourcedAmounts {
  const ingredients = Object.entries(record.ingredientsG).map(([id, portionG]) => ({
    food: getFood(id),
    portionG,
  }));
  const batch = combineIngredients(ingredients, record.yieldG);
  return {
    amountsG: calculatePortionAmounts(batch, record.servingG),
    isNeverLow: batch.isNeverLow,
    provenance: mapSubgroups((subgroup) => {
      const contributors = ingredients
        .filter(({ food }) => food.amountsG[subgroup] !== 0)
        .map(({ food, portionG }) => `${portionG} g ${food.name.toLowerCase()}`);
      const detail =
        contributors.length > 0 ? `with ${contributors.join('; ')}` : 'whose ingredients have none';
      return {
        basis: 'calculated',
        source: `Model-labelled recipe for ${Math.round(batch.refServingG)} g, ${detail}`,
      };
    }),
  };
}

function buildFood(record: FoodRecord, category: FoodCategory, getFood: GetFood): Food {
  const { amountsG, isNeverLow, provenance } =
    'ingredientsG' in record ? resolveRecipe(record, getFood) : resolveSimpleFood(record, getFood);
  const composition: FoodComposition = {
    refServingG: record.servingG,
    amountsG,
    cutoffGroup: record.cutoffGroup ?? category.cutoffGroup,
    isNeverLow,
    flags: [],
  };
  return {
    id: record.id,
    name: record.name,
    emoji: record.emoji,
    source: 'builtin',
    category: category.name,
    aliases: record.aliases,
    measures: Object.entries(record.measuresG).map(([unit, weightG]) => ({ unit, weightG })),
    rating: ratePortion(composition, record.servingG).rating,
    provenance,
    ...composition,
  };
}

/** Derives per-serving amounts and ratings. A record may refer to any other record, in any order, without cycles. */
export function buildCatalog(categories: readonly FoodCategory[]): Food[] {
  const entries = categories.flatMap((category) => category.foods.map((record) => ({ record, category })));
  const entriesById = new Map(entries.map((entry) => [entry.record.id, entry]));
  const foodsById = new Map<string, Food>();

  function getFood(id: string): Food {
    const entry = entriesById.get(id);
    if (!entry) throw new Error(`No food record has the id "${id}"`);
    const food = foodsById.get(id) ?? buildFood(entry.record, entry.category, getFood);
    foodsById.set(id, food);
    return food;
  }

  return entries.map(({ record }) => getFood(record.id));
}
