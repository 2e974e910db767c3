import * as fc from 'fast-check';
import { TEST_FOOD_INDEX } from '../../test/support/product-fixtures';
import { foodSchema } from '../foods/food';
import { ratePortion } from '../foods/rating';
import { openFoodFactsResponseSchema } from './open-food-facts';
import { createProductFood } from './product-food';

function createFood(fields) {
  const product = openFoodFactsResponseSchema.parse({
    product: { product_name: 'Test', lang: 'en', ...fields },
  });
  return createProductFood(TEST_FOOD_INDEX, { barcode: '0042100005264' }, [product]);
}

const createLabelFood = (text, nutriments = {}) => createFood({ ingredients_text: text, nutriments });

describe('plain products', () => {
  test.each([
    'Wholegrain rice (99%), sea salt. May contain milk and wheat.',
    'Carbonated natural mineral water',
    '100% wholegrain rolled oats',
    'Potatoes, vegetable oils (sunflower, rapeseed, in varying proportions), salt',
    'Tuna (fish), water, salt, antioxidant: E300',
    'Rice, cheddar cheese (milk, salt, rennet), black pepper',
  ])('rates %j low', (text) => {
    expect(createLabelFood(text).rating).toBe('low');
  });

  test('rates spring water without an ingredient list low', () => {
    expect(createFood({ categories_tags: ['en:spring-waters'] }).rating).toBe('low');
  });
});

describe('products that differ from their plain ingredient', () => {
  test('leaves the mannitol of sauerkraut unknown', () => {
    expect(
      createFood({ product_name: 'Sauerkraut', ingredients_text: 'Cabbage, salt' }).amountsG.mannitol,
    ).toBeNull();
  });

  test('gives grape juice its own excess fructose', () => {
    expect(createLabelFood('Grape juice').amountsG.fructose).toBeCloseTo(0.55);
  });
});

describe('stated nutrients', () => {
  test('reads a value given as text', () => {
    expect(createFood({ nutriments: { lactose_100g: '4.7' } }).amountsG.lactose).toBe(4.7);
  });

  test.each(['', ' ', null, 'n/a', -1, 470])('treats the value %j as unknown', (value) => {
    expect(createFood({ nutriments: { lactose_100g: value } }).amountsG.lactose).toBeNull();
  });

  test('treats a per-serving value without a serving weight as unknown', () => {
    expect(
      createFood({ nutrition_data_per: 'serving', nutriments: { lactose: 8 } }).amountsG.lactose,
    ).toBeNull();
  });

  test('prefers a stated value to the ingredients', () => {
    expect(createLabelFood('Milk', { lactose_100g: 2 })).toMatchObject({
      amountsG: { lactose: 2 },
      provenance: { lactose: { basis: 'label' } },
    });
  });

  test('counts only the fructose in excess of glucose', () => {
    expect(createFood({ nutriments: { fructose_100g: 5, glucose_100g: 3 } }).amountsG.fructose).toBe(2);
  });

  test('limits lactose to the stated sugars', () => {
    expect(createLabelFood('Milk', { sugars_100g: 3 }).amountsG.lactose).toBe(3);
  });

  test('takes the polyol total as sorbitol when no other polyol is listed', () => {
    expect(createLabelFood('Sugar, sweetener (sorbitol)', { polyols_100g: 12 }).amountsG.sorbitol).toBe(12);
  });

  test('does not take the polyol total as sorbitol beside maltitol', () => {
    const food = createLabelFood('Maltitol 90%, sorbitol 10%', { polyols_100g: 97 });
    expect(food.amountsG.sorbitol).toBe(10);
  });
});

describe('ingredient shares', () => {
  test('multiplies a stated share by the catalogue amount', () => {
    expect(createLabelFood('Tomatoes (90%), onions (10%)').amountsG.fructan).toBe(0.2);
  });

  test('gives the remainder to the ingredient without a percentage', () => {
    expect(createLabelFood('Milk, tomatoes 20%').amountsG.lactose).toBeCloseTo(4);
  });

  test('counts a parent and its children once', () => {
    const food = createLabelFood('Wheat flour 60% (wheat flour, calcium carbonate, iron), water 40%');
    expect(food.amountsG.fructan).toBeCloseTo(0.6);
  });

  test('keeps the parent when the brackets hold only additions', () => {
    expect(createLabelFood('Wheat flour (with calcium, iron, niacin)').amountsG.fructan).toBeCloseTo(1);
  });

  test('reads child percentages that exceed the parent as shares of the parent', () => {
    const food = createLabelFood('Rice 80%, sauce 20% (tomatoes 50%, mushrooms 50%)');
    expect(food.amountsG.mannitol).toBeCloseTo(0.3);
  });

  test('limits ingredients after "2% or less"', () => {
    const food = createLabelFood('Rice, contains 2% or less of: sugar, mushrooms');
    expect(food.amountsG.mannitol).toBeCloseTo(0.06);
  });

  test('counts a powder as more than the fresh food', () => {
    expect(createLabelFood('Rice 99%, onion powder 1%').amountsG.fructan).toBeCloseTo(0.14, 2);
  });

  test('counts milk powder by its own composition', () => {
    expect(createLabelFood('Sugar 90%, dried skimmed milk 10%').amountsG.lactose).toBeCloseTo(5);
  });

  test('infers drying from the nutrients when the label lists the fresh food', () => {
    expect(createLabelFood('Strawberries', { carbohydrates_100g: 78 }).amountsG.fructose).toBeCloseTo(0.78);
  });
});

describe('products that are never low', () => {
  test.each([
    ['a trace of garlic', 'Rice, salt, garlic 0.1%'],
    ['a flavouring', 'Rice, salt, flavourings'],
    ['another polyol', 'Rice, maltitol'],
    ['an unrecognised trace ingredient', 'Rice 99.9%, asafoetida 0.1%'],
    ['an unrecognised food in a recognised one', 'Artichokes in sunflower oil'],
    ['an unrecognised food with listed additions', 'Medlars (sunflower oil, preservative: sulphur dioxide)'],
    ['an unrecognised sweetener', 'Rice, sweetener (tagatose)'],
    ['a share that decides the rating', 'Rice, potato, tomato, oil, sugar, mushrooms'],
    ['shares far short of 100%', 'Rice 30%, potato 20%'],
    ['another script', 'рис, чеснок'],
    ['no ingredient', 'Organic. May contain nuts.'],
  ])('does not rate a label with %s low', (_description, text) => {
    expect(createLabelFood(text).rating).not.toBe('low');
  });

  test('does not trust a list that cannot supply the stated sugars', () => {
    expect(createLabelFood('Water, citric acid', { sugars_100g: 11 }).amountsG.fructose).toBeNull();
  });

  test('keeps a partial sum that already reaches the cut-off', () => {
    expect(createLabelFood('Onions 95%, asafoetida 5%')).toMatchObject({
      rating: 'high',
      amountsG: { fructan: 1.9, gos: null },
      provenance: { gos: { basis: 'unknown', source: 'No data for asafoetida' } },
    });
  });

  test('rates no portion low when any ingredient is unrecognised', () => {
    const knownIngredients = fc.array(
      fc.constantFrom('rice', 'salt', 'onion 40%', 'milk', 'oil (palm)', 'mushrooms', 'sugar 60%', 'E330'),
    );
    fc.assert(
      fc.property(
        knownIngredients,
        knownIngredients,
        fc.integer({ min: 1, max: 2000 }),
        (before, after, portionG) => {
          const food = createLabelFood([...before, 'asafoetida', ...after].join(', '));
          expect(ratePortion(food, portionG).rating).not.toBe('low');
        },
      ),
    );
  });
});

describe('dairy exceptions', () => {
  test('clears the milk of a product labelled lactose-free', () => {
    const food = createFood({ ingredients_text: 'Milk', labels_tags: ['en:no-lactose'] });
    expect(food).toMatchObject({ rating: 'low', flags: [], amountsG: { lactose: 0 } });
  });

  test('clears milk with lactase', () => {
    expect(createLabelFood('Milk, lactase').rating).toBe('low');
  });

  test('clears the milk of a cheese with almost no sugars', () => {
    const fields = { ingredients_text: 'Milk, salt, rennet', nutriments: { sugars_100g: 0.1 } };
    expect(createFood({ ...fields, categories_tags: ['en:cheeses'] })).toMatchObject({
      rating: 'low',
      flags: [],
    });
  });

  test('flags the milk of a cheese that still has sugars', () => {
    const fields = { ingredients_text: 'Milk, salt, rennet', nutriments: { sugars_100g: 3.5 } };
    expect(createFood({ ...fields, categories_tags: ['en:cheeses'] }).flags).toHaveLength(1);
  });
});

describe('soy sauce', () => {
  const createSauce = (text) => createFood({ product_name: 'Dark soy sauce', ingredients_text: text });

  test('does not flag its fermented soybeans and wheat', () => {
    expect(createSauce('Water, soybeans, wheat, salt').flags).toEqual([]);
  });

  test('still flags garlic', () => {
    expect(createSauce('Water, soybeans, salt, garlic').flags).toEqual([
      { subgroup: 'fructan', ingredient: 'garlic' },
    ]);
  });
});

describe('other languages', () => {
  test("flags by taxonomy id and shows the label's words", () => {
    const ingredients = [
      { id: 'en:tomato', text: 'tomates', percent: '90' },
      { id: 'en:onion', text: '_oignons_', percent: '10' },
    ];
    expect(
      createFood({ lang: 'fr', ingredients_text: 'tomates 90%, _oignons_ 10%', ingredients }),
    ).toMatchObject({
      flags: [{ subgroup: 'fructan', ingredient: 'oignons' }],
      amountsG: { fructan: 0.2 },
    });
  });

  test('leaves amounts unknown for an ingredient outside the taxonomy', () => {
    const ingredients = [
      { id: 'en:rice', text: 'riz' },
      { id: 'fr:ail des ours', text: 'ail des ours' },
    ];
    expect(createFood({ lang: 'fr', ingredients }).rating).toBe('unknown');
  });

  test('does not match foreign words that look English', () => {
    expect(createFood({ lang: 'it', ingredients_text: 'Rice' }).rating).toBe('unknown');
  });

  test('flags a polyol that only the additive tags name', () => {
    const food = createFood({
      lang: 'de',
      ingredients_text: 'Maltit',
      additives_tags: ['en:e330', 'en:e965'],
    });
    expect(food.flags).toEqual([{ subgroup: 'otherPolyol', ingredient: 'E965' }]);
  });
});

describe('serving and name', () => {
  test("uses the label's serving as the reference serving and measure", () => {
    expect(createFood({ ingredients_text: 'Milk', serving_quantity: '250' })).toMatchObject({
      refServingG: 250,
      amountsG: { lactose: 12.5 },
      measures: [{ unit: 'serving', weightG: 250 }],
    });
  });

  test.each([undefined, 0, 5000, 'one bar'])('uses 100 g for the serving %j', (servingQuantity) => {
    expect(createFood({ serving_quantity: servingQuantity })).toMatchObject({
      refServingG: 100,
      measures: [],
    });
  });

  test('ignores a serving of the prepared product', () => {
    const food = createFood({ serving_quantity: 250, nutriments: { carbohydrates_prepared_100g: 0.4 } });
    expect(food.measures).toEqual([]);
  });

  test.each([
    [{ product_name: 'Rice cakes', brands: 'Acme, Acme Foods' }, 'Rice cakes (Acme)'],
    [{ product_name: 'ACME rice cakes', brands: 'Acme' }, 'ACME rice cakes'],
    [{ product_name: ' Rice\r\ncakes ' }, 'Rice cakes'],
    [{ product_name: '' }, 'Product 0042100005264'],
  ])('names %j', (fields, expectedName) => {
    expect(createFood(fields).name).toBe(expectedName);
  });
});

test('creates a valid food whatever the fields hold', () => {
  const fragments = fc.constantFrom(
    ...'(),:.',
    'onion ',
    'milk ',
    'salt ',
    'water ',
    'E330 ',
    '0% ',
    '60% ',
    '999% ',
  );
  const fields = fc.record({
    ingredients_text: fc.oneof(
      fc.jsonValue(),
      fc.array(fragments, { maxLength: 30 }).map((parts) => parts.join('')),
    ),
    ingredients: fc.jsonValue(),
    serving_quantity: fc.jsonValue(),
    nutriments: fc.dictionary(fc.constantFrom('sugars_100g', 'lactose_100g', 'fat_100g'), fc.jsonValue()),
  });
  fc.assert(
    fc.property(fields, (record) => {
      expect(foodSchema.safeParse(createFood(record)).error).toBeUndefined();
    }),
  );
});
