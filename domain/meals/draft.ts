import { createFoodSnapshot, type FoodSnapshot } from '../foods/food';
import { portionFieldSchema, UNMATCHED_PORTION_G } from '../foods/portion';
import { isTooFarInFuture, type Timestamp } from '../timestamp';
import { getDefaultMealType, type FoodPortion, type Meal, type MealItem } from './meal';

export interface DraftItem {
  id: string;
  label: string;
  /** The portion as typed, which may be invalid. */
  portionText: string;
  food: FoodSnapshot | null;
  /** True for a suggestion that the user should check. */
  isUncertain: boolean;
}

export type DraftPhoto =
  | { location: 'temporary'; uri: string; isKept: boolean }
  | { location: 'stored'; path: string; isKept: boolean };

/** What every logging method produces and Meal Review edits. `id` becomes the meal's id. */
export interface MealDraft extends Omit<Meal, 'items' | 'photoPath' | 'createdAt' | 'updatedAt'> {
  items: DraftItem[];
  photo: DraftPhoto | null;
  /** When not empty, saving also keeps the items as a saved meal with this name. */
  savedMealName: string;
  /** Null until the meal has been saved. */
  createdAt: number | null;
  /** True when discarding the draft would lose input. */
  hasChanges: boolean;
}

export type DraftItemInput = FoodPortion & { isUncertain?: boolean };

export function createDraftItem(id: string, input: DraftItemInput): DraftItem {
  return {
    id,
    label: input.label,
    portionText: String(input.portionG),
    food: input.food && createFoodSnapshot(input.food),
    isUncertain: input.isUncertain ?? false,
  };
}

export function createFoodPortion(food: FoodSnapshot, portionG: number): FoodPortion {
  return { label: food.name, portionG, food: createFoodSnapshot(food) };
}

export function createEmptyMeal(id: string, eatenAt: Timestamp, now: Date): Meal {
  return {
    id,
    eatenAt,
    mealType: getDefaultMealType(eatenAt),
    method: 'manual',
    items: [],
    notes: '',
    photoPath: null,
    sourceUrl: null,
    challengeDayId: null,
    queuedInput: null,
    createdAt: now.getTime(),
    updatedAt: now.getTime(),
  };
}

export function createEmptyDraft(id: string, eatenAt: Timestamp): MealDraft {
  return { ...createDraftFromMeal(createEmptyMeal(id, eatenAt, new Date(eatenAt.epochMs))), createdAt: null };
}

export function createDraftFromMeal({ items, photoPath, updatedAt, ...fields }: Meal): MealDraft {
  return {
    ...fields,
    items: items.map((item) => createDraftItem(item.id, item)),
    photo: photoPath === null ? null : { location: 'stored', path: photoPath, isKept: true },
    savedMealName: '',
    hasChanges: false,
  };
}

/** Returns the items whose portion is valid. */
export function listValidItems(items: readonly DraftItem[]): MealItem[] {
  return items.flatMap(({ id, label, food, portionText }) => {
    const { data: portionG } = portionFieldSchema.safeParse(portionText);
    return portionG === undefined ? [] : [{ id, label, food, portionG }];
  });
}

export function findInvalidItem(items: readonly DraftItem[]): DraftItem | undefined {
  return items.find(({ portionText }) => !portionFieldSchema.safeParse(portionText).success);
}

export function canSaveDraft({ items, eatenAt }: MealDraft, now: Date): boolean {
  return items.length > 0 && !findInvalidItem(items) && !isTooFarInFuture(eatenAt, now);
}

export function createMealFromDraft(draft: MealDraft, photoPath: string | null, now: Date): Meal {
  if (!canSaveDraft(draft, now)) {
    throw new RangeError(`draft ${draft.id} must have items with valid portions and a valid eatenAt`);
  }
  const { photo, savedMealName, hasChanges, ...fields } = draft;
  return {
    ...fields,
    items: listValidItems(draft.items),
    notes: draft.notes.trim(),
    photoPath,
    createdAt: draft.createdAt ?? now.getTime(),
    updatedAt: now.getTime(),
  };
}

/** Moves the draft to `eatenAt`. A meal type that was the default for the old time follows the new time. */
export function moveDraft(draft: MealDraft, eatenAt: Timestamp): Pick<MealDraft, 'eatenAt' | 'mealType'> {
  const hasDefaultType = draft.mealType === getDefaultMealType(draft.eatenAt);
  return { eatenAt, mealType: hasDefaultType ? getDefaultMealType(eatenAt) : draft.mealType };
}

export function replaceDraftItem(items: readonly DraftItem[], replacement: DraftItem): DraftItem[] {
  return items.map((item) => (item.id === replacement.id ? replacement : item));
}

/** An item keeps its portion when its food changes, unless that portion was only the unmatched default. */
export function getMatchedPortionText({ food, portionText }: DraftItem, defaultPortionG: number): string {
  return !food && portionText === String(UNMATCHED_PORTION_G) ? String(defaultPortionG) : portionText;
}
