import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';
import { useServices } from '../../providers/services';
import type { ReportProgress } from '../../services/backup/output-files';

class CancellationError extends Error {}

export interface FileTask<Input, Result> {
  /** Its data is null when the user cancelled, in the picker or during the work. */
  mutation: UseMutationResult<Result | null, Error, Input>;
  /** Null unless the work is running, which it is not while the picker is open. */
  percent: number | null;
  cancelTask(): void;
}

/** A long file operation with progress. Leaving the screen while it runs asks first, and then cancels it. */
export function useFileTask<Input, Result>(
  runTask: (reportProgress: ReportProgress, input: Input) => Promise<Result | null>,
): FileTask<Input, Result> {
  const { alerts } = useServices();
  const [percent, setPercent] = useState<number | null>(null);
  const isCancelledRef = useRef(false);

  function reportProgress(fraction: number): void {
    if (isCancelledRef.current) throw new CancellationError('the user cancelled the task');
    setPercent(Math.floor(fraction * 100));
  }

  function cancelTask(): void {
    isCancelledRef.current = true;
  }

  const mutation = useMutation({
    async mutationFn(input: Input) {
      isCancelledRef.current = false;
      try {
        return await runTask(reportProgress, input);
      } catch (error) {
        if (error instanceof CancellationError) return null;
        throw error;
      }
    },
    onSettled: () => setPercent(null),
  });

  usePreventRemove(percent !== null, async ({ repeat }) => {
    const isConfirmed = await alerts.requestConfirmation({
      title: 'Stop and go back?',
      message: 'This has not finished yet.',
      confirmLabel: 'Stop',
      cancelLabel: 'Carry on',
    });
    if (!isConfirmed) return;
    cancelTask();
    repeat();
  });

  return { mutation, percent, cancelTask };
}
