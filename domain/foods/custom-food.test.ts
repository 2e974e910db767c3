import { buildFoodSnapshot, buildItem } from '../../test/support/factories';
import { mapSubgroups } from '../subgroups';
import { findBuiltinFood } from './catalog';
import { createCustomFood, createCustomFoodForm, customFoodFormSchema } from './custom-food';

const EMPTY_FORM = createCustomFoodForm(null, 'Sauce');
const ZERO_AMOUNTS = mapSubgroups(() => '0');

function createFromForm(changes, ingredients = []) {
  return createCustomFood('id', customFoodFormSchema.parse({ ...EMPTY_FORM, ...changes }), ingredients);
}

test('an empty gram value is unknown, so the food is not low', () => {
  const { food } = createFromForm({ method: 'grams', amountsG: { ...ZERO_AMOUNTS, gos: '' } });
  expect(food).toMatchObject({ amountsG: { gos: null }, rating: 'unknown' });
});

test('gram values that exceed the serving are rejected', () => {
  const form = {
    ...EMPTY_FORM,
    method: 'grams',
    servingG: '10',
    amountsG: { ...ZERO_AMOUNTS, lactose: '11' },
  };
  expect(customFoodFormSchema.safeParse(form).error.issues[0].path).toEqual(['servingG']);
});

test('invalid text in the method that is not chosen does not block saving', () => {
  const form = { ...EMPTY_FORM, method: 'ingredients', amountsG: { ...ZERO_AMOUNTS, lactose: 'abc' } };
  expect(customFoodFormSchema.safeParse(form).success).toBe(true);
});

test('a finished weight below the sum of the ingredients concentrates the amounts', () => {
  const ingredients = [buildItem(buildFoodSnapshot({ amountsG: { fructose: 1 } }), 400)];
  expect(createFromForm({ batchWeightG: '200' }, ingredients).food.amountsG.fructose).toBe(2);
});

test('a food with a trace of garlic is not low', () => {
  const ingredients = [buildItem(findBuiltinFood('garlic'), 1), buildItem(buildFoodSnapshot(), 2000)];
  expect(createFromForm({}, ingredients).food.rating).toBe('moderate');
});

test('an unmatched ingredient leaves the food unrated', () => {
  expect(createFromForm({}, [buildItem(buildFoodSnapshot()), buildItem(null)]).food.rating).toBe('unknown');
});

test('the form of a saved food shows what was entered', () => {
  const form = { ...EMPTY_FORM, method: 'grams', amountsG: { ...ZERO_AMOUNTS, fructan: '0.4', gos: '' } };
  expect(createCustomFoodForm(createFromForm(form), '')).toEqual(form);
});
