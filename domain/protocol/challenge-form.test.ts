import { CHALLENGE_PRESETS } from '../../constants/challenge-presets';
import { findBuiltinFood } from '../foods/catalog';
import { ratePortion } from '../foods/rating';
import { sumNumbers } from '../numbers';
import { challengeFormSchema, createPresetInput, isDominantSubgroup } from './challenge-form';

describe.each(CHALLENGE_PRESETS)('the $testFood preset', (preset) => {
  const food = findBuiltinFood(preset.foodId);

  test('is limited by its subgroup', () => {
    expect(isDominantSubgroup(food, preset.subgroup)).toBe(true);
  });

  test('has more of its subgroup than of the other five together', () => {
    expect(food.amountsG[preset.subgroup]).toBeGreaterThan(sumNumbers(Object.values(food.amountsG)) / 2);
  });

  test('exceeds the cut-off of its subgroup by the last dose', () => {
    expect(ratePortion(food, preset.dosesG[2]).subgroups[0]).toBe(preset.subgroup);
  });

  test('fills the form with valid doses', () => {
    expect(challengeFormSchema.parse(createPresetInput(preset)).doses).toEqual(preset.dosesG);
  });
});

describe('challengeFormSchema', () => {
  const input = createPresetInput({ subgroup: 'lactose', fructanSource: null });

  test('accepts a decimal comma and a unit', () => {
    expect(challengeFormSchema.parse({ ...input, doses: ['1,5', '3 g', ' 4.5'] }).doses).toEqual([
      1.5, 3, 4.5,
    ]);
  });

  test.each([
    [{ doses: ['0.75', '2', '3'] }, '1–2000 g'],
    [{ testFood: '  ' }, 'Enter a test food'],
  ])('rejects %j', (changes, message) => {
    expect(challengeFormSchema.safeParse({ ...input, ...changes }).error.issues).toMatchObject([{ message }]);
  });
});
