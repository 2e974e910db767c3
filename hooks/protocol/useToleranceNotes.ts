import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  deleteToleranceNote,
  listToleranceNotes,
  saveToleranceNote,
} from '../../db/repositories/tolerance-notes';
import type { ToleranceNote } from '../../domain/protocol/tolerance-note';
import { queryKeys } from '../query-keys';
import { useDiaryMutation, useDiaryQuery } from '../useDiary';

export function useToleranceNotesQuery(): UseQueryResult<ToleranceNote[]> {
  return useDiaryQuery(queryKeys.protocol('toleranceNotes'), listToleranceNotes);
}

export function useSaveToleranceNote(): UseMutationResult<void, Error, ToleranceNote> {
  return useDiaryMutation(saveToleranceNote);
}

export function useDeleteToleranceNote(): UseMutationResult<void, Error, string> {
  return useDiaryMutation(deleteToleranceNote);
}
