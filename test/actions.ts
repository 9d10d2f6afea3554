import { fireEvent, screen } from '@testing-library/react-native';

import { SOLID_REPORT } from '../dev/api/cannedReports';
import { TOAST_DURATION_MS } from '../src/store/toast';
import { advanceTime, launchPhone } from './TestPhone';

export const HEADPHONES = SOLID_REPORT.analysis.product;
export const OFFLINE_BANNER = 'Offline – showing saved data.';
export const UNDO_PERIOD_MS = TOAST_DURATION_MS;

/** Long enough for a check to pass its stages, or for a sheet to open or close. */
const SETTLE_TIME_MS = 1000;

/** On iOS a tab has the button role, and differs from other buttons by its selected state. */
export function getControl(name, role = 'button') {
  const isTab = (control) => control.props.accessibilityState?.selected !== undefined;
  const controls = screen
    .getAllByRole(role === 'tab' ? 'button' : role, { name })
    .filter((control) => isTab(control) === (role === 'tab'));
  expect(controls).toHaveLength(1);
  return controls[0];
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await advanceTime();
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

export async function settleScreen() {
  await advanceTime(SETTLE_TIME_MS);
}

export async function openReport(phone, product) {
  await phone.share(product.url);
  await settleScreen();
}

export async function launchWithReport(report = SOLID_REPORT) {
  const phone = await launchPhone({ reports: [report] });
  await openReport(phone, report.analysis.product);
  return phone;
}

export async function saveAlert(target, buttonName = 'Track price') {
  await pressControl(buttonName);
  fireEvent.changeText(screen.getByLabelText('Target price'), target);
  await pressControl('Save alert');
  await settleScreen();
}

/** Tracks the headphones, which cost 50.00, at a target of 40 and opens the Watchlist. */
export async function launchWithAlert() {
  const phone = await launchWithReport();
  await saveAlert('40');
  await pressControl('Back');
  await openTab('Watchlist');
  return phone;
}

export function queryProductRow(product) {
  return screen.queryByRole('button', { name: new RegExp(`^${product.title}\\. `) });
}

/** Jest cannot drag a row open, so this uses the row's screen-reader action. */
export async function deleteRow(product) {
  fireEvent(queryProductRow(product), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
}

/** Gives a virtualized list a viewport tall enough to render every loaded row. */
export async function revealAllRows(list) {
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 100_000 } } });
  fireEvent(list, 'contentSizeChange', 390, 100_000);
  for (let batch = 0; batch < 6; batch++) {
    await advanceTime(100);
  }
}
