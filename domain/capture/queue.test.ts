import * as fc from 'fast-check';
import { buildFoodSnapshot, buildItem, buildMeal } from '../../test/support/factories';
import { createDraftItem, createFoodPortion } from '../meals/draft';
import {
  analyzeQueuedText,
  clearResolvedInput,
  createFinishedDraft,
  createPlaceholderItems,
  findEnteredPortionG,
  findPendingInput,
  getMatchQuery,
} from './queue';

const EGG = buildFoodSnapshot({ name: 'Egg' });
const RICE = buildFoodSnapshot({ name: 'Rice' });
const PHOTO = { kind: 'photo' } as const;
const BARCODE = { kind: 'barcode', barcode: '2000000000015' } as const;

function buildQueuedMeal(queuedInput, overrides = {}) {
  const items = createPlaceholderItems(queuedInput).map((item, index) => ({
    ...item,
    id: `placeholder-${index}`,
  }));
  const photoPath = queuedInput.kind === 'photo' ? 'photos/a.jpg' : null;
  return buildMeal(new Date(2027, 0, 8, 12), items, { queuedInput, photoPath, ...overrides });
}

const listTextLabels = (text) => createPlaceholderItems({ kind: 'text', text }).map(({ label }) => label);
const buildAnalyzedItem = (food) => createDraftItem(`analysed-${food.id}`, createFoodPortion(food, 50));
const listDraftLabels = (draft) => draft.items.map(({ label }) => label);

describe('createPlaceholderItems', () => {
  test('splits text on commas, semicolons and line ends', () => {
    expect(listTextLabels('eggs,2 toasts; tea\r\nmilk,')).toEqual(['eggs', '2 toasts', 'tea', 'milk']);
  });

  test('keeps a decimal comma', () => {
    expect(listTextLabels('1,5 cups rice')).toEqual(['1,5 cups rice']);
  });

  test('returns at least one item for any text, so that the meal can be saved', () => {
    fc.assert(fc.property(fc.string({ minLength: 1 }), (text) => listTextLabels(text).length > 0));
  });

  test('names a recipe by its site', () => {
    expect(createPlaceholderItems({ kind: 'url', url: 'https://www.example.com/soup' })).toEqual([
      { label: 'Recipe from example.com', portionG: 100, food: null },
    ]);
  });
});

describe('getMatchQuery', () => {
  test.each([PHOTO, BARCODE, { kind: 'url', url: 'https://example.com/soup' }])(
    'is empty for the placeholder of a $kind',
    (input) => {
      expect(getMatchQuery(createPlaceholderItems(input)[0].label)).toBe('');
    },
  );

  test('is the label of a described food', () => {
    expect(getMatchQuery('house dressing')).toBe('house dressing');
  });
});

describe('findPendingInput', () => {
  test('returns untouched text as it was entered', () => {
    const input = { kind: 'text', text: 'eggs;\nrice' };
    expect(findPendingInput(buildQueuedMeal(input))).toEqual(input);
  });

  test('omits the part of a text that the user has matched', () => {
    const meal = buildQueuedMeal({ kind: 'text', text: 'eggs, rice, tea' });
    meal.items[0].food = EGG;
    expect(findPendingInput(meal)).toEqual({ kind: 'text', text: 'rice, tea' });
  });

  test('returns null once the placeholder of a barcode is matched', () => {
    expect(findPendingInput(buildQueuedMeal(BARCODE, { items: [buildItem(EGG)] }))).toBeNull();
  });

  test('returns null for a queued photo that was not kept', () => {
    expect(findPendingInput(buildQueuedMeal(PHOTO, { photoPath: null }))).toBeNull();
  });
});

describe('findEnteredPortionG', () => {
  test('returns null for the default portion', () => {
    expect(findEnteredPortionG(buildQueuedMeal(BARCODE))).toBeNull();
  });

  test('returns a portion that the user changed', () => {
    const meal = buildQueuedMeal(BARCODE);
    meal.items[0].portionG = 40;
    expect(findEnteredPortionG(meal)).toBe(40);
  });
});

describe('clearResolvedInput', () => {
  test('keeps the input of a meal with a placeholder', () => {
    expect(clearResolvedInput(buildQueuedMeal(BARCODE)).queuedInput).toEqual(BARCODE);
  });

  test('clears the input once every placeholder is matched', () => {
    expect(clearResolvedInput(buildQueuedMeal(BARCODE, { items: [buildItem(EGG)] })).queuedInput).toBeNull();
  });
});

describe('analyzeQueuedText', () => {
  const ITEMS_BY_TEXT = {
    eggs: [createFoodPortion(EGG, 50)],
    rice: [createFoodPortion(RICE, 150)],
    'egg with rice': [createFoodPortion(EGG, 50), createFoodPortion(RICE, 150)],
  };

  async function analyzeWithFirstPortion(text, portionG) {
    const meal = buildQueuedMeal({ kind: 'text', text });
    meal.items[0].portionG = portionG;
    const items = await analyzeQueuedText(meal, text, async (part) => ITEMS_BY_TEXT[part] ?? []);
    return items.map((item) => [item.label, item.portionG]);
  }

  test('sends the whole text when no portion was entered', async () => {
    const analyzeText = jest.fn(async () => []);
    await analyzeQueuedText(buildQueuedMeal({ kind: 'text', text: 'eggs, rice' }), 'eggs, rice', analyzeText);
    expect(analyzeText.mock.calls).toEqual([['eggs, rice']]);
  });

  test('applies an entered portion to its own food only', async () => {
    expect(await analyzeWithFirstPortion('eggs, rice', 120)).toEqual([
      ['Egg', 120],
      ['Rice', 150],
    ]);
  });

  test('divides an entered portion between the foods of its placeholder', async () => {
    expect(await analyzeWithFirstPortion('egg with rice', 400)).toEqual([
      ['Egg', 100],
      ['Rice', 300],
    ]);
  });

  test('keeps a placeholder in which no food is found', async () => {
    expect(await analyzeWithFirstPortion('xyzzy, rice', 20)).toContainEqual(['xyzzy', 20]);
  });
});

describe('createFinishedDraft', () => {
  test('keeps the id, time and notes, and leaves the queue', () => {
    const meal = buildQueuedMeal(BARCODE, { notes: 'On the train' });
    expect(createFinishedDraft(meal, [buildAnalyzedItem(EGG)])).toMatchObject({
      id: meal.id,
      eatenAt: meal.eatenAt,
      notes: 'On the train',
      queuedInput: null,
    });
  });

  test('replaces only the placeholders', () => {
    const meal = buildQueuedMeal(BARCODE);
    meal.items.push(buildItem(RICE), buildItem(null));
    expect(listDraftLabels(createFinishedDraft(meal, [buildAnalyzedItem(EGG)]))).toEqual([
      'Rice',
      'Unknown food',
      'Egg',
    ]);
  });

  test('keeps the placeholders when the analysis found nothing', () => {
    expect(listDraftLabels(createFinishedDraft(buildQueuedMeal(BARCODE), []))).toEqual([
      'Barcode 2000000000015',
    ]);
  });

  test('does not add a food from the photo that the user has entered', () => {
    const meal = buildQueuedMeal(PHOTO);
    meal.items.push(buildItem(RICE));
    const draft = createFinishedDraft(meal, [buildAnalyzedItem(RICE), buildAnalyzedItem(EGG)]);
    expect(listDraftLabels(draft)).toEqual(['Rice', 'Egg']);
  });

  test('stops keeping a queued photo', () => {
    expect(createFinishedDraft(buildQueuedMeal(PHOTO), []).photo?.isKept).toBe(false);
  });
});
