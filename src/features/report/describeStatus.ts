import { getErrorCode, getRetryAfterSeconds } from '../../api/errors';
import type { Report } from '../../api/types';
import type { NoticeProps } from '../../components/Notice';
import { formatAge, formatWait, getAgeMs, MINUTE_MS } from '../../lib/dates';
import { describeFailure } from '../check/describeFailure';
import { isReportCurrent } from './reportAge';

const REFRESH_COOLDOWN_MS = 10 * MINUTE_MS;

interface RefreshState {
  isPending: boolean;
  error: Error | null;
  isOnline: boolean;
  startRefresh: () => void;
}

/** The notice about the report's age or its refresh, or null for a report made just now. */
export function describeStatus(report: Report, refresh: RefreshState): NoticeProps | null {
  const age = formatAge(report.createdAt);
  if (!refresh.isOnline) {
    return { tone: 'neutral', icon: 'clock-outline', message: `Saved report, analysed ${age}.` };
  }
  if (refresh.isPending) {
    return { tone: 'primary', icon: 'sync', message: 'Refreshing the reviews and the price…' };
  }
  if (getErrorCode(refresh.error) === 'refreshCooldownActive') {
    const wait = formatWait(getRetryAfterSeconds(refresh.error));
    const message = `This report is up to date. You can refresh it again in ${wait}.`;
    return { tone: 'info', icon: 'timer-sand', message };
  }
  if (refresh.error) {
    const message = `Couldn’t refresh, so this is the report from ${age}. ${describeFailure(refresh.error).message}`;
    return { tone: 'warning', icon: 'alert-outline', message };
  }
  if (getAgeMs(report.createdAt) < REFRESH_COOLDOWN_MS) {
    return null;
  }
  return {
    tone: isReportCurrent(report.createdAt) ? 'neutral' : 'warning',
    icon: 'clock-outline',
    message: `Reviews analysed ${age}. Tap to refresh.`,
    onPress: refresh.startRefresh,
  };
}
