import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { DatabaseTask, Queries } from '../db/database';
import { describeStorageError } from '../domain/storage-errors';
import { useServices } from '../providers/services';
import { useShowToast } from '../providers/ToastProvider';
import { DIARY_KEY } from './query-keys';

export function useDiaryQuery<Data>(
  queryKey: QueryKey,
  readData: DatabaseTask<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({ ...options, queryKey, queryFn: () => database.runQuery(readData) });
}

/** Returns a function that reloads every diary query on screen and drops the cached ones that are not. */
export function useRefreshDiary(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    queryClient.removeQueries({ queryKey: DIARY_KEY, type: 'inactive' });
    return queryClient.invalidateQueries({ queryKey: DIARY_KEY });
  };
}

/**
 * A mutation that changes the diary by any means. It succeeds once the screens show the change, and a
 * failure is shown in a toast.
 */
export function useDiaryAction<Input = void, Result = void>(
  runAction: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const refreshDiary = useRefreshDiary();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: runAction,
    onSuccess: refreshDiary,
    onError: (error) => showToast({ message: describeStorageError(error) }),
  });
}

/** A `useDiaryAction` that consists of one transaction. */
export function useDiaryMutation<Input = void, Result = void>(
  writeData: (queries: Queries, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { database } = useServices();
  return useDiaryAction((input: Input) => database.runTransaction((queries) => writeData(queries, input)));
}
