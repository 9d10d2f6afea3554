import { useTrackEvent } from '../../api/events';
import type { Report } from '../../api/types';
import { usePlatform } from '../../platform/PlatformContext';
import { showToast } from '../../store/toast';
import { useMoneyFormatter, type MoneyFormatter } from '../../store/useMoneyFormatter';
import { describeMissingScore, describeVerdict, listWarnings } from './describeScore';
import { DEAL_BADGES } from './labels';

/** Includes every warning of `report`, because the verdict alone can be misleading. */
function composeShareText(report: Report, formatPrice: MoneyFormatter): string {
  const { product, score, verdict, priceSummary } = report;
  const hasDealLabel = priceSummary.dealLabel !== 'NotEnoughData';
  const dealSuffix = hasDealLabel ? ` (${DEAL_BADGES[priceSummary.dealLabel].label})` : '';
  const lines = [
    product.title,
    score === null
      ? `Fairstar has no score. ${describeMissingScore(report)}`
      : `Fairstar trust score: ${score}/100, ${verdict}. ${describeVerdict(report)}`,
    ...listWarnings(report).map(({ message }) => `Warning: ${message}.`),
    product.offerStatus === 'new' &&
      product.currentPrice &&
      `Price: ${formatPrice(product.currentPrice)}${dealSuffix}`,
    product.url,
  ];
  return lines.filter(Boolean).join('\n');
}

export function useReportActions(report: Report): {
  openInStorefront: () => void;
  shareReport: () => void;
} {
  const platform = usePlatform();
  const trackEvent = useTrackEvent();
  const formatPrice = useMoneyFormatter(report.product.currency);
  return {
    openInStorefront() {
      trackEvent('storeOpened');
      platform
        .openUrl(report.product.url)
        .catch(() => showToast({ message: 'Couldn’t open the store on this phone.' }));
    },
    shareReport() {
      trackEvent('reportShared');
      platform
        .shareText(composeShareText(report, formatPrice))
        .catch(() => showToast({ message: 'Couldn’t share this report.' }));
    },
  };
}
