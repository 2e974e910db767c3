import {
  COMPOUND_EXCEPTIONS,
  EXEMPT_PHRASE_PATTERNS,
  LACTOSE_FREE_EXCEPTION,
  PLANT_DAIRY_PATTERN,
  REFINED_INGREDIENT_PATTERN,
  SIGNALS,
  type CompoundException,
  type Signal,
} from '../../constants/label-ingredients/signals';
import type { IngredientFlag } from '../foods/food';
import { hasSourceNote, type LabelIngredient } from './ingredient';
import { parseIngredientList } from './ingredient-list';
import { CONJUNCTION_PATTERN } from './ingredient-vocabulary';

/** Wheat, rye and barley count in the first three positions, or later if the label shows this share. */
const LEADING_POSITION_COUNT = 3;
const LEADING_PERCENT = 10;

export interface SignalMatch {
  signal: Signal;
  /** The label's own words. */
  text: string;
}

interface ListContext {
  isLeading: boolean;
  exceptions: readonly CompoundException[];
}

/** Returns the signals in one name, whatever its position. */
export function listSignals(name: string): Signal[] {
  const judgedName = EXEMPT_PHRASE_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '|'),
    name,
  ).replace(PLANT_DAIRY_PATTERN, '$1');
  const signals = SIGNALS.filter(({ pattern }) => pattern.test(judgedName));
  // "Onion stock" names its onion, so nothing is hidden.
  const isOnionNamed = signals.some(({ isNeverLow }) => isNeverLow);
  return signals.filter(({ subgroup }) => !isOnionNamed || subgroup !== 'uncertain');
}

/** Returns true when lactase is one of `ingredients`, which removes the lactose of the others. */
function hasLactase(ingredients: readonly LabelIngredient[]): boolean {
  return ingredients.some(
    ({ name, children }) => /\blactase\b/.test(name) || (/\benzyme$/.test(name) && hasLactase(children)),
  );
}

/** Returns the exceptions that make the ingredient low, whatever it is made from. */
export function listExceptions({ name, children }: LabelIngredient): CompoundException[] {
  if (LACTOSE_FREE_EXCEPTION.pattern.test(name) || hasLactase(children)) return [LACTOSE_FREE_EXCEPTION];
  // "Ricotta and parmesan" ends with a hard cheese but is not one.
  if (CONJUNCTION_PATTERN.test(name)) return [];
  return COMPOUND_EXCEPTIONS.filter(({ pattern }) => pattern.test(name));
}

function isExempt({ subgroup, isNeverLow }: Signal, exceptions: readonly CompoundException[]): boolean {
  return exceptions.some(
    ({ subgroups, includesNeverLow }) => subgroups.includes(subgroup) && (includesNeverLow || !isNeverLow),
  );
}

/** Judges "flour (wheat)" as one ingredient, and "starch (wheat)" by the starch alone. */
function matchSourceNote(
  { text, name, children }: LabelIngredient,
  ownSignals: readonly Signal[],
): SignalMatch[] {
  if (REFINED_INGREDIENT_PATTERN.test(name)) return [];
  const noteText = children.map((child) => child.text).join(', ');
  return children
    .flatMap((child) => listSignals(child.name))
    .filter((signal) => !ownSignals.includes(signal))
    .map((signal) => ({ signal, text: `${text} (${noteText})` }));
}

function matchIngredient(ingredient: LabelIngredient, context: ListContext): SignalMatch[] {
  const { text, name, children } = ingredient;
  const exceptions = [...context.exceptions, ...listExceptions(ingredient)];
  const isCounted = (signal: Signal, applicableExceptions: readonly CompoundException[]): boolean =>
    !isExempt(signal, applicableExceptions) && (context.isLeading || !signal.isPositional);
  const ownSignals = listSignals(name);
  const ownMatches = ownSignals
    .filter((signal) => isCounted(signal, signal.subgroup === 'lactose' ? exceptions : context.exceptions))
    .map((signal) => ({ signal, text }));

  if (children.length === 0 || hasSourceNote(ingredient)) {
    const noteMatches = matchSourceNote(ingredient, ownSignals);
    return [...ownMatches, ...noteMatches.filter(({ signal }) => isCounted(signal, exceptions))];
  }
  // A sub-ingredient is the more exact cause, so it replaces the same signal in its parent.
  const childMatches = matchList(children, { ...context, exceptions });
  const unexplainedMatches = ownMatches.filter(
    ({ signal }) => !signal.isExplainedByChildren && !childMatches.some((match) => match.signal === signal),
  );
  return [...unexplainedMatches, ...childMatches];
}

function matchList(ingredients: readonly LabelIngredient[], context: ListContext): SignalMatch[] {
  const isLactoseRemoved = hasLactase(ingredients);
  const lastLargeIndex = ingredients.findLastIndex(({ percent }) => (percent ?? 0) >= LEADING_PERCENT);
  return ingredients.flatMap((ingredient, index) => {
    const isLeading = index < LEADING_POSITION_COUNT || index <= lastLargeIndex;
    const isLactoseFree = isLactoseRemoved && (ingredient.children.length === 0 || hasSourceNote(ingredient));
    return matchIngredient(ingredient, {
      isLeading: context.isLeading && isLeading,
      exceptions: isLactoseFree ? [...context.exceptions, LACTOSE_FREE_EXCEPTION] : context.exceptions,
    });
  });
}

/** `exceptions` are those that apply to the product as a whole. */
export function matchSignals(
  ingredients: readonly LabelIngredient[],
  exceptions: readonly CompoundException[] = [],
): SignalMatch[] {
  return matchList(ingredients, { isLeading: true, exceptions });
}

/** Returns one flag for each subgroup and wording, in label order. */
export function createFlags(matches: readonly SignalMatch[]): IngredientFlag[] {
  const flagsByKey = new Map<string, IngredientFlag>();
  for (const { signal, text } of matches) {
    const key = `${signal.subgroup} ${text.toLowerCase()}`;
    if (!flagsByKey.has(key)) flagsByKey.set(key, { subgroup: signal.subgroup, ingredient: text });
  }
  return [...flagsByKey.values()];
}

/** Finds the FODMAP ingredients of an English label. No flags does not mean low: see `estimateProduct`. */
export function detectFodmapIngredients(ingredientsText: string): IngredientFlag[] {
  return createFlags(matchSignals(parseIngredientList(ingredientsText)));
}
