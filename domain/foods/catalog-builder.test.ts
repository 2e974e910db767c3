import {
  citeCalculated,
  citeMeasured,
  estimateAmount,
  estimateFromCitation,
  estimateFromFood,
  estimateMean,
  fillSubgroups,
  NO_CARBOHYDRATE,
} from '../../constants/foods/evidence';
import { buildCatalog } from './catalog-builder';

const describeFood = (id) => ({
  id,
  name: id,
  emoji: '🍽️',
  aliases: [],
  servingG: 50,
  measuresG: { cup: 200 },
});
const buildRecord = (id, overrides) => ({
  ...describeFood(id),
  ...fillSubgroups(NO_CARBOHYDRATE),
  ...overrides,
});
const buildFoods = (...foods) => buildCatalog([{ name: 'Test', cutoffGroup: 'other', foods }]);
const cite = (value) => citeMeasured('BLS 4.0', 'X1 Test fruit', value);

test.each([
  ['a measurement', cite(2), 1, 'measured'],
  ['a publisher’s calculation', citeCalculated('BLS 4.0', 'X1 Test fruit', 2), 1, 'calculated'],
  ['a trace', cite('trace'), 0, 'measured'],
  ['more fructose than glucose', cite({ fructose: 5, glucose: 2 }), 1.5, 'measured'],
  ['more glucose than fructose', cite({ fructose: 2, glucose: 5 }), 0, 'measured'],
  ['a scaled citation', estimateFromCitation(cite(2), 0.4, 'diluted'), 0.4, 'estimated'],
  ['a range', estimateFromCitation(cite({ minimum: 1, maximum: 3 }), 1, 'midpoint'), 1, 'estimated'],
  ['a mean', estimateMean(cite(2), cite('trace')), 0.5, 'estimated'],
  ['reasoning', estimateAmount(3, 'a reason'), 1.5, 'estimated'],
  ['an absence', NO_CARBOHYDRATE, 0, 'absent'],
])('%s gives its amount per serving and its basis', (_description, fructose, expectedG, expectedBasis) => {
  const [food] = buildFoods(buildRecord('fruit', { fructose }));
  expect([food.amountsG.fructose, food.provenance.fructose.basis]).toEqual([expectedG, expectedBasis]);
});

test('a citation’s source names the publication and row', () => {
  const [food] = buildFoods(buildRecord('fruit', { sorbitol: cite(2) }));
  expect(food.provenance.sorbitol.source).toBe('BLS 4.0, X1 Test fruit');
});

test('an estimate scales and names a similar food that is listed later', () => {
  const [dried] = buildFoods(
    buildRecord('dried', { servingG: 10, sorbitol: estimateFromFood('fresh', 4, 'concentrated') }),
    buildRecord('fresh', { sorbitol: cite(2) }),
  );
  expect(dried.amountsG.sorbitol).toBe(0.8);
  expect(dried.provenance.sorbitol.source).toBe('Model-labelled estimate from fresh × 4 (concentrated)');
});

test('a reference to a missing food names the id', () => {
  expect(() => buildFoods(buildRecord('dried', { gos: estimateFromFood('missing') }))).toThrow('"missing"');
});

describe('a recipe', () => {
  const [soup] = buildFoods(
    { ...describeFood('soup'), ingredientsG: { onion: 10, water: 290 }, yieldG: 250 },
    buildRecord('onion', { fructan: cite(2), isNeverLow: true }),
    buildRecord('water'),
  );

  test('has its serving’s share of the finished batch', () => {
    expect(soup.amountsG.fructan).toBe(0.04);
  });

  test('is not low when it contains onion', () => {
    expect(soup.rating).toBe('moderate');
  });

  test('names the ingredients that contribute to a subgroup', () => {
    expect(soup.provenance.fructan).toEqual({
      basis: 'calculated',
      source: 'Model-labelled recipe for 250 g, with 10 g onion',
    });
  });
});
