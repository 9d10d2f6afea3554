import { screen } from '@testing-library/react-native';

import { deviceIdRecord } from '../src/store/device';
import { darkColors } from '../src/theme/colors';
import {
  HEADPHONES,
  launchWithAlert,
  openReport,
  openTab,
  pressControl,
  queryProductRow,
  settleScreen,
} from './actions';
import { buildProblem, launchPhone, TestPhone } from './TestPhone';

async function launchInSettings() {
  const phone = await launchPhone();
  await openTab('Settings');
  return phone;
}

async function deleteData() {
  await pressControl(/Delete my data/);
  await pressControl('Delete everything');
  await settleScreen();
}

test('the Notifications row asks first and opens system settings afterwards', async () => {
  const { pushGateway } = (await launchInSettings()).platform;
  await pressControl(/Not set up/);
  expect(pushGateway.settingsOpenCount).toBe(0);
  await pressControl(/On · open system settings/);
  expect(pushGateway.settingsOpenCount).toBe(1);
});

test('the currency display applies to prices', async () => {
  const phone = await launchInSettings();
  await pressControl(/Currency display/);
  await pressControl(/Code/, 'radio');
  await openReport(phone, HEADPHONES);
  expect(screen.getAllByText('50.00 USD')).not.toHaveLength(0);
});

test('the appearance survives a restart', async () => {
  const phone = await launchInSettings();
  await pressControl(/Appearance/);
  await pressControl(/Always dark/, 'radio');
  await phone.restart();
  expect(screen.getByText('Fairstar')).toHaveStyle({ color: darkColors.text });
});

test('"About the score" states the measured error rates', async () => {
  await launchInSettings();
  await pressControl(/About the score/);
  expect(screen.getByRole('heading', { name: 'How often it is wrong' })).toBeOnTheScreen();
  expect(screen.getByText('Ordinary reviews flagged')).toBeOnTheScreen();
  expect(screen.getByText('1.2%')).toBeOnTheScreen();
});

describe('analytics', () => {
  test('an event carries only its name', async () => {
    const phone = new TestPhone();
    const bodies = [];
    phone.override('POST /events', async (request) => {
      bodies.push(await request.json());
      return new Response(null, { status: 204 });
    });
    await phone.launch();
    await openReport(phone, HEADPHONES);
    expect(bodies).toEqual(
      ['appOpened', 'shareReceived', 'checkStarted', 'checkCompleted'].map((name) => ({ name })),
    );
  });

  test('the opt-out stops events at once and after a restart', async () => {
    const phone = await launchInSettings();
    phone.requests = [];
    await pressControl(/Share usage data/, 'switch');
    await openReport(phone, HEADPHONES);
    await phone.restart();
    expect(phone.requests).not.toContain('POST /events');
  });
});

describe('"Delete my data"', () => {
  test('removes alerts and history and starts with a new device ID', async () => {
    const phone = await launchWithAlert();
    const previousDeviceId = await deviceIdRecord.read(phone.storage);
    await openTab('Settings');
    await deleteData();
    expect(phone.server.listAlerts()).toEqual([]);
    expect(screen.getByText(/^No products checked yet/)).toBeOnTheScreen();
    expect([...phone.storage.items.values()].join()).not.toMatch(HEADPHONES.id);
    expect(await deviceIdRecord.read(phone.storage)).not.toBe(previousDeviceId);
  });

  test('keeps the analytics opt-out', async () => {
    const phone = await launchInSettings();
    await pressControl(/Share usage data/, 'switch');
    await deleteData();
    expect(phone.server.listEvents()).toEqual([]);
  });

  test('deletes nothing on the phone when the server fails', async () => {
    const phone = await launchWithAlert();
    phone.override('DELETE /devices', () => buildProblem(500, 'internal'));
    await openTab('Settings');
    await deleteData();
    expect(screen.getByText(/^Couldn’t delete your data/)).toBeOnTheScreen();
    await phone.restart();
    expect(queryProductRow(HEADPHONES)).toBeOnTheScreen();
  });
});
