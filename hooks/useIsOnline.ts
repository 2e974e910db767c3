import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../providers/services';
import { queryKeys } from './query-keys';

/** Follows the device's connection. It is undefined until the first check finishes. */
export function useIsOnline(): boolean | undefined {
  const { network } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: queryKeys.isOnline(),
    queryFn: () => network.checkIsOnline(),
    gcTime: 0,
  });
  useEffect(
    () => network.addChangeListener((isOnline) => queryClient.setQueryData(queryKeys.isOnline(), isOnline)),
    [network, queryClient],
  );
  return data;
}
