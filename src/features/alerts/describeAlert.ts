import { MAX_ACTIVE_ALERTS } from '../../api/alerts';
import { getErrorCode } from '../../api/errors';
import type { Alert } from '../../api/types';
import type { BadgeProps } from '../../components/Badge';
import type { NoticeProps } from '../../components/Notice';
import { formatAge, getAgeMs, HOUR_MS } from '../../lib/dates';
import type { MoneyFormatter } from '../../store/useMoneyFormatter';
import { TARGET_NOT_BELOW_PRICE } from './target';

/** Twice the server's 6-hour limit between checks of a watched product. */
const OVERDUE_CHECK_AGE_MS = 12 * HOUR_MS;

export const NOTIFICATIONS_OFF_HINT = 'Enable notifications in Settings to get alerts.';

export const STATUS_BADGES: Record<Alert['status'], BadgeProps> = {
  watching: { label: 'Watching', icon: 'eye-outline', tone: 'info' },
  triggered: { label: 'Triggered', icon: 'bell-ring', tone: 'primary' },
  paused: { label: 'Paused', icon: 'pause', tone: 'warning' },
};

export function getAlertActionLabel(alert: Alert | undefined): string {
  if (!alert) {
    return 'Track price';
  }
  return alert.status === 'triggered' ? 'New target' : 'Edit alert';
}

function describeTrigger(alert: Alert, formatPrice: MoneyFormatter): string | null {
  const { triggeredPrice, triggeredAt } = alert;
  return (
    triggeredPrice &&
    triggeredAt &&
    `Dropped to ${formatPrice(triggeredPrice)} ${formatAge(triggeredAt)}.`
  );
}

/** The notice on the report of a tracked product. */
export function describeAlert(alert: Alert, formatPrice: MoneyFormatter): NoticeProps {
  const target = formatPrice(alert.targetPrice);
  const messages = {
    watching: `Watching for ${target} or less.`,
    triggered: `${describeTrigger(alert, formatPrice)} Your target was ${target}.`,
    paused: `Your ${target} alert is paused while notifications are off.`,
  };
  const { icon, tone } = STATUS_BADGES[alert.status];
  return { icon, tone, message: messages[alert.status], isStrong: true };
}

/** The line under a Watchlist row's prices, or null if the row needs none. */
export function describeRowStatus(alert: Alert, formatPrice: MoneyFormatter): string | null {
  const { product } = alert;
  if (alert.status === 'triggered') {
    return describeTrigger(alert, formatPrice);
  }
  if (getAgeMs(product.updatedAt) > OVERDUE_CHECK_AGE_MS) {
    return `Last checked ${formatAge(product.updatedAt)}, so the price may have changed.`;
  }
  return product.offerStatus === 'new'
    ? null
    : 'Not available to buy new right now. We’ll keep checking.';
}

export function describeSaveError(error: Error): string {
  switch (getErrorCode(error)) {
    case 'targetNotBelowPrice':
      return TARGET_NOT_BELOW_PRICE;
    case 'alertLimitReached':
      return `You already have ${MAX_ACTIVE_ALERTS} active alerts. Remove one from your watchlist to add this one.`;
    case 'priceUnavailable':
      return 'This product has no price to track right now.';
    default:
      return 'Couldn’t save the alert. Please try again.';
  }
}
