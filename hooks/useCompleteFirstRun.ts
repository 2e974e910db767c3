import type { UseMutationResult } from '@tanstack/react-query';
import { startPhase } from '../db/repositories/phases';
import { updateSettings } from '../db/repositories/settings';
import type { Phase } from '../domain/protocol/phase';
import { useServices } from '../providers/services';
import { useDiaryMutation } from './useDiary';

export type StartingPhase = Pick<Phase, 'kind' | 'startedAt'>;

/** Records the disclaimer and the first phase together, so the diary never opens without a phase. */
export function useCompleteFirstRun(): UseMutationResult<void, Error, StartingPhase> {
  const { clock, generateId } = useServices();
  return useDiaryMutation(async (queries, { kind, startedAt }: StartingPhase) => {
    await startPhase(queries, { id: generateId(), kind, startedAt });
    await updateSettings(queries, { disclaimerAcceptedAt: clock.getNow().getTime() });
  });
}
