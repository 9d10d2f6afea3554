import { startTimeout } from '../lib/startTimeout';
import type { Network } from '../platform/types';
import { ApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 30_000;

const PROXY_FAILURE_STATUSES = [502, 503, 504];

/** The server itself answers every error with problem+json; a proxy in front of it does not. */
function isProxyFailure(response: Response): boolean {
  const contentType = response.headers.get('Content-Type') ?? '';
  return PROXY_FAILURE_STATUSES.includes(response.status) && !contentType.includes('problem+json');
}

/** Resolves with any response of the server. Rejects with an `offline` or `timeout` error. */
export async function sendRequest(
  network: Network,
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const controller = new AbortController();
  const cancelTimeout = startTimeout(timeoutMs, () => controller.abort());
  const response = await network
    .fetch(new Request(request, { signal: controller.signal }))
    .catch(() => null)
    .finally(cancelTimeout);
  if (!response || isProxyFailure(response)) {
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
  }
  return response;
}
