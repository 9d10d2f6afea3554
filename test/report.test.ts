import { screen } from '@testing-library/react-native';

import { buildAnalysis, buildProduct, buildReport, buildReview } from '../dev/api/builders';
import {
  FLAGGED_REPORT,
  LIMITED_REVIEWS_REPORT,
  NO_REVIEWS_REPORT,
  SOLID_REPORT,
  USED_OFFER_REPORT,
} from '../dev/api/cannedReports';
import { HOUR_MS, MINUTE_MS } from '../src/lib/dates';
import { HEADPHONES, launchWithReport, pressControl, settleScreen } from './actions';
import { advanceTime, buildProblem } from './TestPhone';

describe('the verdict', () => {
  test('states the coverage and the likely range', async () => {
    await launchWithReport();
    expect(
      screen.getByText(/Based on 100 reviews of 4,210 ratings; likely range 75–82\.$/),
    ).toBeOnTheScreen();
  });

  test('carries every warning', async () => {
    await launchWithReport(FLAGGED_REPORT);
    expect(screen.getByText(/^Safety concerns: reported in \d+ reviews$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Unflagged reviews average only \d\.\d stars$/)).toBeOnTheScreen();
    expect(screen.getByText('30% of the reviews are flagged')).toBeOnTheScreen();
  });

  test('notes limited reviews', async () => {
    await launchWithReport(LIMITED_REVIEWS_REPORT);
    expect(screen.getByText('Limited reviews.')).toBeOnTheScreen();
  });

  test('is absent without reviews', async () => {
    await launchWithReport(NO_REVIEWS_REPORT);
    expect(screen.getByText('Not enough reviews to score.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Trust score/)).toBeNull();
  });

  test('explains reviews that need a sign-in', async () => {
    const product = buildProduct({ reviewsRequireSignIn: true });
    const analysis = buildAnalysis({ product, score: null, verdict: null, reviewsAnalysed: 0 });
    await launchWithReport(buildReport({ analysis }));
    expect(screen.getByText(/only to signed-in shoppers/)).toBeOnTheScreen();
  });

  test('explains its sub-scores on request', async () => {
    await launchWithReport();
    await pressControl('Why 79?');
    expect(screen.getByText('No flag on 90 of 100 reviews.')).toBeOnTheScreen();
  });
});

test('a test that lacked data is not shown as zero flags', async () => {
  const testedCounts = { pattern: 100, aiText: 100, burst: 0 };
  const evidence = { ...SOLID_REPORT.analysis.evidence, testedCounts };
  await launchWithReport(buildReport({ analysis: buildAnalysis({ evidence }) }));
  expect(screen.getByText('burst not tested')).toBeOnTheScreen();
});

test('a test that could examine few of the reviews says how many', async () => {
  const testedCounts = { pattern: 100, aiText: 12, burst: 100 };
  const evidence = { ...SOLID_REPORT.analysis.evidence, testedCounts };
  await launchWithReport(buildReport({ analysis: buildAnalysis({ evidence }) }));
  expect(screen.getByText(/15 words or more, so it covered 12 of the 100\./)).toBeOnTheScreen();
});

test('reviews that no test could examine are not called unsuspicious', async () => {
  const testedCounts = { pattern: 0, aiText: 0, burst: 0 };
  const evidence = { ...SOLID_REPORT.analysis.evidence, testedCounts };
  await launchWithReport(buildReport({ analysis: buildAnalysis({ evidence, flaggedCount: 0 }) }));
  expect(screen.getByText(/^These reviews gave our tests too little/)).toBeOnTheScreen();
});

test('reviews without English text get no all-clear on red flags', async () => {
  const testedCounts = { pattern: 100, aiText: 0, burst: 100 };
  const evidence = { ...SOLID_REPORT.analysis.evidence, testedCounts };
  await launchWithReport(buildReport({ analysis: buildAnalysis({ evidence, redFlags: [] }) }));
  expect(screen.getByText('Too little to go on')).toBeOnTheScreen();
});

test('a partial sample is named as a cause of the gap between the ratings', async () => {
  await launchWithReport();
  expect(screen.getByText(/average \d\.\d stars\. They are only a sample/)).toBeOnTheScreen();
});

test('an inflated discount is compared with the history', async () => {
  await launchWithReport();
  expect(
    screen.getByText(/^The store says 50% off \$99\.99\. It hasn’t cost more than/),
  ).toBeOnTheScreen();
});

test('a used offer cannot be tracked', async () => {
  await launchWithReport(USED_OFFER_REPORT);
  await pressControl('Track price');
  expect(screen.getByText('No price to track right now')).toBeOnTheScreen();
});

test('"Open in store" opens the product page', async () => {
  const phone = await launchWithReport();
  await pressControl('Open in store');
  expect(phone.platform.openedUrls).toEqual([HEADPHONES.url]);
});

test('a shared report includes its warnings', async () => {
  const phone = await launchWithReport(FLAGGED_REPORT);
  await pressControl('Share report');
  expect(phone.platform.sharedTexts[0]).toMatch(/49\/100, Caution\..*\nWarning: Safety concerns/);
});

describe('refreshing', () => {
  test('too soon states the wait', async () => {
    await launchWithReport();
    await pressControl('Refresh');
    expect(screen.getByText(/You can refresh it again in 10 min\.$/)).toBeOnTheScreen();
  });

  test('stops stating the wait once it has passed', async () => {
    await launchWithReport();
    await pressControl('Refresh');
    await advanceTime(11 * MINUTE_MS);
    expect(
      screen.getByText(/^Reviews analysed 1[01] min ago\. Tap to refresh\.$/),
    ).toBeOnTheScreen();
  });

  test('shows the new price', async () => {
    const phone = await launchWithReport();
    jest.setSystemTime(Date.now() + HOUR_MS);
    phone.server.postPrice(HEADPHONES.id, '47.25');
    await pressControl('Refresh');
    await settleScreen();
    expect(screen.getAllByText('$47.25')).not.toHaveLength(0);
  });

  test('keeps the earlier report after a failure', async () => {
    const phone = await launchWithReport();
    phone.override('POST /analyses', () => buildProblem(500, 'internal'));
    await pressControl('Refresh');
    expect(screen.getByText(/^Couldn’t refresh/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Trust score 79 out of 100')).toBeOnTheScreen();
  });
});

describe('Filtered Reviews', () => {
  test('a red flag opens as many reviews as it counts', async () => {
    await launchWithReport();
    await pressControl(/Stopped working/);
    const [{ mentionCount }] = SOLID_REPORT.analysis.redFlags;
    expect(screen.getByText(`${mentionCount} shown`)).toBeOnTheScreen();
  });

  test('the flag counts open only the flagged reviews', async () => {
    await launchWithReport(FLAGGED_REPORT);
    await pressControl('See why they were flagged');
    expect(screen.getByText('12 shown')).toBeOnTheScreen();
  });

  test('sorts by lowest stars', async () => {
    await launchWithReport(
      buildReport({ reviews: [5, 1, 3].map((stars) => buildReview({ stars })) }),
    );
    await pressControl('View reviews');
    await pressControl('Lowest stars', 'radio');
    const labels = screen.getAllByLabelText(/stars$/).map((stars) => stars.props['aria-label']);
    expect(labels).toEqual(['1 out of 5 stars', '3 out of 5 stars', '5 out of 5 stars']);
  });

  test('expands a review on a tap', async () => {
    const review = buildReview({ text: 'The lid sticks when it is hot. '.repeat(8).trim() });
    await launchWithReport(buildReport({ reviews: [review] }));
    await pressControl('View reviews');
    expect(screen.getByText(review.text)).toHaveProp('numberOfLines', 3);
    await pressControl(new RegExp(review.title));
    expect(screen.getByText(review.text).props.numberOfLines).toBeUndefined();
  });

  test('says when no review matches', async () => {
    await launchWithReport(buildReport({ reviews: [buildReview({ flags: ['burst'] })] }));
    await pressControl('View reviews');
    expect(screen.getByText('No reviews match.')).toBeOnTheScreen();
  });

  test('reloads the report when the server has a newer analysis', async () => {
    const phone = await launchWithReport();
    const analysis = buildAnalysis({ flaggedCount: 17 });
    const page = { analysisId: analysis.id, totalCount: 83, reviews: [], nextCursor: null };
    phone.override(`GET /products/${HEADPHONES.id}/analysis`, () => Response.json(analysis));
    phone.override(`GET /products/${HEADPHONES.id}/reviews`, () => Response.json(page));
    await pressControl('View reviews');
    await advanceTime();
    expect(screen.getByText('17 flagged reviews hidden')).toBeOnTheScreen();
  });
});
