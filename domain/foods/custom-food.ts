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

const sharedFields = { name: nameFieldSchema, servingG: portionFieldSchema };

/** The fields of the method that is not chosen keep their text and are not validated. */
export const customFoodFormSchema = z.discriminatedUnion('method', [
  z.object({
    ...sharedFields,
    method: z.literal('ingredients'),
    batchWeightG: createOptionalGramsSchema(1, MAX_BATCH_WEIGHT_G),
    amountsG: z.object(mapSubgroups(() => z.string())),
  }),
  z
    .object({
      ...sharedFields,
      method: z.literal('grams'),
      batchWeightG: z.string(),
      amountsG: z.object(mapSubgroups(() => createOptionalGramsSchema(0, MAX_PORTION_G))),
    })
    .refine(
      ({ servingG, amountsG }) =>
        sumNumbers(SUBGROUPS.map((subgroup) => amountsG[subgroup] ?? 0)) <= servingG,
      {
        path: ['servingG'],
        message: 'The six amounts add up to more than this serving',
      },
    ),
]);
export type CustomFoodInput = z.input<typeof customFoodFormSchema>;
export type CustomFoodValues = z.output<typeof customFoodFormSchema>;

/** A food with what it was made from. `ingredients` is null when its grams were entered directly. */
interface CustomFood {
  food: Food;
  ingredients?: FoodPortion[] | null;
  batchWeightG?: number | null;
}

/** Returns the form's initial text: the values of `customFood`, or an empty form with `initialName`. */
export function createCustomFoodForm(customFood: CustomFood | null, initialName: string): CustomFoodInput {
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

/** A custom food always has the cut-off group `other`, which is the strictest. */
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
  const serving = { ...UNKNOWN_COMPOSITION, refServingG: values.servingG };
  if (values.method === 'grams') return { ...serving, amountsG: values.amountsG };

  const batch = combineIngredients(
    ingredients.map(({ food, portionG }) => ({ food: food ?? UNKNOWN_COMPOSITION, portionG })),
    values.batchWeightG ?? undefined,
  );
  const amountsG = calculatePortionAmounts(batch, values.servingG);
  return { ...serving, amountsG, isNeverLow: batch.isNeverLow, flags: batch.flags };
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
