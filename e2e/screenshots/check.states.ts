import { BLOCKED_LISTING, MISSING_LISTING, SHORT_LINK } from '../../dev/catalog/links';
import { buildProductUrl } from '../../dev/catalog/marketplaces';
import { DAYPACK, HEADPHONES, KETTLE, POWER_BANK, VACUUM } from '../../dev/catalog/products';
import { captureState } from './captureState';
import { ANALYSIS_PATH, CHECK_PATH, editResponse, failResponse, holdResponse } from './responses';

const HEADPHONES_URL = buildProductUrl(HEADPHONES);

async function shareAndWait(phone, text, expectedText) {
  await phone.share(text);
  await phone.getText(expectedText).waitFor();
}

captureState('check-empty', async () => undefined);

captureState('check-recent', async (phone) => {
  for (const product of [DAYPACK, VACUUM, POWER_BANK, KETTLE, HEADPHONES]) {
    await phone.openReport(product);
  }
  await phone.getButton('Back').tap();
});

captureState('check-unsupported-link', async (phone) => {
  await phone.getByRole('textbox', 'Product link').fill('https://news.example/world/story');
  await phone.getButton('Check').tap();
});

captureState('check-empty-clipboard', (phone) => phone.getButton('Paste from clipboard').tap());

captureState('check-offline-share', async (phone) => {
  await phone.setConnected(false);
  await phone.share(HEADPHONES_URL);
});

captureState('share-not-a-product', (phone) => phone.share('https://www.amazon.com/s?k=kettle'));

for (const [stage, reviewsAnalysed] of [
  ['fetchingProduct', 0],
  ['readingReviews', 212],
  ['scoring', 212],
]) {
  captureState(`loading-${stage}`, async (phone) => {
    await editResponse(phone, ANALYSIS_PATH, (analysis) => ({
      ...analysis,
      status: 'pending',
      stage,
      reviewsAnalysed,
    }));
    await phone.share(HEADPHONES_URL);
  });
}

captureState('loading-short-link', async (phone) => {
  await holdResponse(phone, CHECK_PATH);
  await phone.share(SHORT_LINK.url);
});

captureState('loading-timeout', async (phone) => {
  await phone.page.clock.install();
  await editResponse(phone, ANALYSIS_PATH, (analysis) => ({ ...analysis, status: 'pending' }));
  await phone.page.route(/\/products\//, (route) => route.fulfill({ status: 404, json: {} }));
  await shareAndWait(phone, HEADPHONES_URL, 'Checking product');
  await phone.page.clock.runFor(30_000);
  await phone.getText('This is taking too long').waitFor();
});

captureState('loading-server-failure', async (phone) => {
  await failResponse(phone, CHECK_PATH);
  await shareAndWait(phone, buildProductUrl(MISSING_LISTING), 'Try again');
});

captureState('loading-rate-limited', async (phone) => {
  await failResponse(phone, CHECK_PATH, 429, 'rateLimited');
  await shareAndWait(phone, buildProductUrl(MISSING_LISTING), 'Try again');
});

captureState('loading-blocked', (phone) =>
  shareAndWait(phone, buildProductUrl(BLOCKED_LISTING), 'Try again'),
);

captureState('loading-blocked-with-earlier-report', async (phone) => {
  await editResponse(phone, /\/api\/analyses\//, (analysis) =>
    analysis.status === 'ready'
      ? { ...analysis, status: 'failed', error: 'storefrontBlocked' }
      : analysis,
  );
  await shareAndWait(phone, HEADPHONES_URL, /^See report from/);
});

captureState('loading-product-unavailable', (phone) =>
  shareAndWait(phone, buildProductUrl(MISSING_LISTING), 'Product unavailable.'),
);
