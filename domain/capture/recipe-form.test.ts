import { recipeFormSchema, stepServings } from './recipe-form';

const FORM = { ingredients: '2 eggs', servings: '4', servingsEaten: '1' };

test('reads one ingredient from each non-blank line', () => {
  const { ingredients } = recipeFormSchema.parse({ ...FORM, ingredients: '2 eggs\r\n \r\n100 g rice\n' });
  expect(ingredients).toEqual(['2 eggs', '100 g rice']);
});

test('accepts a decimal comma in servings', () => {
  expect(recipeFormSchema.parse({ ...FORM, servingsEaten: '1,5' }).servingsEaten).toBe(1.5);
});

test.each(['', '0', 'four', '-1', '501'])('rejects servings of "%s" with the valid range', (servings) => {
  const { error } = recipeFormSchema.safeParse({ ...FORM, servings });
  expect(error?.issues[0]?.message).toBe('Enter a number from 0.1 to 500');
});

test('rejects more than 100 ingredient lines', () => {
  const { error } = recipeFormSchema.safeParse({ ...FORM, ingredients: 'egg\n'.repeat(101) });
  expect(error?.issues[0]?.message).toBe('Use up to 100 lines');
});

test.each([
  ['1', 1, '1.5'],
  ['1,2', 1, '1.5'],
  ['1.2', -1, '1'],
  ['0.5', -1, '0.5'],
  ['', 1, '0.5'],
] as const)('steps "%s" by %d to "%s"', (text, direction, expected) => {
  expect(stepServings(text, direction)).toBe(expected);
});
