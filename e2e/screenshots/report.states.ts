import { expect } from '@playwright/test';

import { RETIRED_VARIANT } from '../../dev/catalog/links';
import * as catalog from '../../dev/catalog/products';
import { captureState } from './captureState';
import {
  ANALYSIS_PATH,
  CHECK_PATH,
  editResponse,
  failResponse,
  getTimeHoursAgo,
  holdResponse,
  REVIEWS_PATH,
} from './responses';

const { HEADPHONES, POWER_BANK } = catalog;

const REPORTS = {
  'solid-warning-fair-price': HEADPHONES,
  'recommended-great-deal': catalog.KETTLE,
  avoid: POWER_BANK,
  caution: catalog.VACUUM,
  'one-star-burst-above-average': catalog.DAYPACK,
  'newly-seen-test-not-run': catalog.LAMP,
  'limited-reviews': catalog.PLANTER,
  'no-reviews': catalog.SPEAKER,
  'reviews-not-readable': catalog.KEYBOARD,
  'no-price': catalog.DUTCH_OVEN,
  'used-offer': catalog.CAMERA,
  'other-currency-missing-image': catalog.UMBRELLA,
  japanese: catalog.RICE_COOKER,
  'long-title': catalog.LAPTOP,
};

for (const [name, product] of Object.entries(REPORTS)) {
  captureState(`report-${name}`, (phone) => phone.openReport(product), { isFullLength: true });
}

captureState('report-top', (phone) => phone.openReport(HEADPHONES));

captureState('report-score-explained', (phone) => phone.openReportAndTap(HEADPHONES, /^Why/));

captureState('report-different-product', (phone) =>
  phone.openReport({ ...RETIRED_VARIANT, title: RETIRED_VARIANT.servedProduct.title }),
);

captureState('report-cached', async (phone) => {
  await editResponse(phone, ANALYSIS_PATH, (analysis) => ({
    ...analysis,
    createdAt: getTimeHoursAgo(5),
  }));
  await phone.openReport(HEADPHONES);
});

captureState('report-refreshing', async (phone) => {
  await phone.openReport(HEADPHONES);
  await holdResponse(phone, CHECK_PATH);
  await phone.getButton('Refresh').tap();
});

captureState('report-refresh-too-soon', async (phone) => {
  await phone.openReport(HEADPHONES);
  await failResponse(phone, CHECK_PATH, 429, 'refreshCooldownActive');
  await phone.getButton('Refresh').tap();
});

captureState('report-refresh-failed', async (phone) => {
  await phone.openReport(HEADPHONES);
  await failResponse(phone, CHECK_PATH);
  await phone.getButton('Refresh').tap();
});

captureState('report-tracked', async (phone) => {
  await phone.openReport(HEADPHONES);
  await phone.saveAlert('46.80');
  await phone.getButton('Edit alert').waitFor();
});

captureState('report-offline', async (phone) => {
  await phone.openReport(HEADPHONES);
  await phone.setConnected(false);
});

async function openReviews(phone, product = HEADPHONES) {
  await phone.openReportAndTap(product, /^View reviews/);
}

captureState('reviews-loading', async (phone) => {
  await holdResponse(phone, REVIEWS_PATH);
  await openReviews(phone);
});

captureState('reviews-flagged-hidden', openReviews);

captureState(
  'reviews-flagged-shown',
  async (phone) => {
    await openReviews(phone, POWER_BANK);
    await phone.getByRole('switch', /^Hide flagged/).tap();
    await phone.getByRole('radio', 'Newest').tap();
  },
  { isFullLength: true },
);

captureState('reviews-lowest-stars', async (phone) => {
  await openReviews(phone);
  await phone.getByRole('radio', 'Lowest stars').tap();
});

captureState('reviews-expanded', async (phone) => {
  await openReviews(phone);
  await phone.getText('Read more').tap();
});

captureState('reviews-only-flagged', (phone) =>
  phone.openReportAndTap(HEADPHONES, /reviews are flagged/),
);

captureState('reviews-topic', (phone) => phone.openReportAndTap(HEADPHONES, /reported in/));

captureState('reviews-next-page', async (phone) => {
  await holdResponse(phone, /cursor=/);
  await openReviews(phone);
  await phone.getText(/\d shown$/).waitFor();
  const skeleton = phone.getByRole('progressbar', 'Loading reviews');
  await expect(async () => {
    await phone.page
      .getByTestId('reviewList')
      .evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(skeleton).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

captureState('reviews-no-match', async (phone) => {
  await editResponse(phone, REVIEWS_PATH, (page) => ({
    ...page,
    reviews: [],
    totalCount: 0,
    nextCursor: null,
  }));
  await openReviews(phone);
});

captureState('reviews-error', async (phone) => {
  await failResponse(phone, REVIEWS_PATH);
  await openReviews(phone);
  await phone.getButton('Try again').waitFor();
});

captureState('reviews-offline', async (phone) => {
  await phone.openReport(HEADPHONES);
  await phone.setConnected(false);
  await phone.getButton(/^View reviews/).tap();
});
