import { CATALOG_SYNONYMS, INDUSTRIAL_INGREDIENTS } from '../../constants/label-ingredients/compositions';
import { FORM_WORDS, type IngredientKind } from '../../constants/label-ingredients/vocabulary';
import type { Food } from '../foods/food';
import { calculatePortionAmounts } from '../foods/portion';
import { matchFood, type FoodIndex } from '../foods/search';
import { createTermSet } from '../foods/terms';
import { mapSubgroups, type SubgroupAmounts } from '../subgroups';
import { listSignals } from './ingredient-flags';
import {
  CONJUNCTION_PATTERN,
  findFodmapFreeKind,
  isDescriptorName,
  listSignificantTerms,
} from './ingredient-vocabulary';

export interface IngredientComposition {
  amountsPer100G: SubgroupAmounts;
  /** The part of the weight that is not water, from 0 to 1. */
  solidsFraction: number;
  kind: IngredientKind | 'staple' | 'food';
}

/** Typical values: the catalogue has no water content. */
const SOLIDS_FRACTIONS = { fresh: 0.13, cooked: 0.35, concentrated: 0.6, dried: 0.9 };
const MAX_FLAVOURING_TERM_COUNT = 2;
const DRIED_TERMS = createTermSet(FORM_WORDS.dried);
const CONCENTRATED_TERMS = createTermSet(FORM_WORDS.concentrated);
const FORM_TERMS = createTermSet(Object.values(FORM_WORDS).join(' '));

/** Returns 1 for a food that is already dry or whose water content cannot be told, so that it is never scaled. */
function getSolidsFraction({ name, category, cutoffGroup }: Food): number {
  if (/\b(dried|powder|paste|condensed)\b/i.test(name)) return 1;
  if (
    cutoffGroup === 'staple' &&
    (/\b(cooked|boiled)\b/.test(name) || /\bbeans?\b|lentils/i.test(category))
  ) {
    return SOLIDS_FRACTIONS.cooked;
  }
  const isFresh = cutoffGroup === 'freshProduce' || /^(milk|dairy alternatives|cold drinks)/i.test(category);
  return isFresh ? SOLIDS_FRACTIONS.fresh : 1;
}

/** Removing water raises the food to `minSolidsFraction`, and its FODMAPs in proportion. */
function createFoodComposition(food: Food, minSolidsFraction = 0): IngredientComposition {
  const foodSolidsFraction = getSolidsFraction(food);
  const solidsFraction = Math.max(foodSolidsFraction, minSolidsFraction);
  return {
    amountsPer100G: calculatePortionAmounts(food, (100 * solidsFraction) / foodSolidsFraction),
    solidsFraction,
    kind: food.cutoffGroup === 'staple' ? 'staple' : 'food',
  };
}

function getFormSolidsFraction(terms: readonly string[]): number {
  if (terms.includes('rehydrated') || terms.includes('reconstituted')) return 0;
  if (terms.some((term) => DRIED_TERMS.has(term))) return SOLIDS_FRACTIONS.dried;
  return terms.some((term) => CONCENTRATED_TERMS.has(term)) ? SOLIDS_FRACTIONS.concentrated : 0;
}

/** Prefers the catalogue's own entry for a processed form, and otherwise derives it from the plain food. */
function findCatalogComposition(
  index: FoodIndex,
  labelTerms: readonly string[],
): IngredientComposition | null {
  const label = CATALOG_SYNONYMS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    labelTerms.join(' '),
  );
  const exactFood = matchFood(index, label);
  if (exactFood) return createFoodComposition(exactFood);

  const terms = label.split(' ');
  const plainFood = matchFood(index, terms.filter((term) => !FORM_TERMS.has(term)).join(' '));
  return plainFood && createFoodComposition(plainFood, getFormSolidsFraction(terms));
}

function findIndustrialComposition(terms: readonly string[]): IngredientComposition | null {
  const label = terms.join(' ');
  const amountsG = INDUSTRIAL_INGREDIENTS.find(({ pattern }) => pattern.test(label))?.amountsG;
  if (!amountsG) return null;
  const amountsPer100G = { ...mapSubgroups(() => 0), ...amountsG };
  return { amountsPer100G, solidsFraction: 1, kind: 'food' };
}

/** A flavouring weighs almost nothing, and its flag covers what it may hide. "Jelly, lime flavour" is not one. */
function isFlavouring(name: string): boolean {
  const terms = listSignificantTerms(name).filter((term) => term !== 'artificial');
  return /\b(flavour|flavou?ring|aroma)$/.test(name) && terms.length <= MAX_FLAVOURING_TERM_COUNT;
}

function findFodmapFreeComposition(name: string): IngredientComposition | null {
  const hasFodmapSignal = listSignals(name).some(({ subgroup }) => subgroup !== 'uncertain');
  const plainKind = hasFodmapSignal ? null : findFodmapFreeKind(name);
  const kind = isFlavouring(name) ? 'additive' : plainKind;
  return kind && { amountsPer100G: mapSubgroups(() => 0), solidsFraction: kind === 'water' ? 0 : 1, kind };
}

function findSingleComposition(index: FoodIndex, name: string): IngredientComposition | null {
  // Gluten-free oats are oats, but gluten-free flour is not the catalogue's flour.
  const glutenFreeFood = name.includes('gluten free') ? matchFood(index, name) : null;
  if (glutenFreeFood) return createFoodComposition(glutenFreeFood);

  const terms = listSignificantTerms(name);
  return (
    findFodmapFreeComposition(name) ??
    findIndustrialComposition(terms) ??
    findCatalogComposition(index, terms)
  );
}

/** The proportions in "carrots and peas" are unknown, so each subgroup takes the larger amount. */
function combineCompositions(
  first: IngredientComposition,
  second: IngredientComposition,
): IngredientComposition {
  return {
    ...first,
    amountsPer100G: mapSubgroups((subgroup) => {
      const [firstG, secondG] = [first.amountsPer100G[subgroup], second.amountsPer100G[subgroup]];
      return firstG === null || secondG === null ? null : Math.max(firstG, secondG);
    }),
  };
}

/** Returns what 100 g of the named ingredient contains, or null when it is not recognised. */
export function findComposition(index: FoodIndex, name: string): IngredientComposition | null {
  // The parts come first, because "almonds and sunflower oil" as a whole matches an oil.
  const partNames = name.split(CONJUNCTION_PATTERN).filter((partName) => !isDescriptorName(partName));
  const parts =
    partNames.length > 1 ? partNames.map((partName) => findSingleComposition(index, partName)) : [];
  if (parts.length > 0 && parts.every((part) => part !== null)) return parts.reduce(combineCompositions);
  return findSingleComposition(index, name);
}
