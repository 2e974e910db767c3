import { z } from 'zod';

/** Each error code of the backend with its HTTP status. */
export const API_ERROR_STATUSES = {
  invalid_request: 400,
  invalid_text: 400,
  invalid_url: 400,
  invalid_barcode: 400,
  route_not_found: 404,
  body_too_large: 413,
  text_too_long: 413,
  photo_too_large: 413,
  photo_not_jpeg: 415,
  address_not_allowed: 422,
  page_unavailable: 422,
  page_timeout: 422,
  page_too_large: 422,
  too_many_redirects: 422,
  recipe_not_found: 422,
  rate_limited: 429,
  internal_error: 500,
  upstream_failed: 502,
  not_configured: 503,
  server_busy: 503,
  upstream_timeout: 504,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

export const apiErrorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
    /** Technical text for developers. Screens choose their wording from `code`. */
    message: z.string(),
  }),
});
export type ApiErrorResponse = z.infer<typeof apiErrorResponseSchema>;
