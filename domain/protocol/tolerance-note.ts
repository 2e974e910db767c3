import { z } from 'zod';
import { subgroupSchema, type Subgroup } from '../subgroups';

export interface ToleranceNote {
  id: string;
  /** Null for a note that is not about one subgroup. */
  subgroup: Subgroup | null;
  text: string;
  createdAt: number;
}

export const toleranceNoteFormSchema = z.object({
  subgroup: subgroupSchema.nullable(),
  text: z.string().trim().min(1, 'Write a note first'),
});
