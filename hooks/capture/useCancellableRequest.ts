import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

interface CancellableRequestOptions<Input, Result> {
  runRequest: (input: Input, signal: AbortSignal) => Promise<Result>;
  /** The callbacks are not called for a request that was cancelled or replaced. */
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: Error, input: Input) => void;
}

export interface CancellableRequest<Input, Result> {
  isPending: boolean;
  /** The input of the latest request, until `reset`. */
  input: Input | undefined;
  result: Result | undefined;
  error: Error | null;
  /** Replaces the current request. */
  start(input: Input): void;
  /** Aborts the current request and clears its input, result and error. */
  reset(): void;
}

/** A remote call that the user can cancel. Closing the screen aborts it. */
export function useCancellableRequest<Input, Result>({
  runRequest,
  onSuccess,
  onError,
}: CancellableRequestOptions<Input, Result>): CancellableRequest<Input, Result> {
  const controllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn: ({ input, signal }: { input: Input; signal: AbortSignal }) => runRequest(input, signal),
    gcTime: 0,
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isPending: mutation.isPending,
    input: mutation.variables?.input,
    result: mutation.data,
    error: mutation.error,
    start(input) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      mutation.mutate(
        { input, signal: controllerRef.current.signal },
        { onSuccess: (result) => onSuccess?.(result, input), onError: (error) => onError?.(error, input) },
      );
    },
    reset() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
