import { clampPortion, UNMATCHED_PORTION_G } from '../foods/portion';
import { createDraftFromMeal, type DraftItem, type DraftItemInput, type MealDraft } from '../meals/draft';
import type { FoodPortion, Meal, MealItem, QueuedInput } from '../meals/meal';
import { sumNumbers } from '../numbers';

/** A comma between two digits is a decimal comma. */
const TEXT_SEPARATOR_PATTERN = /[;\r\n]|(?<!\d),|,(?!\d)/;

/** Matches the labels that `listPlaceholderLabels` generates for a photo, a barcode and a link. */
const GENERATED_LABEL_PATTERN = /^(Photo to identify|Barcode \d+|Recipe from \S+)$/;

function listPlaceholderLabels(input: QueuedInput): string[] {
  switch (input.kind) {
    case 'photo':
      return ['Photo to identify'];
    case 'barcode':
      return [`Barcode ${input.barcode}`];
    case 'url':
      return [`Recipe from ${new URL(input.url).hostname.replace(/^www\./, '')}`];
    case 'text': {
      const labels = input.text.split(TEXT_SEPARATOR_PATTERN).map((label) => label.trim());
      return labels.some(Boolean) ? labels.filter(Boolean) : [input.text];
    }
  }
}

/** Returns the unmatched items that stand for `input` until it is analysed. */
export function createPlaceholderItems(input: QueuedInput): FoodPortion[] {
  return listPlaceholderLabels(input).map((label) => ({ label, portionG: UNMATCHED_PORTION_G, food: null }));
}

/** Returns the text to search for when matching an item. It is empty for a label that names no food. */
export function getMatchQuery(label: string): string {
  return GENERATED_LABEL_PATTERN.test(label) ? '' : label;
}

/** Returns the placeholders that the user has neither matched nor removed. */
function listPlaceholderItems({ queuedInput, items }: Meal): MealItem[] {
  const labels = new Set(queuedInput ? listPlaceholderLabels(queuedInput) : []);
  return items.filter(({ food, label }) => food === null && labels.has(label));
}

/** Returns the part of a meal's queued input that still needs analysis, or null when nothing does. */
export function findPendingInput(meal: Meal): QueuedInput | null {
  const { queuedInput, photoPath } = meal;
  if (queuedInput === null) return null;
  if (queuedInput.kind === 'photo') return photoPath === null ? null : queuedInput;

  const placeholders = listPlaceholderItems(meal);
  if (placeholders.length === 0) return null;
  const isPartlyMatched = placeholders.length < listPlaceholderLabels(queuedInput).length;
  if (!isPartlyMatched) return queuedInput;
  return { kind: 'text', text: placeholders.map(({ label }) => label).join(', ') };
}

/** Takes `meal` out of the queue when none of its input is left to analyse. */
export function clearResolvedInput(meal: Meal): Meal {
  return findPendingInput(meal) ? meal : { ...meal, queuedInput: null };
}

function hasEnteredPortion({ portionG }: FoodPortion): boolean {
  return portionG !== UNMATCHED_PORTION_G;
}

/** Returns the portion that the user entered for a queued barcode, or null if they left the default. */
export function findEnteredPortionG(meal: Meal): number | null {
  const [placeholder] = listPlaceholderItems(meal);
  return placeholder && hasEnteredPortion(placeholder) ? placeholder.portionG : null;
}

/** Scales `items` so that their portions add up to `totalG`. */
function scalePortions(items: readonly DraftItemInput[], totalG: number): DraftItemInput[] {
  const factor = totalG / sumNumbers(items.map(({ portionG }) => portionG));
  return items.map((item) => ({ ...item, portionG: clampPortion(item.portionG * factor) }));
}

/**
 * Analyses the `pendingText` of a queued description. When the user has entered a portion for a placeholder,
 * each placeholder is analysed separately, so that the portion applies to the foods that it names.
 */
export async function analyzeQueuedText(
  meal: Meal,
  pendingText: string,
  analyzeText: (text: string) => Promise<DraftItemInput[]>,
): Promise<DraftItemInput[]> {
  const placeholders = listPlaceholderItems(meal);
  if (!placeholders.some(hasEnteredPortion)) return analyzeText(pendingText);

  const analyzedItems: DraftItemInput[] = [];
  for (const placeholder of placeholders) {
    const items = await analyzeText(placeholder.label);
    if (items.length === 0) analyzedItems.push(placeholder);
    else if (hasEnteredPortion(placeholder))
      analyzedItems.push(...scalePortions(items, placeholder.portionG));
    else analyzedItems.push(...items);
  }
  return analyzedItems;
}

/**
 * Replaces the placeholders of a queued meal with `analyzedItems`, or keeps them when that is empty.
 * The user's other items stay. The queued photo is no longer kept unless the user chooses so in Meal Review.
 */
export function createFinishedDraft(meal: Meal, analyzedItems: readonly DraftItem[]): MealDraft {
  const draft = createDraftFromMeal(meal);
  const isPhoto = meal.queuedInput?.kind === 'photo';
  const replacedIds = new Set(analyzedItems.length > 0 ? listPlaceholderItems(meal).map(({ id }) => id) : []);
  const keptItems = draft.items.filter(({ id }) => !replacedIds.has(id));
  // A photo is analysed whole, so it can show foods that the user has already entered.
  const enteredFoodIds = new Set(isPhoto ? keptItems.flatMap(({ food }) => food?.id ?? []) : []);

  return {
    ...draft,
    items: [...keptItems, ...analyzedItems.filter(({ food }) => !food || !enteredFoodIds.has(food.id))],
    photo: draft.photo && { ...draft.photo, isKept: !isPhoto },
    queuedInput: null,
    hasChanges: true,
  };
}
