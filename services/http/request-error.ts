import type { ApiErrorCode } from '../../domain/api/errors';

type RequestErrorKind =
  /** No response arrived: the device is offline or the host is unreachable. */
  | 'network'
  | 'timeout'
  /** Status 408, 429 or 5xx, or a body that does not match the response schema. */
  | 'server'
  /** The build has no backend address, or the backend lacks the model or key for the route. */
  | 'notConfigured'
  /** Any other 4xx status: the same input would fail again. */
  | 'rejected'
  | 'cancelled';

interface RequestErrorDetails {
  status?: number;
  code?: ApiErrorCode;
  cause?: unknown;
}

export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly kind: RequestErrorKind;
  /** The HTTP status, when a response arrived. */
  readonly status: number | undefined;
  /** The backend's error code, when the response has one. */
  readonly code: ApiErrorCode | undefined;

  constructor(kind: RequestErrorKind, message: string, { status, code, cause }: RequestErrorDetails = {}) {
    super(message, { cause });
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}

/** True when a later retry may succeed. Screens show these failures as "Needs connection". */
export function isConnectionFailure(error: unknown): boolean {
  return error instanceof RequestError && ['network', 'timeout', 'server'].includes(error.kind);
}
