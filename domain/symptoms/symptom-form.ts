import { z } from 'zod';
import { MAX_NOTES_LENGTH } from '../meals/meal';
import { symptomSchema, type Symptom } from './symptom';

const { occurredAt, type, severity, stoolForm } = symptomSchema.shape;

export const symptomFormSchema = z.object({
  types: z.array(type).min(1),
  /** Null until the user sets it, so that no severity is recorded by default. */
  severity: severity.nullable().pipe(severity),
  occurredAt,
  stoolForm,
  notes: z.string().trim().max(MAX_NOTES_LENGTH),
});
export type SymptomForm = z.input<typeof symptomFormSchema>;
export type SymptomValues = z.output<typeof symptomFormSchema>;

/** Returns one symptom per type. Ids derive from `entryId`, so saving the same form twice adds nothing. */
export function createSymptoms(entryId: string, { types, ...fields }: SymptomValues): Symptom[] {
  return types.map((symptomType, index) => ({
    ...fields,
    id: index === 0 ? entryId : `${entryId}-${index}`,
    type: symptomType,
    stoolForm: index === 0 ? fields.stoolForm : null,
  }));
}
