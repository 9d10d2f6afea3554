import type { PriceSummary, Product } from '../../api/types';
import type { NoticeProps } from '../../components/Notice';
import { formatDate, getCurrentEpochDay, toEpochDay } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import type { MoneyFormatter } from '../../store/useMoneyFormatter';

const DEAL_LABEL_POINT_COUNT = 30;

/** One point would only repeat the current price three times. */
export function hasPriceStats(summary: PriceSummary): boolean {
  return summary.pointCount > 1;
}

/** The start of the history if it is under a year long. The low and high then run from there. */
function getShortHistoryStart({ historyStartDate }: PriceSummary): string | null {
  const isShort = historyStartDate && getCurrentEpochDay() - toEpochDay(historyStartDate) < 364;
  return isShort ? historyStartDate : null;
}

/** The period that the summary covers, as it reads at the end of a sentence. */
export function describePeriod(summary: PriceSummary): string {
  const startDate = getShortHistoryStart(summary);
  return startDate ? `since ${formatDate(startDate)}` : 'in the past year';
}

export function describeShortHistory(summary: PriceSummary): string | null {
  const startDate = getShortHistoryStart(summary);
  return (
    startDate &&
    `These cover only the days since ${formatDate(startDate)}, when the history starts.`
  );
}

/** Why the product has no price that can be compared or tracked, or null if it has one. */
export function describeMissingPrice({ offerStatus, currency }: Product): string | null {
  switch (offerStatus) {
    case 'new':
      return null;
    case 'used':
      return 'Amazon is offering this item used. We compare and track only new prices.';
    case 'otherCurrency':
      return `Amazon didn’t show us this price in ${currency}, and we never convert prices.`;
    case 'unavailable':
      return 'Amazon shows no single price right now. It may be sold out, or need a size or color picked first.';
  }
}

/** The line under the deal label. */
export function describeDeal(product: Product, summary: PriceSummary): string {
  const missingPriceReason = describeMissingPrice(product);
  if (missingPriceReason) {
    return missingPriceReason;
  }
  if (summary.dealLabel === 'NotEnoughData') {
    const days = formatCount(summary.pointCount, 'day');
    return `We have ${days} of prices and need ${DEAL_LABEL_POINT_COUNT} to judge a deal. From now on we check it daily.`;
  }
  if (summary.isUnchanged) {
    return `The price hasn’t changed ${describePeriod(summary)}, so this is its usual price.`;
  }
  const period = describePeriod(summary);
  if (summary.cheaperThanPercent) {
    return `Cheaper than on ${summary.cheaperThanPercent}% of days ${period}.`;
  }
  return summary.dealLabel === 'AboveAverage'
    ? `It has rarely or never cost more ${period}.`
    : `This is about its usual price ${period}.`;
}

/** Compares the store's struck-through list price with the recorded history. */
export function describeDiscount(
  summary: PriceSummary,
  formatPrice: MoneyFormatter,
): Pick<NoticeProps, 'tone' | 'icon' | 'message'> | null {
  const { discountCheck, high1y } = summary;
  if (!discountCheck) {
    return null;
  }
  const claim = `The store says ${discountCheck.claimedPercent}% off ${formatPrice(discountCheck.listPrice)}.`;
  const period = describePeriod(summary);
  if (discountCheck.status === 'unverified' || high1y === null) {
    const message = `${claim} We don’t have enough history to confirm that.`;
    return { tone: 'neutral', icon: 'help-circle-outline', message };
  }
  if (discountCheck.status === 'inflated') {
    const message = `${claim} It hasn’t cost more than ${formatPrice(high1y)} ${period}.`;
    return { tone: 'warning', icon: 'alert-outline', message };
  }
  const message = `${claim} That holds up: it has cost as much as ${formatPrice(high1y)} ${period}.`;
  return { tone: 'primary', icon: 'check-circle-outline', message };
}
