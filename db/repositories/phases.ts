import { eq } from 'drizzle-orm';
import type { CalendarDate } from '../../domain/calendar';
import type { Phase } from '../../domain/protocol/phase';
import type { Queries } from '../database';
import { challenges, phases } from '../schema/protocol';

/** Returns the phases in start order. The last one is open. */
export function listPhases(queries: Queries): Promise<Phase[]> {
  return queries
    .select({ id: phases.id, kind: phases.kind, startedAt: phases.startedAt, endedAt: phases.endedAt })
    .from(phases)
    .orderBy(phases.position);
}

async function setPhaseEnd(queries: Queries, phaseId: string, endedAt: CalendarDate | null): Promise<void> {
  await queries.update(phases).set({ endedAt }).where(eq(phases.id, phaseId));
}

/**
 * Closes the open phase, stops the active challenge and opens `phase`. Does nothing if its kind is already
 * open. Going back on the open phase's start date undoes that change, so the previous phase keeps its start.
 */
export async function startPhase(queries: Queries, phase: Omit<Phase, 'endedAt'>): Promise<void> {
  const history = await listPhases(queries);
  const openPhase = history.at(-1);
  const previousPhase = history.at(-2);
  if (openPhase?.kind === phase.kind) return;
  if (openPhase && phase.startedAt < openPhase.startedAt) {
    throw new RangeError(`startedAt must be ${openPhase.startedAt} or later, received ${phase.startedAt}`);
  }

  await queries.update(challenges).set({ status: 'stopped' }).where(eq(challenges.status, 'active'));
  if (openPhase?.startedAt === phase.startedAt && previousPhase?.kind === phase.kind) {
    await queries.delete(phases).where(eq(phases.id, openPhase.id));
    await setPhaseEnd(queries, previousPhase.id, null);
    return;
  }
  if (openPhase) await setPhaseEnd(queries, openPhase.id, phase.startedAt);
  await queries.insert(phases).values({ ...phase, position: history.length });
}

/** Moves a phase's start and the previous phase's end. The `phases_dates` check keeps them in order. */
export async function movePhaseStart(
  queries: Queries,
  phaseId: string,
  startedAt: CalendarDate,
): Promise<void> {
  const history = await listPhases(queries);
  const previousPhase = history[history.findIndex(({ id }) => id === phaseId) - 1];
  await queries.update(phases).set({ startedAt }).where(eq(phases.id, phaseId));
  if (previousPhase) await setPhaseEnd(queries, previousPhase.id, startedAt);
}
