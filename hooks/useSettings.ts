import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { getLimits, getSettings, saveLimit, updateSettings } from '../db/repositories/settings';
import type { Settings } from '../domain/settings';
import { SUBGROUPS, type SubgroupTotals } from '../domain/subgroups';
import { queryKeys } from './query-keys';
import { useDiaryMutation, useDiaryQuery } from './useDiary';

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useDiaryQuery(queryKeys.settings(), getSettings);
}

/** For screens under the root layout, which renders them only after the settings have loaded. */
export function useSettings(): Settings {
  const { data } = useSettingsQuery();
  if (!data) throw new Error('useSettings must be called inside RootLayout');
  return data;
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useDiaryMutation(updateSettings);
}

export function useLimitsQuery(): UseQueryResult<SubgroupTotals> {
  return useDiaryQuery(queryKeys.limits(), getLimits);
}

export function useSaveLimits(): UseMutationResult<void, Error, Partial<SubgroupTotals>> {
  return useDiaryMutation(async (queries, limitsG: Partial<SubgroupTotals>) => {
    for (const subgroup of SUBGROUPS) {
      const limitG = limitsG[subgroup];
      if (limitG !== undefined) await saveLimit(queries, subgroup, limitG);
    }
  });
}
