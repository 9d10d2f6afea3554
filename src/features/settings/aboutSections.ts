import type { BadgeProps } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/colors';
import { WEIGHT_PERCENTS } from '../report/describeScore';
import { DEAL_BADGES, FLAG_BADGES, VERDICT_STYLES } from '../report/labels';

interface AboutRow {
  title: string;
  description: string;
  icon?: IconName;
  tone?: Tone;
  figure?: string;
}

function explainBadge({ label, icon, tone }: BadgeProps, description: string): AboutRow {
  return { title: label, icon, tone, description };
}

export const ABOUT_SECTIONS: { title: string; rows: AboutRow[] }[] = [
  {
    title: 'The formula',
    rows: [
      {
        title: 'Authenticity',
        figure: `${WEIGHT_PERCENTS.authenticity}%`,
        description: 'The share of reviews with no flag.',
      },
      {
        title: 'Sentiment',
        figure: `${WEIGHT_PERCENTS.sentiment}%`,
        description: 'The share of unflagged reviews that are positive, by their stars and words.',
      },
      {
        title: 'Trend',
        figure: `${WEIGHT_PERCENTS.trend}%`,
        description: 'Stars in the last 90 days against earlier ones. 50 means no change.',
      },
    ],
  },
  {
    title: 'Verdicts',
    rows: [
      { ...VERDICT_STYLES.Recommended, title: 'Recommended', description: '80 to 100' },
      { ...VERDICT_STYLES.Solid, title: 'Solid', description: '60 to 79' },
      { ...VERDICT_STYLES.Caution, title: 'Caution', description: '40 to 59, or under 10 reviews' },
      { ...VERDICT_STYLES.Avoid, title: 'Avoid', description: '0 to 39' },
    ],
  },
  {
    title: 'What gets flagged',
    rows: [
      explainBadge(
        FLAG_BADGES.pattern,
        'Nearly the same words as other reviews, or a group of new reviewers who review the same products together.',
      ),
      explainBadge(
        FLAG_BADGES.aiText,
        'Writing that scores 80% or more on our test for the style of AI text.',
      ),
      explainBadge(
        FLAG_BADGES.burst,
        'Far more five-star or one-star reviews in two days than the product usually gets.',
      ),
    ],
  },
  {
    // These repeat docs/scoring.md, rounded. Update both after each evaluation.
    title: 'How often it is wrong',
    rows: [
      {
        title: 'Ordinary reviews flagged',
        figure: '1.2%',
        description: 'About 1 in 85, in a test on 24,776 real reviews written up to 2020.',
      },
      {
        title: 'AI text missed',
        figure: '33%',
        description:
          'In our test, 1 in 3 AI-written product reviews got past us. Unfamiliar styles get past more often.',
      },
      {
        title: 'Copies missed',
        figure: '3%',
        description: 'In our test, 3 in 100 lightly reworded copies got past us.',
      },
      {
        title: 'Bursts missed',
        figure: '<1%',
        description: 'In our test, almost no review from a simulated two-day campaign got past us.',
      },
      {
        title: 'Problem reports misread',
        figure: '14%',
        description:
          'In our test, 1 in 7 sentences that we read as a problem was not one, and we missed 1 in 4 real ones. A red flag needs 3 reviews, and you can read each one.',
      },
    ],
  },
  {
    title: 'Its limits',
    rows: [
      {
        title: 'A flag is a doubt, not proof',
        description: 'Honest people sometimes write alike, and a sale can cause a burst.',
      },
      {
        title: 'No flag doesn’t mean honest',
        description:
          'Slow campaigns, paid reviews by real people and deliberately casual AI text get past us.',
      },
      {
        title: 'We see only some reviews',
        description:
          'Amazon shows visitors about 10, which it picks. We keep each one that we see, so reports improve over time. The likely range shows how far a small sample can be off.',
      },
      {
        title: 'A good score can hide a bad product',
        description:
          'Honest complaints still count as authentic. That is why low ratings and safety reports always appear under the verdict.',
      },
      {
        title: 'English only, in places',
        description: 'The AI-like test and red flags read only English reviews.',
      },
    ],
  },
  {
    title: 'Price labels',
    rows: [
      explainBadge(DEAL_BADGES.GreatDeal, 'Within 3% of the lowest price in the past year.'),
      explainBadge(DEAL_BADGES.FairPrice, 'At or below the 90-day average.'),
      explainBadge(DEAL_BADGES.AboveAverage, 'Higher than the 90-day average.'),
      explainBadge(DEAL_BADGES.NotEnoughData, 'We have fewer than 30 days of prices.'),
    ],
  },
];
