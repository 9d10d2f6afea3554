import { fireEvent, screen } from '@testing-library/react-native';

import { buildAnalysis } from '../dev/api/builders';
import { GREAT_DEAL_REPORT, LISTED_REPORTS } from '../dev/api/cannedReports';
import {
  BLOCKED_LISTING,
  MISSING_LISTING,
  RETIRED_VARIANT,
  SHORT_LINK,
} from '../dev/catalog/links';
import { buildProductUrl } from '../dev/catalog/marketplaces';
import { DAY_MS } from '../src/lib/dates';
import {
  HEADPHONES,
  launchWithReport,
  openReport,
  pressControl,
  queryProductRow,
  settleScreen,
} from './actions';
import { advanceTime, buildProblem, launchPhone, TestPhone } from './TestPhone';

const KETTLE = GREAT_DEAL_REPORT.analysis.product;
const TRUST_SCORE = /^Trust score/;

function respondWithAnalysis(overrides) {
  return () => Response.json(buildAnalysis(overrides));
}

describe('the Check tab', () => {
  test('checks a link from the clipboard', async () => {
    const phone = await launchPhone();
    phone.platform.clipboardText = HEADPHONES.url;
    await pressControl('Paste from clipboard');
    await settleScreen();
    expect(screen.getByLabelText(TRUST_SCORE)).toBeOnTheScreen();
  });

  test('keeps the typed text when the clipboard is empty', async () => {
    await launchPhone();
    fireEvent.changeText(screen.getByLabelText('Product link'), 'amazon.com');
    await pressControl('Paste from clipboard');
    expect(screen.getByText(/^Your clipboard is empty/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Product link')).toHaveDisplayValue('amazon.com');
  });

  test('lists only the 5 most recent checks', async () => {
    const phone = await launchPhone();
    const products = LISTED_REPORTS.slice(0, 6).map((report) => report.analysis.product);
    for (const product of products) {
      await openReport(phone, product);
    }
    await pressControl('Back');
    expect(products.filter((product) => queryProductRow(product))).toEqual(products.slice(1));
  });
});

describe('the share intake', () => {
  test('handles a share that arrived before the app was ready', async () => {
    const phone = new TestPhone();
    phone.platform.receiveShare(HEADPHONES.url);
    await phone.launch();
    await settleScreen();
    expect(screen.getByLabelText(TRUST_SCORE)).toBeOnTheScreen();
  });

  test('explains a share that is no product page', async () => {
    const phone = await launchPhone();
    await phone.share('https://www.amazon.com/s?k=kettle');
    expect(screen.getByText("This doesn't look like a product page.")).toBeOnTheScreen();
  });

  test('leaves a link in the Check field while offline, also after a restart', async () => {
    const phone = await launchPhone();
    await phone.setConnected(false);
    await phone.share(HEADPHONES.url);
    await phone.restart();
    expect(screen.getByLabelText('Product link')).toHaveDisplayValue(HEADPHONES.url);
  });

  test('checks every share that waited for the app', async () => {
    const phone = await launchPhone();
    await phone.share(KETTLE.url, HEADPHONES.url);
    await settleScreen();
    await pressControl('Back');
    expect(queryProductRow(KETTLE)).toBeOnTheScreen();
    expect(queryProductRow(HEADPHONES)).toBeOnTheScreen();
  });

  test('checks an offline share that a later one displaced', async () => {
    const phone = await launchPhone();
    await phone.setConnected(false);
    await phone.share(KETTLE.url);
    await phone.share(HEADPHONES.url);
    await phone.setConnected(true);
    await settleScreen();
    expect(queryProductRow(KETTLE)).toBeOnTheScreen();
  });

  test('shows the product ID of a short link once the server has resolved it', async () => {
    const phone = await launchPhone();
    await phone.share(SHORT_LINK.url);
    expect(screen.getByText(SHORT_LINK.target.productId)).toBeOnTheScreen();
  });

  test('opens a report under 24 hours old without a new check', async () => {
    const phone = await launchWithReport();
    await phone.restart();
    phone.requests = [];
    await phone.share(HEADPHONES.url);
    expect(screen.getByLabelText(TRUST_SCORE)).toBeOnTheScreen();
    expect(phone.requests).not.toContain('POST /analyses');
  });

  test('checks again when the report is over 24 hours old', async () => {
    const phone = await launchWithReport();
    jest.setSystemTime(Date.now() + DAY_MS);
    await phone.share(HEADPHONES.url);
    expect(screen.getByText('Checking product')).toBeOnTheScreen();
  });
});

describe('Analysis Loading', () => {
  test('shows the stage that the server reports', async () => {
    const phone = await launchPhone();
    phone.override(
      'GET /analyses',
      respondWithAnalysis({ status: 'pending', stage: 'readingReviews' }),
    );
    await phone.share(HEADPHONES.url);
    expect(screen.getByLabelText('Fetching product: done')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reading reviews: in progress')).toBeOnTheScreen();
    expect(screen.getByLabelText('Scoring: waiting')).toBeOnTheScreen();
  });

  test('shows the retry card after 30 seconds', async () => {
    const phone = await launchPhone();
    phone.override('GET /analyses', respondWithAnalysis({ status: 'pending', stage: 'scoring' }));
    await phone.share(HEADPHONES.url);
    await advanceTime(29_000);
    expect(screen.queryByText('This is taking too long')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText('This is taking too long')).toBeOnTheScreen();
  });

  test('never shows the score of a failed analysis', async () => {
    const phone = await launchPhone();
    phone.override('GET /analyses', respondWithAnalysis({ status: 'failed', error: 'internal' }));
    await openReport(phone, HEADPHONES);
    expect(screen.getByText('The check failed')).toBeOnTheScreen();
    expect(screen.queryByLabelText(TRUST_SCORE)).toBeNull();
  });

  test('reaches the report through "Try again" after a server failure', async () => {
    const phone = await launchPhone();
    const removeOverride = phone.override('POST /analyses', () => buildProblem(500, 'internal'));
    await phone.share(HEADPHONES.url);
    removeOverride();
    await pressControl('Try again');
    await settleScreen();
    expect(screen.getByLabelText(TRUST_SCORE)).toBeOnTheScreen();
  });

  test.each([
    [MISSING_LISTING, 'Product unavailable.'],
    [BLOCKED_LISTING, 'The page is blocked for now'],
    [RETIRED_VARIANT, /^Amazon showed a different version/],
  ])('explains the store’s answer for $title', async (listing, message) => {
    await openReport(await launchPhone(), { url: buildProductUrl(listing) });
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('states the wait when the device is rate limited', async () => {
    const phone = await launchPhone();
    phone.override('POST /analyses', () =>
      buildProblem(429, 'rateLimited', { 'Retry-After': '240' }),
    );
    await phone.share(HEADPHONES.url);
    expect(screen.getByText('You can check another product in 4 min.')).toBeOnTheScreen();
  });

  test('offers the earlier report when a check fails', async () => {
    const phone = await launchPhone();
    phone.server.completeCheck(HEADPHONES.id);
    phone.override(
      'GET /analyses',
      respondWithAnalysis({ status: 'failed', error: 'storefrontBlocked' }),
    );
    await openReport(phone, HEADPHONES);
    await pressControl(/^See report from/);
    expect(screen.getByLabelText(TRUST_SCORE)).toBeOnTheScreen();
  });

  test('puts the result in History, without opening it, after the user has gone back', async () => {
    const phone = await launchPhone();
    await phone.share(HEADPHONES.url);
    await pressControl('Back');
    await settleScreen();
    expect(screen.queryByText('Product report')).toBeNull();
    expect(queryProductRow(HEADPHONES)).toBeOnTheScreen();
  });
});
