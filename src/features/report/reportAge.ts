import { DAY_MS, getAgeMs } from '../../lib/dates';

/** Whether the server would still reuse an analysis created at `analysedAt`. */
export function isReportCurrent(analysedAt: string): boolean {
  return getAgeMs(analysedAt) < DAY_MS;
}
