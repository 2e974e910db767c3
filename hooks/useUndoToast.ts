import { useShowToast } from '../providers/ToastProvider';
import { useDiaryAction } from './useDiary';

/** Returns a function that reports a change in a toast whose Undo button runs `revertChange`. */
export function useUndoToast(): (message: string, revertChange: () => Promise<void>) => void {
  const showToast = useShowToast();
  const { mutate } = useDiaryAction((revertChange: () => Promise<void>) => revertChange());
  return (message, revertChange) => {
    showToast({ message, action: { label: 'Undo', onPress: () => mutate(revertChange) } });
  };
}
