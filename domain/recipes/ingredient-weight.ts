import type { Food } from '../foods/food';
import { createTermSet, splitTerms } from '../foods/terms';
import { isMassUnit, NO_AMOUNT, type Amount } from '../parsing/amount';
import type { IngredientLine } from '../parsing/ingredient-line';
import { calculateCookedWeight, calculateWeight, type Weight } from '../parsing/weight';

// These weights and shares are model-labelled.
const DRAINED_SHARE = 0.6;
const UNSTATED_AMOUNT_G = 15;
const WEIGHTS_PER_FRUIT_G = new Map([
  ['juice', 45],
  ['zest', 4],
  ['rind', 4],
  ['peel', 4],
]);

const COOKED_TERMS = createTermSet(
  'cooked precooked boiled steamed leftover canned prepared microwave fresh ready',
);
const DRY_TERMS = createTermSet('dry dried uncooked raw soaked');
const PULSE_CATEGORIES = ['Beans', 'Lentils and chickpeas'];
const PACKAGE_UNITS = ['package', 'bag', 'box', 'carton', 'container', 'pot'];
const UNDRAINED_FOOD_IDS = ['baked-beans', 'refried-beans', 'tomatoes-canned'];

/** Prefers a stated mass, such as the 65 g of "1/2 cup (65 g) flour", to a volume or a count. */
function getMostExactAmount(line: IngredientLine): Amount {
  const { quantity, unit, packageSize, exactAmount } = line;
  if (!exactAmount || packageSize || (isMassUnit(unit) && exactAmount.unit !== unit)) return line;
  if (unit === 'can' || unit === 'jar')
    return { ...NO_AMOUNT, quantity, packageSize: exactAmount, container: unit };
  const pieceCount = exactAmount.isPerPiece && !isMassUnit(unit) ? (quantity ?? 1) : 1;
  return { ...NO_AMOUNT, unit: exactAmount.unit, quantity: exactAmount.quantity * pieceCount };
}

/** Guesses the weight of "salt to taste" or "rice, to serve". */
function weighUnstatedAmount(food: Food | null, { name, notes }: IngredientLine, servings: number): Weight {
  const { weightG: servingG } = calculateWeight(food, NO_AMOUNT, name);
  const isSideDish = notes.some((note) => /\bserv(e|ing)\b/i.test(note));
  // A seasoning's serving is so small that the guess is not worth the user's attention.
  const isGuessed = servingG > 2;
  return { weightG: isSideDish ? servingG * servings : Math.min(servingG, UNSTATED_AMOUNT_G), isGuessed };
}

/** A can's label states the weight with its liquid, but the catalogue's values are for the drained food. */
function isDrained(food: Food, { notes }: IngredientLine, { container }: Amount): boolean {
  const noteText = notes.join(' ').toLowerCase();
  const isCan = container === 'can' || container === 'jar';
  if (!isCan || noteText.includes('drained weight') || UNDRAINED_FOOD_IDS.includes(food.id)) return false;
  return /\bdrained\b/.test(noteText) || PULSE_CATEGORIES.includes(food.category);
}

/**
 * Recipes weigh grains dry, and a note such as "cooked al dente" says what to do with that dry weight.
 * Beans that are also sold in cans are dry only if the line says so.
 */
function isWeighedDry(food: Food, { name, notes }: IngredientLine, { unit, container }: Amount): boolean {
  const nameTerms = splitTerms(name);
  // "2 cups rice (cooked)" measures the cooked food.
  const isMeasuredCooked = unit === 'cup' && notes[0]?.toLowerCase() === 'cooked';
  if (container === 'can' || isMeasuredCooked || nameTerms.some((term) => COOKED_TERMS.has(term)))
    return false;
  const isSoldInCans = food.measures.some((measure) => measure.unit === 'can');
  return !isSoldInCans || [...nameTerms, ...notes.flatMap(splitTerms)].some((term) => DRY_TERMS.has(term));
}

/** Returns the weight of the line's food in the whole recipe, in the state that the food's values describe. */
export function weighIngredient(food: Food | null, line: IngredientLine, servings: number): Weight {
  const amount = getMostExactAmount(line);
  const { quantity, unit, packageSize } = amount;
  if (quantity === null && unit === null) return weighUnstatedAmount(food, line, servings);

  const perFruitG = WEIGHTS_PER_FRUIT_G.get(splitTerms(line.name).pop() ?? '');
  if (perFruitG && unit === null && !packageSize)
    return { weightG: (quantity ?? 1) * perFruitG, isGuessed: true };

  const cookedWeight = food && isWeighedDry(food, line, amount) ? calculateCookedWeight(food, amount) : null;
  const weight = cookedWeight ?? calculateWeight(food, amount, line.name);
  // A package of unknown size is taken to hold one serving for each serving of the recipe.
  if (food && weight.isGuessed && PACKAGE_UNITS.includes(unit ?? '') && !packageSize)
    return { ...weight, weightG: weight.weightG * servings };
  return food && isDrained(food, line, amount)
    ? { ...weight, weightG: weight.weightG * DRAINED_SHARE }
    : weight;
}
