import { screen } from '@testing-library/react-native';

import { deviceIdRecord } from '../src/store/device';
import { openTab, pressControl } from './actions';
import { TestPhone } from './TestPhone';

test('a device that the server has deleted registers again and retries', async () => {
  const phone = new TestPhone();
  await deviceIdRecord.write(phone.storage, '3f0c8a52-7d1e-4b6a-9c35-2e8f5a7b1d40');
  await phone.launch();
  await openTab('Watchlist');
  expect(phone.requests).toContain('POST /devices');
  expect(screen.getByText('Track a product to see it here.')).toBeOnTheScreen();
});

test('a failure at launch shows the crash screen, which restarts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const phone = new TestPhone();
  jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Storage is locked.'));
  await phone.launch();
  await pressControl('Restart');
  expect(screen.getByLabelText('Product link')).toBeOnTheScreen();
  consoleError.mockRestore();
});
