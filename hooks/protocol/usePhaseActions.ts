import type { UseMutationResult } from '@tanstack/react-query';
import { movePhaseStart, startPhase } from '../../db/repositories/phases';
import type { Phase } from '../../domain/protocol/phase';
import { useServices } from '../../providers/services';
import { useDiaryMutation } from '../useDiary';

export function useStartPhase(): UseMutationResult<void, Error, Pick<Phase, 'kind' | 'startedAt'>> {
  const { generateId } = useServices();
  return useDiaryMutation((queries, phase) => startPhase(queries, { ...phase, id: generateId() }));
}

export function useMovePhaseStart(): UseMutationResult<void, Error, Pick<Phase, 'id' | 'startedAt'>> {
  return useDiaryMutation((queries, { id, startedAt }) => movePhaseStart(queries, id, startedAt));
}
