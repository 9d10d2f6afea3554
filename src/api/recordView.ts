import { pickProductKey } from '../lib/productKey';
import { saveHistoryEntry } from '../store/history';
import type { Report } from './types';

/** Puts the product of `report` at the top of History. */
export function recordView(report: Report): void {
  const { title, imageUrl, currentPrice, currency } = report.product;
  saveHistoryEntry({
    ...pickProductKey(report),
    analysisId: report.id,
    analysedAt: report.createdAt,
    viewedAt: new Date().toISOString(),
    score: report.score,
    verdict: report.verdict,
    hasWarning: report.evidence.warnings.length > 0,
    price: currentPrice,
    title,
    imageUrl,
    currency,
  });
}
