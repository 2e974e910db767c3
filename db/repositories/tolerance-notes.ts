import { desc, eq } from 'drizzle-orm';
import type { ToleranceNote } from '../../domain/protocol/tolerance-note';
import type { Queries } from '../database';
import { toleranceNotes } from '../schema/protocol';

/** Returns the notes, newest first. */
export function listToleranceNotes(queries: Queries): Promise<ToleranceNote[]> {
  return queries.select().from(toleranceNotes).orderBy(desc(toleranceNotes.createdAt));
}

/** Inserts the note, or replaces the one with the same id. */
export async function saveToleranceNote(queries: Queries, note: ToleranceNote): Promise<void> {
  await queries
    .insert(toleranceNotes)
    .values(note)
    .onConflictDoUpdate({ target: toleranceNotes.id, set: note });
}

export async function deleteToleranceNote(queries: Queries, noteId: string): Promise<void> {
  await queries.delete(toleranceNotes).where(eq(toleranceNotes.id, noteId));
}
