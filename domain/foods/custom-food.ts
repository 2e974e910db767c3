import { z } from 'zod';
import { formatList } from '../format';
import type { FoodPortion } from '../meals/meal';
import { sumNumbers } from '../numbers';
import { createGramsFieldSchema } from '../parsing/decimal';
import { mapSubgroups, SUBGROUPS } from '../subgroups';
import { combineIngredients } from './combine';
import type { Food, FoodComposition, Provenance } from './food';
import { calculatePortionAmounts, MAX_PORTION_G, portionFieldSchema, UNMATCHED_PORTION_G } from './portion';
import { ratePortion } from './rating';

export const MAX_NAME_LENGTH = 80;
const MAX_BATCH_WEIGHT_G = 20_000;

/** The name of a custom food or a saved meal. */
export const nameFieldSchema = z.string().trim().min(1, 'Enter a name').max(MAX_NAME_LENGTH);

/** An empty field gives null. */
function createOptionalGramsSchema(minimumG: number, maximumG: number): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(createGramsFieldSchema(minimumG, maximumG).nullable());
}

export const customFoodFormSchema = z
  .object({
    name: nameFieldSchema,
    method: z.enum(['ingredients', 'grams']),
    servingG: portionFieldSchema,
    batchWeightG: createOptionalGramsSchema(1, MAX_BATCH_WEIGHT_G),
    amountsG: z.object(mapSubgroups(() => createOptionalGramsSchema(0, MAX_PORTION_G))),
  })
  .refine(
    ({ method, servingG, amountsG }) =>
      method === 'ingredients' ||
      sumNumbers(SUBGROUPS.map((subgroup) => amountsG[subgroup] ?? 0)) <= servingG,
    { path: ['servingG'], message: 'The six amounts add up to more than this serving' },
  );
type CustomFoodForm = z.input<typeof customFoodFormSchema>;
type CustomFoodValues = z.output<typeof customFoodFormSchema>;

/** A food with what it was made from. `ingredients` is null when its grams were entered directly. */
interface CustomFood {
  food: Food;
  ingredients?: FoodPortion[] | null;
  batchWeightG?: number | null;
}

/** Returns the form's initial text: the values of `customFood`, or an empty form with `initialName`. */
export function createCustomFoodForm(customFood: CustomFood | null, initialName: string): CustomFoodForm {
  const hasEnteredGrams = customFood !== null && !customFood.ingredients;
  return {
    name: customFood?.food.name ?? initialName,
    method: hasEnteredGrams ? 'grams' : 'ingredients',
    servingG: String(customFood?.food.refServingG ?? UNMATCHED_PORTION_G),
    batchWeightG: String(customFood?.batchWeightG ?? ''),
    amountsG: mapSubgroups((subgroup) =>
      String(hasEnteredGrams ? (customFood.food.amountsG[subgroup] ?? '') : ''),
    ),
  };
}

const UNKNOWN_COMPOSITION: FoodComposition = {
  refServingG: 1,
  amountsG: mapSubgroups(() => null),
  cutoffGroup: 'other',
  isNeverLow: false,
  flags: [],
};

function calculateComposition(
  values: CustomFoodValues,
  ingredients: readonly FoodPortion[],
): FoodComposition {
  // A mixed food takes the stricter cut-offs.
  const enteredComposition = {
    ...UNKNOWN_COMPOSITION,
    refServingG: values.servingG,
    amountsG: values.amountsG,
  };
  if (values.method === 'grams') return enteredComposition;

  const batch = combineIngredients(
    ingredients.map(({ food, portionG }) => ({ food: food ?? UNKNOWN_COMPOSITION, portionG })),
    values.batchWeightG ?? undefined,
  );
  const amountsG = calculatePortionAmounts(batch, values.servingG);
  return { ...enteredComposition, amountsG, isNeverLow: batch.isNeverLow, flags: batch.flags };
}

export function createCustomFood(
  id: string,
  values: CustomFoodValues,
  ingredients: FoodPortion[],
): CustomFood {
  const composition = calculateComposition(values, ingredients);
  const knownProvenance: Provenance =
    values.method === 'grams'
      ? { basis: 'entered', source: 'Entered by you' }
      : { basis: 'calculated', source: `From ${formatList(ingredients.map(({ label }) => label))}` };

  const food: Food = {
    ...composition,
    id,
    name: values.name,
    emoji: '🍽️',
    source: 'custom',
    category: 'My foods',
    aliases: [],
    measures: [{ unit: 'serving', weightG: values.servingG }],
    rating: ratePortion(composition, values.servingG).rating,
    provenance: mapSubgroups((subgroup) =>
      composition.amountsG[subgroup] === null
        ? { basis: 'unknown', source: 'No amount is known' }
        : knownProvenance,
    ),
  };
  return values.method === 'grams'
    ? { food, ingredients: null, batchWeightG: null }
    : { food, ingredients, batchWeightG: values.batchWeightG };
}
