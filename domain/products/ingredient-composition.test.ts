import { CATALOG_SYNONYMS } from '../../constants/label-ingredients/compositions';
import { BUILTIN_FOODS } from '../foods/catalog';
import { createFoodIndex } from '../foods/search';
import { getIngredientName } from './ingredient';
import { findComposition } from './ingredient-composition';

const index = createFoodIndex(BUILTIN_FOODS);
const findAmounts = (text) => findComposition(index, getIngredientName(text))?.amountsPer100G;

test.each(
  CATALOG_SYNONYMS.map(([, replacement]) => replacement).filter((replacement) => replacement !== '$1'),
)('the synonym target %j is in the catalogue', (replacement) => {
  expect(findAmounts(replacement)).toBeDefined();
});

test.each([
  ['garlic powder', 'garlic', 'fructan'],
  ['dried onion', 'onion', 'fructan'],
  ['dry whole milk', 'whole milk', 'lactose'],
  ['apple juice concentrate', 'apple juice', 'fructose'],
  ['lentil flour', 'cooked lentils', 'gos'],
  ['mushroom extract', 'mushrooms', 'mannitol'],
])('%s has more than %s of %s', (processedText, plainText, subgroup) => {
  expect(findAmounts(processedText)[subgroup]).toBeGreaterThan(findAmounts(plainText)[subgroup] * 1.5);
});

test('gluten-free flour has fewer fructans than flour', () => {
  expect(findAmounts('gluten-free flour').fructan).toBeLessThan(findAmounts('flour').fructan);
});

test('a nut in an oil keeps the amounts of the nut', () => {
  expect(findAmounts('almonds and sunflower oil')).toEqual(findAmounts('almonds'));
});
