import { buildFoodSnapshot, buildItem, buildMeal } from '../../test/support/factories';
import { createTimestamp } from '../timestamp';
import { canSaveDraft, createDraftFromMeal, createEmptyDraft, createMealFromDraft, moveDraft } from './draft';

const NOON = new Date(2027, 0, 8, 12);
const EVENING = createTimestamp(new Date(2027, 0, 8, 19));

test.each([
  [7, 'breakfast'],
  [12, 'lunch'],
  [16, 'snack'],
  [19, 'dinner'],
  [23, 'snack'],
])('a draft at %d:00 is %s', (hour, expected) => {
  expect(createEmptyDraft('id', createTimestamp(new Date(2027, 0, 8, hour))).mealType).toBe(expected);
});

test('a default meal type follows a change of time', () => {
  expect(moveDraft(createEmptyDraft('id', createTimestamp(NOON)), EVENING).mealType).toBe('dinner');
});

test('a chosen meal type survives a change of time', () => {
  const draft = { ...createEmptyDraft('id', createTimestamp(NOON)), mealType: 'breakfast' };
  expect(moveDraft(draft, EVENING).mealType).toBe('breakfast');
});

test('a draft without items cannot be saved', () => {
  expect(canSaveDraft(createEmptyDraft('id', createTimestamp(NOON)), NOON)).toBe(false);
});

test('an unedited draft gives back its meal', () => {
  const meal = buildMeal(NOON, [buildItem(buildFoodSnapshot(), 12.5), buildItem(null)]);
  expect(createMealFromDraft(createDraftFromMeal(meal), null, NOON)).toEqual(meal);
});
