import { buildAnalysis, buildProduct, buildReport } from './builders';
import { FLAGGED_REPORT, GREAT_DEAL_REPORT, LISTED_REPORTS, SOLID_REPORT } from './cannedReports';
import { createFakeApi } from './createFakeApi';

const DEVICE_ID = '6f1c2d3e-4a5b-4c6d-8e7f-901a2b3c4d5e';
const { productId, product } = SOLID_REPORT.analysis;

async function connectClient(options = {}) {
  const api = createFakeApi(options);
  async function sendRequest(method, path, body = undefined) {
    const headers = { 'X-Device-Id': DEVICE_ID };
    const init = { method, headers, body: JSON.stringify(body) };
    return (await api.fetch(new Request(`http://api.test${path}`, init))).json();
  }
  await sendRequest('POST', '/devices', { id: DEVICE_ID, platform: 'ios', pushToken: 'token' });
  return { api, sendRequest };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('advances a check by one stage per poll', async () => {
  const { sendRequest } = await connectClient();
  const { id } = await sendRequest('POST', '/analyses', { url: product.url });

  const stages = [];
  for (let pollCount = 0; pollCount < 4; pollCount += 1) {
    stages.push((await sendRequest('GET', `/analyses/${id}`)).stage);
  }

  expect(stages).toEqual(['fetchingProduct', 'readingReviews', 'scoring', null]);
});

test('allows a refresh after ten minutes', async () => {
  const { api, sendRequest } = await connectClient();
  api.completeCheck(productId);

  jest.advanceTimersByTime(10 * 60 * 1000);

  const reference = await sendRequest('POST', '/analyses', { url: product.url, refresh: true });
  expect(reference.status).toBe('pending');
});

test('serves 28 unflagged reviews out of 40', async () => {
  const { api, sendRequest } = await connectClient();
  api.completeCheck(FLAGGED_REPORT.analysis.productId);
  const path = `/products/${FLAGGED_REPORT.analysis.productId}/reviews`;

  expect((await sendRequest('GET', path)).reviews).toHaveLength(28);
  expect((await sendRequest('GET', `${path}?hideFlagged=false`)).reviews).toHaveLength(40);
});

test('labels 20.50 against a low of 20.00 as a great deal', () => {
  expect(GREAT_DEAL_REPORT.analysis).toMatchObject({
    product: { currentPrice: '20.50' },
    priceSummary: { low1y: '20.00', dealLabel: 'GreatDeal' },
  });
});

test.each(LISTED_REPORTS.filter(({ reviews }) => reviews.length > 0))(
  'the canned scores agree with the reviews: $description',
  ({ analysis }) => {
    const unflaggedCount = analysis.reviewsAnalysed - analysis.flaggedCount;
    const authenticity = Math.round((100 * unflaggedCount) / analysis.reviewsAnalysed);
    const sentiment = Math.round((100 * analysis.evidence.positiveCount) / unflaggedCount);
    const score = Math.round((5 * authenticity + 3 * sentiment + 2 * analysis.trend) / 10);

    expect(analysis).toMatchObject({ authenticity, sentiment, score });
  },
);

test('sends one notification over the socket for repeated low prices', async () => {
  const { api, sendRequest } = await connectClient();
  api.completeCheck(productId);
  await sendRequest('PUT', `/alerts/${productId}`, { targetPrice: '40' });
  const frameTypes = [];
  const onMessage = (frame) => frameTypes.push(JSON.parse(frame).type);
  api
    .connectSocket({ onMessage, onClose: jest.fn() })
    .send(JSON.stringify({ deviceId: DEVICE_ID }));

  api.postPrice(productId, '39.99');
  api.postPrice(productId, '38.00');

  expect(frameTypes).toEqual(['ready', 'notification', 'alertsChanged']);
  expect(api.listAlerts()).toMatchObject([{ status: 'triggered', triggeredPrice: '39.99' }]);
});

test('keeps the state of each instance separate', () => {
  createFakeApi().postPrice(productId, '10.00');

  expect(createFakeApi().listLinks()[0]).toMatchObject({ productId, price: '50.00' });
});

test('serves a report that a test supplies', async () => {
  const analysis = buildAnalysis({ product: buildProduct({ id: 'B0TEST0001' }), score: 12 });
  const { api, sendRequest } = await connectClient({ reports: [buildReport({ analysis })] });
  api.completeCheck('B0TEST0001');

  expect(await sendRequest('GET', '/products/B0TEST0001/analysis')).toMatchObject({ score: 12 });
});
