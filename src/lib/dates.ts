import moment from 'moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Converts a YYYY-MM-DD date to days since the Unix epoch. Price and review dates are UTC. */
export function toEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function getCurrentEpochDay(): number {
  return Math.floor(Date.now() / DAY_MS);
}

export function formatDate(date: string, pattern: string = 'MMM D, YYYY'): string {
  return moment.utc(date).format(pattern);
}

export function getAgeMs(time: string): number {
  return Date.now() - Date.parse(time);
}

/** Formats the time since `time` in lower case, as in "2 min ago" or "3 days ago". */
export function formatAge(time: string): string {
  const ageMs = getAgeMs(time);
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  return ageMs < DAY_MS ? `${Math.floor(ageMs / HOUR_MS)} h ago` : moment(time).fromNow();
}

/** Formats `time` for a list row: the age today, then "Yesterday", then the local date. */
export function formatRecentTime(time: string): string {
  const localTime = moment(time);
  if (localTime.isSameOrAfter(moment(), 'day')) {
    return formatAge(time);
  }
  if (localTime.isSame(moment().subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return localTime.format(localTime.isSame(moment(), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** Formats a wait in whole minutes or hours, rounded up. */
export function formatWait(seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return minutes <= 60 ? `${minutes} min` : `${Math.ceil(minutes / 60)} h`;
}
