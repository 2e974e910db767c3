import * as fc from 'fast-check';
import { BUILTIN_FOODS } from '../foods/catalog';
import { createFoodIndex, matchFood } from '../foods/search';
import { parseMealText } from './meal-text';

const index = createFoodIndex(BUILTIN_FOODS);
/** Returns the id of each known food, and the label of each unknown one. */
const parseFoods = (text) =>
  parseMealText(index, text).map(({ label }) => matchFood(index, label)?.id ?? label);
const parsePortions = (text) => parseMealText(index, text).map(({ portionG }) => portionG);

describe('the foods of a description', () => {
  it.each([
    ['filler', 'um so for lunch I think I had like some salmon and uh carrots', ['salmon', 'carrot']],
    ['times and places', 'at 7:30 a bagel from the bakery on the way to work', ['bagel']],
    ['a remark with an article', 'popcorn while watching a film', ['popcorn']],
    ['a dish with "and"', 'fish and chips and peas', ['fish-and-chips', 'peas']],
    [
      'an unknown dish with "and"',
      'leek and potato soup with a roll',
      ['leek and potato soup', 'bread-roll'],
    ],
    ['a name with a comma', 'milk, whole, and a banana', ['milk-whole', 'banana-ripe']],
    ['a name with a number', 'coffee with half and half', ['coffee', 'cream-single']],
    ['an unknown food', 'Bibimbap and water', ['Bibimbap', 'water']],
    ['a list without punctuation', 'eggs bacon toast', ['egg', 'bacon', 'bread-white']],
    ['two foods that name one dish', 'lemon chicken', ['lemon chicken']],
    ['a salad given by its ingredients', 'a salad with lettuce and feta', ['lettuce', 'feta']],
    ['a claim after the name', 'pasta, which was gluten free', ['pasta-gluten-free-cooked']],
    ['a unit that selects the food', 'a can of tomatoes and 2 peppers', ['tomatoes-canned', 'pepper-red']],
    ['line breaks', 'rice\r\ncarrots\n', ['rice-white-cooked', 'carrot']],
    ['an ingredient after "from"', 'a smoothie from mango', ['smoothie', 'mango']],
    ['a restaurant with the name of a food', 'fries from Chili’s', ['fries']],
    ['the whole that a part came from', 'two slices of pizza from a large pizza', ['pizza-cheese']],
    ['an unknown meal after "for"', 'went to the pub for tapas', ['tapas']],
    ['an occasion after "for"', 'cake for my birthday', ['cake']],
    ['no food', 'I didn’t eat anything', []],
  ])('handles %s', (_, text, expected) => {
    expect(parseFoods(text)).toEqual(expected);
  });

  it.each([
    ['a burger, no onion', ['burger']],
    ['stir fry without garlic or onion', ['stir-fry']],
    ['tacos with no onion and garlic', ['tacos']],
    ['a burger without onion and fries', ['burger', 'fries']],
    ['no sugar yogurt', ['no sugar yogurt']],
    ['milk, not lactose free', ['milk-whole']],
    ['burger no onion fries', ['burger', 'fries']],
    ['rice with no added garlic', ['rice-white-cooked']],
    ['I don’t eat onion so I had rice', ['rice-white-cooked']],
    ['chicken and not much rice', ['chicken-breast', 'rice-white-cooked']],
  ])('leaves out only what "%s" negates', (text, expected) => {
    expect(parseFoods(text)).toEqual(expected);
  });

  it.each([
    ['porridge with almond milk', ['oats', 'almond-milk']],
    ['a ham sandwich on gluten-free bread', ['ham', 'bread-gluten-free']],
    ['a burger with garlic bread', ['burger', 'garlic-bread']],
  ])('counts the milk or bread of "%s" once', (text, expected) => {
    expect(parseFoods(text)).toEqual(expected);
  });
});

describe('the portions of a description', () => {
  it.each([
    ['2 eggs, 150 g rice', [100, 150]],
    ['two hundred and fifty grams of rice', [250]],
    ['one point five kilos of potatoes', [1500]],
    ['half a pound of beef', [226.8]],
    ['1 lb 2 oz of potatoes', [510.3]],
    ['a cup and a half of milk', [366]],
    ['three quarters of a cup of milk', [183]],
    ['a couple of slices of toast', [70]],
    ['half a dozen eggs', [300]],
    ['half a pizza', [225]],
    ['half a melon', [276]],
    ['a 330ml can of cola', [330]],
    ['rice 150g chicken 200g', [150, 200]],
    ['rice, about 90 grams', [90]],
    ['two eggs, no wait, three eggs', [150]],
    ['3 eggs, 60 g each', [180]],
    ['100 g each of rice and beans', [100, 100]],
    ['a pizza but I only ate half', [225]],
    ['rice 150, milk 200', [150, 200]],
    ['60 blueberries', [84]],
    ['100 g dry pasta', [240]],
    ['tea with oat milk', [237, 30]],
    ['rice', [180]],
  ])('weighs "%s"', (text, expected) => {
    expect(parsePortions(text)).toEqual(expected);
  });

  it.each([
    ['5 kg rice', 2000],
    ['0 g rice', 1],
  ])('limits "%s" and gives it low confidence', (text, portionG) => {
    expect(parseMealText(index, text)).toEqual([{ label: 'rice', portionG, confidence: 0.2 }]);
  });

  it('gives low confidence to foods split from what could be one dish', () => {
    expect(parseMealText(index, 'lemon garlic prawns').map(({ confidence }) => confidence)).toEqual([
      0.5, 0.5, 0.5,
    ]);
  });

  it('gives low confidence to chilli with no amount, which can be the pepper or the stew', () => {
    expect(parseMealText(index, 'I had chili')[0].confidence).toBe(0.5);
  });

  it('is more confident of a stated amount than of a guessed one', () => {
    const [stated, guessed] = parseMealText(index, '150 g rice and chicken');
    expect(stated.confidence).toBeGreaterThan(guessed.confidence);
  });
});

it('reads the name of every food, after an amount, as that food', () => {
  const misreadNames = BUILTIN_FOODS.filter(({ id, name }) => parseFoods(`120 g ${name}`).join() !== id);
  expect(misreadNames.map(({ name }) => name)).toEqual([]);
});

it('returns labelled items within the portion limits for any mix of words', () => {
  const word = fc.constantFrom(
    ...'a 2 0 1/2 9999 g cup of and with no , ( half rice milk eggs tea free x sandwich constructor'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 15 }), (words) => {
      const items = parseMealText(index, words.join(' '));
      expect(items.filter(({ label, portionG }) => !(label && portionG >= 1 && portionG <= 2000))).toEqual(
        [],
      );
    }),
    { numRuns: 500 },
  );
});
