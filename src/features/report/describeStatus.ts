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
  submittedAt: number;
}

/** The progress or failure of a refresh, or null if there is nothing to report. */
export function describeRefresh(
  report: Report,
  refresh: RefreshState,
  now: number,
): NoticeProps | null {
  const { isPending, error, submittedAt } = refresh;
  if (isPending) {
    return { tone: 'primary', icon: 'sync', message: 'Refreshing the reviews and the price…' };
  }
  if (!error) {
    return null;
  }
  if (getErrorCode(error) !== 'refreshCooldownActive') {
    const message = `Couldn’t refresh, so this is the report from ${formatAge(report.createdAt)}. ${describeFailure(error).message}`;
    return { tone: 'warning', icon: 'alert-outline', message };
  }
  const waitSeconds = getRetryAfterSeconds(error) - Math.max(now - submittedAt, 0) / 1000;
  const message = `This report is up to date. You can refresh it again in ${formatWait(waitSeconds)}.`;
  return waitSeconds > 0 ? { tone: 'info', icon: 'timer-sand', message } : null;
}

/** The report's age, or null while it is too new to refresh. */
export function describeAge(
  report: Report,
  isOnline: boolean,
  startRefresh: () => void,
): NoticeProps | null {
  const age = formatAge(report.createdAt);
  if (!isOnline) {
    return { tone: 'neutral', icon: 'clock-outline', message: `Saved report, analysed ${age}.` };
  }
  if (getAgeMs(report.createdAt) < REFRESH_COOLDOWN_MS) {
    return null;
  }
  return {
    tone: isReportCurrent(report.createdAt) ? 'neutral' : 'warning',
    icon: 'clock-outline',
    message: `Reviews analysed ${age}. Tap to refresh.`,
    onPress: startRefresh,
  };
}
