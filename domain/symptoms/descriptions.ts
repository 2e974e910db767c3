import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Meal } from '../meals/meal';
import type { Symptom } from './symptom';

const MAX_DESCRIBED_DELAY_MS = 12 * millisecondsInHour;

/** Our own wording for the seven stool forms, from hardest to loosest. */
export const STOOL_FORM_DESCRIPTIONS = [
  'Small, hard pellets',
  'Firm and knobbly, in one piece',
  'Formed, with a cracked surface',
  'Formed, smooth and easy to pass',
  'Soft, separate pieces',
  'Loose and shapeless',
  'Liquid',
] as const;

/** "Moderate" starts at 4, where a challenge day's result becomes "symptoms". */
export function getSeverityLabel(severity: number): string {
  if (severity === 0) return 'None';
  if (severity <= 3) return 'Mild';
  return severity <= 6 ? 'Moderate' : 'Severe';
}

function formatDelay(delayMs: number): string {
  const minuteCount = Math.round(delayMs / millisecondsInMinute);
  if (minuteCount < 5) return 'just';
  if (minuteCount < 60) return `${minuteCount} min`;
  const halfHourCount = Math.round(minuteCount / 30);
  return `${Math.floor(halfHourCount / 2)}${halfHourCount % 2 === 1 ? '½' : ''} h`;
}

/** Formats as "2½ h after lunch", or returns null without a meal in the 12 hours before. `meals` is oldest first. */
export function describeTimeSinceMeal({ occurredAt }: Symptom, meals: readonly Meal[]): string | null {
  const meal = meals.findLast(({ eatenAt }) => eatenAt.epochMs <= occurredAt.epochMs);
  if (!meal) return null;
  const delayMs = occurredAt.epochMs - meal.eatenAt.epochMs;
  if (delayMs > MAX_DESCRIBED_DELAY_MS) return null;
  return `${formatDelay(delayMs)} after ${meal.mealType === 'snack' ? 'a snack' : meal.mealType}`;
}
