import { startTimeout } from '../lib/startTimeout';
import type { ApiClient } from './client';
import { ApiError } from './errors';
import { REQUEST_TIMEOUT_MS } from './transport';
import type { Analysis, Report } from './types';

const FIRST_POLL_INTERVAL_MS = 100;
const MAX_POLL_INTERVAL_MS = 500;

export type AnalysisProgress = Pick<
  Analysis,
  'productId' | 'marketplace' | 'stage' | 'reviewsAnalysed'
>;

interface AnalysisRequest {
  /** A product link, or shared text that contains one. */
  url: string;
  refresh?: boolean;
  onProgress?: (progress: AnalysisProgress) => void;
}

/** Throws for a failed analysis, so that none can reach a screen as a report. */
export function requireReport(analysis: Analysis): Report {
  const { status, error, product, evidence, priceSummary } = analysis;
  if (status !== 'ready' || !product || !evidence || !priceSummary) {
    throw new ApiError(error ?? 'internal');
  }
  return { ...analysis, product, evidence, priceSummary };
}

async function pollAnalysis(
  api: ApiClient,
  { url, refresh = false, onProgress }: AnalysisRequest,
  signal: AbortSignal,
): Promise<Report> {
  const { id } = await api.send((http) => http.POST('/analyses', { body: { url, refresh } }));
  let intervalMs = FIRST_POLL_INTERVAL_MS;
  while (!signal.aborted) {
    const analysis = await api.send((http) =>
      http.GET('/analyses/{id}', { params: { path: { id } } }),
    );
    onProgress?.(analysis);
    if (analysis.status !== 'pending') {
      return requireReport(analysis);
    }
    await new Promise<void>((resolve) => setTimeout(resolve, intervalMs));
    intervalMs = Math.min(intervalMs * 1.5, MAX_POLL_INTERVAL_MS);
  }
  throw new ApiError('timeout');
}

/** Starts or joins an analysis and resolves with its report, within `REQUEST_TIMEOUT_MS` in all. */
export function runAnalysis(api: ApiClient, request: AnalysisRequest): Promise<Report> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const cancelTimeout = startTimeout(REQUEST_TIMEOUT_MS, () => {
      controller.abort();
      reject(new ApiError('timeout'));
    });
    pollAnalysis(api, request, controller.signal).then(resolve, reject).finally(cancelTimeout);
  });
}
