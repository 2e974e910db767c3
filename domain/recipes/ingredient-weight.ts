import type { Food } from '../foods/food';
import { createTermSet, splitTerms } from '../foods/terms';
import { NO_AMOUNT } from '../parsing/amount';
import type { IngredientLine } from '../parsing/ingredient-line';
import { calculateWeight, getCookedWeightRatio, type Weight } from '../parsing/weight';

/** The weights below are model-labelled. */
const DRAINED_SHARE = 0.6;
const UNSTATED_AMOUNT_G = 15;
const JUICE_PER_FRUIT_G = 40;
const ZEST_PER_FRUIT_G = 4;

const COOKED_TERMS = createTermSet(
  'cooked precooked boiled steamed leftover canned prepared microwave pouch fresh',
);
const PULSE_TERMS = createTermSet('bean chickpea');

function weighAsWritten(food: Food | null, line: IngredientLine, servings: number): Weight {
  const { quantity, unit, statedMass, name, notes } = line;
  if (statedMass && !line.packageSize && !['gram', 'kilogram', 'ounce', 'pound'].includes(unit ?? '')) {
    const pieceCount = statedMass.isPerPiece ? (quantity ?? 1) : 1;
    return calculateWeight(food, {
      ...NO_AMOUNT,
      unit: statedMass.unit,
      quantity: statedMass.quantity * pieceCount,
    });
  }
  if (quantity === null && unit === null) {
    const { weightG: servingG } = calculateWeight(food, NO_AMOUNT);
    const isSideDish = notes.some((note) => /\bserv(e|ing)\b/i.test(note));
    return {
      weightG: isSideDish ? servingG * servings : Math.min(servingG, UNSTATED_AMOUNT_G),
      isGuessed: true,
    };
  }
  const fruitPart = /\b(juice|zest|rind|peel)$/i.exec(name)?.[0].toLowerCase();
  if (fruitPart && quantity !== null && unit === null && !line.packageSize) {
    return {
      weightG: quantity * (fruitPart === 'juice' ? JUICE_PER_FRUIT_G : ZEST_PER_FRUIT_G),
      isGuessed: true,
    };
  }
  return calculateWeight(food, line);
}

/** Returns the weight of the line's food in the whole recipe, in the state that the food's values describe. */
export function weighIngredient(food: Food | null, line: IngredientLine, servings: number): Weight {
  const { weightG, isGuessed } = weighAsWritten(food, line, servings);
  if (!food || (line.quantity === null && line.unit === null)) return { weightG, isGuessed };

  const noteText = line.notes.join(' ').toLowerCase();
  const container = line.packageSize?.container;
  if (container === 'can' || container === 'jar') {
    const isPulse = splitTerms(`${food.name} ${line.name}`).some(
      (term) => PULSE_TERMS.has(term) || term === 'lentil',
    );
    const isDrained = /\bdrained\b/.test(noteText) || (isPulse && !/baked|refried/i.test(food.name));
    const hasNetWeight = isDrained && !noteText.includes('drained weight');
    return { weightG: hasNetWeight ? weightG * DRAINED_SHARE : weightG, isGuessed };
  }

  // Recipes weigh grains and pulses dry. "Pasta, cooked" in a note says what to do with the dry weight.
  const ratio = getCookedWeightRatio(food);
  const isCooked = line.unit === 'can' || splitTerms(line.name).some((term) => COOKED_TERMS.has(term));
  if (ratio === null || isCooked) return { weightG, isGuessed };
  const isMass = ['gram', 'kilogram', 'ounce', 'pound'].includes(line.packageSize?.unit ?? line.unit ?? '');
  return { weightG: weightG * ratio, isGuessed: isGuessed || !isMass };
}
