import type { Subgroup } from '../subgroups';

export interface ToleranceNote {
  id: string;
  /** Null for a note that is not about one subgroup. */
  subgroup: Subgroup | null;
  text: string;
  createdAt: number;
}
