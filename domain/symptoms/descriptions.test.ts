import { buildMeal, buildSymptom } from '../../test/support/factories';
import { describeTimeSinceMeal } from './descriptions';

const lunch = buildMeal(new Date(2027, 0, 8, 12), []);

test.each([
  [-1, null],
  [2, 'just after lunch'],
  [40, '40 min after lunch'],
  [150, '2½ h after lunch'],
  [180, '3 h after lunch'],
  [721, null],
])('a symptom %d minutes after lunch is described as %s', (minuteCount, expected) => {
  expect(describeTimeSinceMeal(buildSymptom(new Date(2027, 0, 8, 12, minuteCount), 4), [lunch])).toBe(
    expected,
  );
});
