import { BUILTIN_FOODS } from '../foods/catalog';
import { createFoodIndex } from '../foods/search';
import { convertRecipeToItems } from './recipe-items';

const index = createFoodIndex(BUILTIN_FOODS);
const convertLine = (line, servings = 1, servingsEaten = 1) =>
  convertRecipeToItems(index, { ingredients: [line], servings, servingsEaten });
const listIds = (line) => convertLine(line).map(({ food }) => food?.id ?? null);

describe('the weight of a recipe line', () => {
  it.each([
    ['a household measure', '2 1/2 cups milk', 610],
    ['a count', '1½ onions', 165],
    ['a size', '1 large onion', 150],
    ['a named piece', '4 lettuce leaves', 32],
    ['a stated mass over a volume', '1 cup (140 g) flour', 140],
    ['a mass for each piece', '2 salmon fillets, 150 g each', 300],
    ['a mass for each piece, with no count', 'salmon, 150 g each', 150],
    ['a sized count after the name', 'Onion, 1 large', 150],
    ['a sum', '1 lb 2 oz potatoes', 510.3],
    ['dry pasta as cooked', '100 g spaghetti, cooked al dente', 240],
    ['a cup of dry rice as cooked', '1 cup rice', 518],
    ['cooked rice as it is', '1 cup cooked rice', 158],
    ['dried beans as cooked', '100 g dried black beans', 260],
    ['beans that are sold in cans as they are', '100 g black beans', 100],
    ['canned pulses drained', '2 x 400g cans chickpeas', 480],
    ['canned tomatoes with their juice', '400g tin chopped tomatoes', 400],
  ])('counts %s', (_, line, expectedG) => {
    expect(convertLine(line)).toMatchObject([{ portionG: expectedG, isUncertain: false }]);
  });

  it('scales by the share that was eaten', () => {
    expect(convertLine('400 g carrots', 4, 1.5)[0].portionG).toBe(150);
  });

  it('gives each serving one reference serving of a package of unknown size', () => {
    expect(convertLine('1 pack mushrooms', 4)).toMatchObject([{ portionG: 80, isUncertain: true }]);
  });

  it('rounds garlic under 1 g up to 1 g', () => {
    expect(convertLine('1 garlic clove', 12)).toMatchObject([{ food: { id: 'garlic' }, portionG: 1 }]);
  });

  it('marks a guessed weight as uncertain', () => {
    expect(convertLine('Parmesan, for sprinkling')[0].isUncertain).toBe(true);
  });

  it('marks a weight above the limit as uncertain', () => {
    expect(convertLine('3 kg potatoes')).toMatchObject([{ portionG: 2000, isUncertain: true }]);
  });

  it.each([
    [0, 1],
    [4, 0],
    [NaN, 1],
  ])('refuses servings %d with servingsEaten %d', (servings, servingsEaten) => {
    expect(() => convertLine('1 egg', servings, servingsEaten)).toThrow(RangeError);
  });
});

describe('the foods of a recipe line', () => {
  it.each(['For the sauce:', 'Dressing', 'To serve', '', '---'])('skips the heading %j', (line) => {
    expect(convertLine(line)).toEqual([]);
  });

  it.each([
    ['For the glaze: 2 tbsp honey', ['honey']],
    ['Salt and pepper, to taste', ['salt', 'black-pepper']],
    ['1 onion and 2 garlic cloves', ['onion', 'garlic']],
    ['1 carrot, 1 onion', ['carrot', 'onion']],
    ['2 tbsp olive oil, plus 2 cloves garlic', ['olive-oil', 'garlic']],
    ['1 tsp each salt, pepper, and onion powder', ['salt', 'black-pepper', 'onion-powder']],
    ['to taste garlic powder', ['garlic-powder']],
    ['For a kick add 2 garlic cloves', [null]],
    ['1 lemon, 2 tbsp juice', ['lemon']],
    ['1 can chili', ['chilli-con-carne']],
    ['2 cups macaroni and cheese', ['macaroni-cheese']],
    ['2 cups chicken or vegetable stock', ['stock']],
    ['2 tbsp corn, peanut or canola oil', ['vegetable-oil']],
    ['2 tbsp plum or quince jelly', [null]],
    ['1 pepper, sliced', ['pepper-red']],
    ['1 can tomatoes', ['tomatoes-canned']],
  ])('reads "%s"', (line, expectedIds) => {
    expect(listIds(line)).toEqual(expectedIds);
  });

  it.each([
    ['1 cup milk (lactose-free)', 'milk-lactose-free'],
    ['4 spring onions, green parts only', 'spring-onion-greens'],
    ['4 green onions, white parts only', 'spring-onion'],
    ['1 cup apricots, dried', 'apricots-dried'],
    ['1 cup mango, dried', null],
    ['1 cup blueberries (freeze-dried)', null],
    ['4 green onions, tops trimmed', 'spring-onion'],
    ['2 potatoes, mashed', 'potato'],
  ])('applies the note of "%s"', (line, expectedId) => {
    expect(listIds(line)).toEqual([expectedId]);
  });

  it('keeps the ordinary food, as uncertain, when a note only offers a substitute', () => {
    expect(convertLine('200 g pasta, gluten-free if needed')).toMatchObject([
      { food: { id: 'pasta-wheat-cooked' }, isUncertain: true },
    ]);
  });

  it('keeps an unknown ingredient as an unmatched item', () => {
    expect(convertLine('50 g kimchi, chopped')).toMatchObject([
      { label: 'kimchi', portionG: 50, food: null },
    ]);
  });

  it('keeps the note in the label when the note prevents the match', () => {
    expect(convertLine('200 g cream cheese (lactose-free)')).toMatchObject([
      { label: 'cream cheese, lactose-free', food: null },
    ]);
  });
});
