import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../providers/services';
import { useShowToast } from '../../providers/ToastProvider';
import { deleteAllData } from '../../services/backup/delete-all-data';
import { useRefreshDiary } from '../useDiary';

/** On success the root layout finds no accepted disclaimer, and returns to first run. */
export function useDeleteAllData(): UseMutationResult<unknown, Error, void> {
  const services = useServices();
  const refreshDiary = useRefreshDiary();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: () => deleteAllData(services),
    async onSuccess({ hasRemainingPhotos }) {
      await refreshDiary();
      showToast({
        message: hasRemainingPhotos
          ? 'Your diary was deleted. Reopen Sixleaf to finish removing its photos.'
          : 'All data deleted',
      });
    },
  });
}
