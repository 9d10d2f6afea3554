import type { Analysis, Problem } from './types';

export type ApiErrorCode =
  | Problem['code']
  | NonNullable<Analysis['error']>
  /** The request did not reach the server. */
  | 'offline'
  | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The HTTP status, or null when no error response caused the failure. */
    readonly status: number | null = null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`API call failed with code ${code} and status ${status}.`);
    this.name = 'ApiError';
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal';
}

export function getRetryAfterSeconds(error: unknown): number {
  return (error instanceof ApiError && error.retryAfterSeconds) || 0;
}

export function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

export function isConnectionError(error: unknown): boolean {
  return ['offline', 'timeout'].includes(getErrorCode(error));
}
