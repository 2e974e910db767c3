import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { timestampSchema } from '../timestamp';

export const SYMPTOM_TYPES = [
  'bloating',
  'abdominal_pain',
  'gas',
  'diarrhoea',
  'constipation',
  'nausea',
  'other',
] as const;
export type SymptomType = (typeof SYMPTOM_TYPES)[number];

export const MAX_SEVERITY = 10;

/** Symptoms within this time after a meal are attributed to it. */
export const ATTRIBUTION_WINDOW_MS = millisecondsInDay;

export const symptomSchema = z.object({
  id: z.string(),
  occurredAt: timestampSchema,
  /** `none` is the "No symptoms today" entry, whose severity is 0. */
  type: z.enum([...SYMPTOM_TYPES, 'none']),
  severity: z.int().min(0).max(MAX_SEVERITY),
  /** When several types are saved together, only the first row has the stool form, so it counts once. */
  stoolForm: z.int().min(1).max(7).nullable(),
  notes: z.string(),
});
export type Symptom = z.infer<typeof symptomSchema>;

export const SYMPTOM_LABELS: Record<Symptom['type'], string> = {
  bloating: 'Bloating',
  abdominal_pain: 'Abdominal pain',
  gas: 'Gas',
  diarrhoea: 'Diarrhoea',
  constipation: 'Constipation',
  nausea: 'Nausea',
  other: 'Other',
  none: 'No symptoms',
};

/** Returns null for an empty list: nothing logged differs from a logged severity of 0. */
export function getMaxSeverity(symptoms: readonly Pick<Symptom, 'severity'>[]): number | null {
  return symptoms.length === 0 ? null : symptoms.reduce((max, { severity }) => Math.max(max, severity), 0);
}

export function isAttributedToMeal(symptom: Symptom, eatenAtEpochMs: number): boolean {
  const delayMs = symptom.occurredAt.epochMs - eatenAtEpochMs;
  return delayMs >= 0 && delayMs <= ATTRIBUTION_WINDOW_MS;
}
