import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { updateSettings } from '../../db/repositories/settings';
import type { HealthContext } from '../../domain/health/health-day';
import { HEALTH_TYPES, type HealthType } from '../../domain/settings';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { queryKeys } from '../query-keys';
import { useDiaryAction } from '../useDiary';
import { useSettings } from '../useSettings';

const STALE_TIME_MS = 15 * millisecondsInMinute;

export function useEnabledHealthTypes(): HealthType[] {
  const { healthEnabled, healthTypes } = useSettings();
  return healthEnabled ? HEALTH_TYPES.filter((type) => healthTypes.includes(type)) : [];
}

/** Reads the platform only while the calling screen is focused. */
export function useHealthQuery(): UseQueryResult<HealthContext> {
  const { healthCache } = useServices();
  const queryClient = useQueryClient();
  const types = useEnabledHealthTypes();
  const isFocused = useIsFocused();

  // Permissions change outside the app, so a return to the foreground reads them again.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active')
        void queryClient.invalidateQueries({ queryKey: queryKeys.health() }, { cancelRefetch: false });
    });
    return () => subscription.remove();
  }, [queryClient]);

  return useQuery({
    queryKey: queryKeys.health(types),
    queryFn: () => healthCache.refresh(types),
    enabled: isFocused,
    staleTime: STALE_TIME_MS,
    gcTime: 0,
  });
}

interface HealthTypesChange {
  /** All the types that are on after the change. */
  types: readonly HealthType[];
  /** The types to show the platform's permission prompt for. */
  requestedTypes: readonly HealthType[];
}

/** Turns types on and off. The cached values of a type that is off are deleted. */
export function useChangeHealthTypes(): UseMutationResult<void, Error, HealthTypesChange> {
  const { database, healthCache, healthSource } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useDiaryAction(async ({ types, requestedTypes }: HealthTypesChange) => {
    if (requestedTypes.length > 0) {
      await healthSource
        .requestAccess(requestedTypes)
        .catch(() =>
          showToast({ message: `${healthSource.name} did not respond. You can try again in Settings.` }),
        );
    }
    await database.runTransaction((queries) =>
      updateSettings(queries, { healthEnabled: types.length > 0, healthTypes: [...types] }),
    );
    await healthCache.erase(HEALTH_TYPES.filter((type) => !types.includes(type)));
    // The previous types' query must not read again, which would restore the values just erased.
    void queryClient.invalidateQueries({ queryKey: queryKeys.health(types), exact: true });
  });
}
