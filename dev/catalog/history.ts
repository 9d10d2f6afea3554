import Chance from 'chance';
import moment from 'moment';

import { formatDecimal, MARKETPLACES } from './marketplaces';
import type { DemoProduct, DemoReview, ReviewGroup } from './types';

const ID_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
/** Sales end this many days ago at the latest, so the history leads up to the page's price. */
const MIN_SALE_AGE_DAYS = 20;

export function getDateDaysAgo(daysAgo: number): string {
  return moment.utc().subtract(daysAgo, 'days').format('YYYY-MM-DD');
}

/** Returns the product's reviews, most helpful first. Only the dates differ between calls. */
export function buildReviews(product: DemoProduct): DemoReview[] {
  const random = new Chance(product.productId);
  return (product.reviewGroups ?? [])
    .flatMap((group) => buildGroupReviews(group, random))
    .sort((first, second) => second.helpfulVotes - first.helpfulVotes);
}

function buildGroupReviews(group: ReviewGroup, random: Chance.Chance): DemoReview[] {
  const { kind } = group;
  const [maxAge, minAge] = group.daysAgo;
  const isOrganic = kind === 'organic';
  const createId = (length: number): string => random.string({ length, pool: ID_CHARACTERS });
  return group.lines
    .trim()
    .split('\n')
    .map((line, index) => {
      const [stars, title = '', text = ''] = line.split(' | ');
      // Early lines and long texts collect the most votes.
      const maxVotes = isOrganic ? text.length / (1 + index / 3) : 6;
      return {
        id: `R${createId(13)}`,
        // The members of the reviewer set have the same IDs on every product.
        reviewerId: kind === 'reviewerSet' ? `AEDEMOSET${index}` : `AE${createId(26)}`,
        kind,
        stars: Number(stars),
        date: getDateDaysAgo(random.integer({ min: minAge, max: maxAge })),
        title,
        text,
        helpfulVotes: Math.floor(maxVotes * random.floating({ min: 0.1, max: 0.7 })),
        verifiedPurchase: random.bool({ likelihood: isOrganic ? 94 : 35 }),
      };
    });
}

/** Returns daily prices up to yesterday, oldest first. Today's price comes from the page. */
export function buildPriceHistory(product: DemoProduct): { date: string; price: string }[] {
  const { steps = {}, hasSales = false } = product.priceHistory ?? {};
  const { currency } = MARKETPLACES[product.marketplace];
  const dayCount = Math.max(0, ...Object.keys(steps).map(Number));
  const discounts = hasSales ? buildDiscounts(product.productId, dayCount) : [];
  const points = [];
  let regularPrice: number | null = null;
  for (let age = dayCount; age > 0; age -= 1) {
    const step = steps[age];
    regularPrice = step === undefined ? regularPrice : step;
    if (regularPrice !== null) {
      const price = regularPrice - Math.round(regularPrice * (discounts[age] ?? 0));
      points.push({ date: getDateDaysAgo(age), price: formatDecimal(price, currency) });
    }
  }
  return points;
}

/** Returns each day's discount as a fraction of the regular price, indexed by age in days. */
function buildDiscounts(seed: string, dayCount: number): number[] {
  const random = new Chance(seed);
  const discounts = Array<number>(dayCount).fill(0);
  for (let age = MIN_SALE_AGE_DAYS; age < dayCount; age += random.integer({ min: 20, max: 60 })) {
    const duration = random.integer({ min: 2, max: 14 });
    discounts.fill(random.floating({ min: 0.04, max: 0.2 }), age, age + duration);
  }
  return discounts;
}
