import { getErrorCode, getRetryAfterSeconds } from '../../api/errors';
import type { EmptyStateProps } from '../../components/EmptyState';
import { formatWait } from '../../lib/dates';

type Failure = Pick<EmptyStateProps, 'icon' | 'title' | 'message'> & { canRetry: boolean };

/** Explains why an analysis ended without a report. */
export function describeFailure(error: unknown): Failure {
  switch (getErrorCode(error)) {
    case 'productUnavailable':
      return {
        icon: 'package-variant-remove',
        title: 'Product unavailable.',
        message: 'Amazon has no page for this product. It may have been removed.',
        canRetry: false,
      };
    case 'unsupportedLink':
      return {
        icon: 'link-variant-off',
        title: 'Unsupported link.',
        message: 'This link doesn’t lead to a single product on Amazon.',
        canRetry: false,
      };
    case 'storefrontBlocked':
      return {
        icon: 'hand-back-right-outline',
        title: 'The page is blocked for now',
        message: 'Amazon isn’t letting us read this page right now. Try again in a few minutes.',
        canRetry: true,
      };
    case 'storefrontUnavailable':
      return {
        icon: 'store-alert-outline',
        title: 'Couldn’t read the page',
        message: 'Amazon didn’t send a page that we could read. Please try again.',
        canRetry: true,
      };
    case 'rateLimited':
      return {
        icon: 'speedometer',
        title: 'That’s a lot of checks',
        message: `You can check another product in ${formatWait(getRetryAfterSeconds(error))}.`,
        canRetry: true,
      };
    case 'timeout':
      return {
        icon: 'timer-sand',
        title: 'This is taking too long',
        message: 'The check didn’t finish within 30 seconds. Please try again.',
        canRetry: true,
      };
    case 'offline':
      return {
        icon: 'cloud-off-outline',
        title: 'Can’t reach Fairstar',
        message: 'Check your connection. You can try again as soon as you’re back online.',
        canRetry: true,
      };
    default:
      return {
        icon: 'alert-circle-outline',
        title: 'The check failed',
        message: 'Something went wrong on our side. Please try again.',
        canRetry: true,
      };
  }
}
