import { AxiosError, isAxiosError } from 'axios';

import { t } from '../../i18n';

export type ApiError<Details = unknown> = {
  /** Absent when no response arrived; `code` is then `timeout` or `network_error`. */
  status?: number;
  code: string;
  /** User text. */
  message: string;
  details?: Details;
};

export function hasCodeAndMessage(value: unknown): value is ApiError {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

/** Reports whether the server may have applied the request although it failed. */
export function hasUnknownOutcome({ status, code }: ApiError): boolean {
  return status === undefined || status >= 500 || code === 'request_in_progress';
}

/** Converts an axios error. Any other value is a programming error and is rethrown. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<unknown>(error)) {
    throw error;
  }
  if (!error.response) {
    return error.code === AxiosError.ETIMEDOUT
      ? { code: 'timeout', message: t('system.error.timeout') }
      : { code: 'network_error', message: t('system.error.network') };
  }
  const { status, data } = error.response;
  return hasCodeAndMessage(data)
    ? { ...data, status }
    : { status, code: 'unexpected_response', message: t('system.error.server') };
}
