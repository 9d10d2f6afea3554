import type { ReviewFilter } from '../../api/reviews';
import type { Evidence, Report } from '../../api/types';
import type { Tone } from '../../theme/colors';
import { formatCount, formatInteger, formatPercent } from '../../lib/text';
import { FLAG_BADGES, FLAGS } from './labels';

export interface VerdictWarning {
  message: string;
  tone: Tone;
  /** The reviews that show the evidence. */
  reviewFilter: Partial<ReviewFilter>;
}

function isPartialSample(report: Report): boolean {
  return report.product.reviewCount > report.reviewsAnalysed;
}

function describeFinding({ note, verdict, flaggedCount, evidence }: Report): string {
  if (note === 'limitedReviews') {
    return 'Under 10 reviews is too few for a firm verdict, whatever the score.';
  }
  if (evidence.warnings.includes('highFlaggedShare')) {
    const isFavorable = verdict === 'Recommended' || verdict === 'Solid';
    return isFavorable
      ? 'The score holds up, but a large share of the reviews look suspect.'
      : 'Many reviews look suspect.';
  }
  const skippedTestCount = FLAGS.filter((flag) => evidence.testedCounts[flag] === 0).length;
  if (skippedTestCount === FLAGS.length) {
    return 'These reviews gave our tests too little to work with.';
  }
  if (flaggedCount > 0) {
    return 'Most reviews look genuine.';
  }
  return skippedTestCount > 0
    ? 'No review looks suspect in the tests we could run.'
    : 'No review looks suspect.';
}

/** The finding, the coverage and the likely range, shown under the verdict. */
export function describeVerdict(report: Report): string {
  const range = report.evidence.scoreRange;
  const coverage = isPartialSample(report)
    ? ` of ${formatCount(report.product.reviewCount, 'rating')}`
    : '';
  const rangeText =
    range && range.low < range.high ? `; likely range ${range.low}–${range.high}` : '';
  const reviews = formatCount(report.reviewsAnalysed, 'review');
  return `${describeFinding(report)} Based on ${reviews}${coverage}${rangeText}.`;
}

export function describeMissingScore({ product }: Report): string {
  if (product.reviewCount === 0) {
    return 'Nobody has rated this product yet, so you would be among the first to try it. Look at the seller and the return policy before you buy.';
  }
  const ratings = `This product has ${formatCount(product.reviewCount, 'rating')}`;
  return product.reviewsRequireSignIn
    ? `${ratings}, but Amazon shows its reviews only to signed-in shoppers, so we couldn’t test them.`
    : `${ratings}, but its page shows no written review for us to test.`;
}

function listWarningsOfKind(kind: Evidence['warnings'][number], report: Report): VerdictWarning[] {
  switch (kind) {
    case 'highSeverityRedFlag':
      return report.redFlags
        .filter(({ severity }) => severity === 'high')
        .map(({ topic, title, mentionCount }) => ({
          message: `${title}: reported in ${formatCount(mentionCount, 'review')}`,
          tone: 'danger',
          reviewFilter: { topic },
        }));
    case 'lowAdjustedRating': {
      const message = `Unflagged reviews average only ${report.adjustedRating?.toFixed(1)} stars`;
      return [{ message, tone: 'warning', reviewFilter: { sort: 'lowestStars' } }];
    }
    case 'highFlaggedShare': {
      const share = formatPercent(report.flaggedCount, report.reviewsAnalysed);
      const message = `${share} of the reviews are flagged`;
      return [{ message, tone: 'warning', reviewFilter: { onlyFlagged: true } }];
    }
  }
}

/** The warnings shown under the verdict at any score, with the `danger` tone sorted first. */
export function listWarnings(report: Report): VerdictWarning[] {
  return report.evidence.warnings
    .flatMap((kind) => listWarningsOfKind(kind, report))
    .sort((first, second) => Number(second.tone === 'danger') - Number(first.tone === 'danger'));
}

function describeTrend({ trendBasis }: Evidence): string {
  if (!trendBasis) {
    return 'Set to a neutral 50, as it takes reviews from both the last 90 days and before.';
  }
  const { recentCount, recentRating, earlierRating } = trendBasis;
  return (
    `${recentRating.toFixed(1)} stars from ${formatCount(recentCount, 'review')} in the last 90 days, ` +
    `against ${earlierRating.toFixed(1)} before. 50 means no change.`
  );
}

/** The weight of each sub-score in the server's score formula. */
export const WEIGHT_PERCENTS = { authenticity: 50, sentiment: 30, trend: 20 };

export interface SubScore {
  name: string;
  weightPercent: number;
  value: number;
  explanation: string;
}

export function listSubScores(report: Report): SubScore[] {
  const unflaggedCount = report.reviewsAnalysed - report.flaggedCount;
  const positiveCount = formatInteger(report.evidence.positiveCount);
  return [
    {
      name: 'Authenticity',
      weightPercent: WEIGHT_PERCENTS.authenticity,
      value: report.authenticity ?? 0,
      explanation: `No flag on ${formatInteger(unflaggedCount)} of ${formatCount(report.reviewsAnalysed, 'review')}.`,
    },
    {
      name: 'Sentiment',
      weightPercent: WEIGHT_PERCENTS.sentiment,
      value: report.sentiment ?? 0,
      explanation: `Positive in ${positiveCount} of ${formatCount(unflaggedCount, 'unflagged review')}.`,
    },
    {
      name: 'Trend',
      weightPercent: WEIGHT_PERCENTS.trend,
      value: report.trend ?? 0,
      explanation: describeTrend(report.evidence),
    },
  ];
}

const TEST_REQUIREMENTS = {
  pattern: 'longer reviews to compare',
  aiText: 'English reviews of 15 words or more',
  burst: 'more reviews over a longer time',
};

/** Explains the tests that lacked data, which is different from finding nothing. */
export function describeTestCoverage({ evidence, reviewsAnalysed }: Report): string {
  return FLAGS.flatMap((flag) => {
    const testedCount = evidence.testedCounts[flag];
    const requirement = `The ${FLAG_BADGES[flag].shortLabel} test needs ${TEST_REQUIREMENTS[flag]}`;
    if (testedCount === 0) {
      return `${requirement}.`;
    }
    const isMinority = testedCount < reviewsAnalysed / 2;
    return isMinority
      ? `${requirement}, so it covered ${formatInteger(testedCount)} of the ${formatInteger(reviewsAnalysed)}.`
      : [];
  }).join(' ');
}

export function describeSample(report: Report): string {
  const { sampleRating } = report.evidence;
  if (!isPartialSample(report) || sampleRating === null) {
    return '';
  }
  if (report.flaggedCount === 0) {
    return 'We removed no review. Our rating averages the ones we could read, and Amazon’s covers every rating.';
  }
  return `With the flagged ones, the reviews we could read average ${sampleRating.toFixed(1)} stars. They are only a sample, which explains part of any gap between the ratings.`;
}

/** Explains flag counts that add up to more than the flagged reviews. */
export function describeFlagOverlap({ flagCounts, flaggedCount }: Report): string {
  return sumFlagCounts(flagCounts) > flaggedCount ? 'Some reviews have more than one flag.' : '';
}

export function sumFlagCounts(flagCounts: Report['flagCounts']): number {
  return FLAGS.reduce((sum, flag) => sum + flagCounts[flag], 0);
}
