import { z } from 'zod';
import { sumNumbers } from '../numbers';
import { flattenIngredients, getIngredientName, type LabelIngredient } from './ingredient';
import { listSignals } from './ingredient-flags';
import { parseIngredientList } from './ingredient-list';
import type { Product } from './product';

/** Several times the longest real ingredient list. Longer text is read as absent. */
const MAX_TEXT_LENGTH = 10_000;

// Volunteers enter the data and any field can be absent or of another type, so a bad field is read as absent.
const textSchema = z.string().trim().min(1).max(MAX_TEXT_LENGTH).nullable().catch(null);
const tagsSchema = z.array(z.string()).catch([]);
const numericTextSchema = z
  .string()
  .trim()
  .regex(/^\d+([.,]\d+)?$/)
  .transform((text) => Number(text.replace(',', '.')));
const numberSchema = z.union([z.number().nonnegative(), numericTextSchema]);
const percentSchema = numberSchema.pipe(z.number().max(100)).nullable().catch(null);

const taxonomyIngredientSchema = z.object({
  id: z.string().catch(''),
  text: textSchema,
  percent: percentSchema,
  processing: textSchema,
  labels: textSchema,
  get ingredients(): z.ZodCatch<z.ZodArray<typeof taxonomyIngredientSchema>> {
    return z.array(taxonomyIngredientSchema).catch([]);
  },
});
type TaxonomyIngredient = z.infer<typeof taxonomyIngredientSchema>;

const recordSchema = z.object({
  product_name: textSchema,
  generic_name: textSchema,
  brands: textSchema,
  lang: textSchema,
  ingredients_lc: textSchema,
  ingredients_text: textSchema,
  ingredients: z.array(taxonomyIngredientSchema).catch([]),
  additives_tags: tagsSchema,
  labels_tags: tagsSchema,
  categories_tags: tagsSchema,
  serving_quantity: numberSchema.nullable().catch(null),
  nutriments: z.record(z.string(), z.unknown()).catch({}),
});
type ProductRecord = z.infer<typeof recordSchema>;

export const OPEN_FOOD_FACTS_FIELDS = Object.keys(recordSchema.shape);

const PLAIN_WATER_CATEGORIES = ['mineral waters', 'natural mineral waters', 'spring waters'];
/** A larger serving of a mix that states only "as prepared" nutrients is mostly added water. */
const MAX_UNPREPARED_SERVING_G = 100;

function getTagWords(tag: string): string {
  return tag.replace(/\b[a-z]{2}:/g, '').replaceAll('-', ' ');
}

/** The taxonomy names a recognised ingredient in English, whatever the label's language. */
function convertIngredient(ingredient: TaxonomyIngredient): LabelIngredient {
  const { id, text, percent, processing, labels, ingredients } = ingredient;
  const claim = labels?.includes('en:no-lactose') ? 'lactose free' : '';
  return {
    text: text?.replaceAll('_', '') ?? getTagWords(id),
    name: getIngredientName(`${claim} ${getTagWords(id)} ${getTagWords(processing ?? '')}`),
    isEnglish: id.startsWith('en:'),
    percent,
    maxPercent: null,
    children: ingredients.map(convertIngredient),
  };
}

function markAsNotEnglish(ingredient: LabelIngredient): LabelIngredient {
  return { ...ingredient, isEnglish: false, children: ingredient.children.map(markAsNotEnglish) };
}

/** English text is parsed here, because the server's tree drops words such as "orange" in "contains orange juice". */
function readIngredients(record: ProductRecord, categories: readonly string[]): LabelIngredient[] {
  const textIngredients = parseIngredientList(record.ingredients_text ?? '');
  const language = record.ingredients_lc ?? record.lang;
  if (textIngredients.length > 0 && language === 'en') return textIngredients;
  if (record.ingredients.length > 0) return record.ingredients.map(convertIngredient);
  if (textIngredients.length > 0)
    return language === null ? textIngredients : textIngredients.map(markAsNotEnglish);

  const isPlainWater =
    categories.some((category) => PLAIN_WATER_CATEGORIES.includes(category)) &&
    !categories.includes('flavored waters');
  return isPlainWater ? parseIngredientList('Water') : [];
}

/** Returns the polyols that the server found among the additives and that `ingredients` lacks. */
function listUnlistedPolyols(
  record: ProductRecord,
  ingredients: readonly LabelIngredient[],
): LabelIngredient[] {
  const listedSignals = flattenIngredients(ingredients).flatMap(({ name }) => listSignals(name));
  return record.additives_tags
    .map(getTagWords)
    .filter((name) => listSignals(name).some((signal) => !listedSignals.includes(signal)))
    .map((name) => ({
      text: name.replace('e', 'E'),
      name,
      isEnglish: false,
      percent: null,
      maxPercent: null,
      children: [],
    }));
}

/** Reads only the `_100g` values: the others are per serving, or describe the prepared product. */
function readNutrients({ nutriments }: ProductRecord): Product['nutrientsG'] {
  const readGrams = (nutrient: string): number | null => percentSchema.parse(nutriments[`${nutrient}_100g`]);
  const macronutrientsG = ['carbohydrates', 'proteins', 'fat']
    .map(readGrams)
    .filter((grams) => grams !== null);
  return {
    solids: macronutrientsG.length > 0 ? sumNumbers(macronutrientsG) : null,
    sugars: readGrams('sugars'),
    glucose: readGrams('glucose'),
    fructose: readGrams('fructose'),
    lactose: readGrams('lactose'),
    polyols: readGrams('polyols'),
    salt: readGrams('salt'),
  };
}

function readServing({ serving_quantity: servingG, nutriments }: ProductRecord): number | null {
  const isPreparedOnly = 'carbohydrates_prepared_100g' in nutriments && !('carbohydrates_100g' in nutriments);
  return isPreparedOnly && (servingG ?? 0) > MAX_UNPREPARED_SERVING_G ? null : servingG;
}

function convertRecord(record: ProductRecord): Product {
  const categories = record.categories_tags.filter((tag) => tag.startsWith('en:')).map(getTagWords);
  const ingredients = readIngredients(record, categories);
  return {
    provider: 'Open Food Facts',
    name: record.product_name ?? record.generic_name,
    brand: record.brands?.split(',')[0]?.trim() || null,
    servingG: readServing(record),
    ingredients: [...ingredients, ...listUnlistedPolyols(record, ingredients)],
    nutrientsG: readNutrients(record),
    hasNutritionTable: Object.keys(record.nutriments).length > 0,
    categories,
    isLabelledLactoseFree: record.labels_tags.includes('en:no-lactose'),
  };
}

/** The body of a v2 product read. It outputs null for an empty body or one without a product. */
export const openFoodFactsResponseSchema = z
  .object({ product: recordSchema.nullable().catch(null) })
  .optional()
  .transform((body) => (body?.product ? convertRecord(body.product) : null));
