import {
  CAMERA,
  DAYPACK,
  HEADPHONES,
  LAMP,
  PLANTER,
  LAPTOP,
  VACUUM,
} from '../../dev/catalog/products';
import { captureState } from './captureState';
import { ALERT_PATH, failResponse, holdResponse, PRICES_PATH } from './responses';

/** The height of a phone's number pad. */
const KEYBOARD_HEIGHT = 300;

async function openPrices(phone, product = HEADPHONES) {
  await phone.openReportAndTap(product, /^Price history/);
}

async function openAlertSheet(phone, product = HEADPHONES) {
  await phone.openReportAndTap(product, 'Track price');
}

captureState('prices-loading', async (phone) => {
  await holdResponse(phone, PRICES_PATH);
  await openPrices(phone);
});

for (const range of ['1 month', '3 months', '1 year', 'All time']) {
  captureState(`prices-${range.toLowerCase().replace(' ', '-')}`, async (phone) => {
    await openPrices(phone, DAYPACK);
    await phone.getTab(range).tap();
  });
}

captureState('prices-target-dragging', async (phone) => {
  await openPrices(phone);
  await phone.saveAlert('46.80');
  await phone.getText(/^We’ll tell you/).waitFor();
  await phone.getText(/^We’ll tell you/).waitFor({ state: 'hidden' });
  await phone.drag(phone.getByRole('slider', /^Price chart/), 0.9, 0.58);
});

captureState('prices-gaps', (phone) => openPrices(phone, VACUUM), { isFullLength: true });
captureState('prices-rupees', (phone) => openPrices(phone, LAPTOP), { isFullLength: true });
captureState('prices-sparse', (phone) => openPrices(phone, PLANTER));
captureState('prices-one-point', (phone) => openPrices(phone, LAMP));
captureState('prices-none', (phone) => openPrices(phone, CAMERA));

captureState('prices-error', async (phone) => {
  await failResponse(phone, PRICES_PATH);
  await openPrices(phone);
  await phone.getButton('Try again').waitFor();
});

captureState('prices-offline', async (phone) => {
  await phone.openReport(HEADPHONES);
  await phone.setConnected(false);
  await phone.getButton(/^Price history/).tap();
});

captureState('alert-new', openAlertSheet);
captureState('alert-no-low', (phone) => openAlertSheet(phone, LAMP));
captureState('alert-rupees', (phone) => openAlertSheet(phone, LAPTOP));
captureState('alert-no-price', (phone) => openAlertSheet(phone, CAMERA));

captureState('alert-edit', async (phone) => {
  await phone.trackProduct(HEADPHONES, '44');
  await phone.getTab('Watchlist').tap();
  await phone.getButton(/^Edit alert for/).tap();
});

captureState('alert-invalid-target', async (phone) => {
  await phone.openReport(HEADPHONES);
  await phone.saveAlert('55');
});

captureState('alert-saving', async (phone) => {
  await holdResponse(phone, ALERT_PATH);
  await phone.openReport(HEADPHONES);
  await phone.saveAlert('45');
});

captureState('alert-cap-reached', async (phone) => {
  await failResponse(phone, ALERT_PATH, 409, 'alertLimitReached');
  await phone.openReport(HEADPHONES);
  await phone.saveAlert('45');
});

captureState('alert-permission-denied', async (phone) => {
  await phone.setPermission('denied');
  await phone.openReport(HEADPHONES);
  await phone.saveAlert('45');
  await phone.getButton('Open Settings').waitFor();
});

captureState('alert-offline', async (phone) => {
  await openAlertSheet(phone);
  await phone.setConnected(false);
});

// A browser has no on-screen keyboard, so the viewport shrinks by its height instead.
captureState('alert-keyboard-open', async (phone) => {
  const { width, height } = phone.page.viewportSize();
  await phone.page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await openAlertSheet(phone);
  await phone.getByRole('textbox', 'Target price').tap();
});
