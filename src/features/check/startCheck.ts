import { parseLink } from '../../lib/link';
import { isSameProduct } from '../../lib/productKey';
import { openAboveTabs, openReport } from '../../navigation/routes';
import { useHistoryStore } from '../../store/history';
import { isReportCurrent } from '../report/reportAge';

/** Opens the current report of the product in `text` if there is one, or starts its analysis. */
export function startCheck(text: string): void {
  const link = parseLink(text);
  const entry = useHistoryStore
    .getState()
    .entries.find((candidate) => link.kind === 'product' && isSameProduct(candidate, link));
  if (entry && isReportCurrent(entry.analysedAt)) {
    openReport(entry);
  } else {
    openAboveTabs('Analysis', { text });
  }
}
