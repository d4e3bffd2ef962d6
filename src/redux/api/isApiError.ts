import { hasCodeAndMessage, type ApiError as HttpError } from '../../services/http/apiError';
import type { ErrorDetails } from './generated';

export type ApiError = HttpError<ErrorDetails>;

/** Tells a failed request from a programming error, which RTK Query reports in the same field. */
export function isApiError(error: unknown): error is ApiError {
  return hasCodeAndMessage(error) && !('stack' in error);
}
