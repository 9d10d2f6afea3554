import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildReport } from '../dev/api/builders';
import { LONG_HISTORY_REPORT } from '../dev/api/cannedReports';
import { getDateDaysAgo } from '../dev/catalog/history';
import { formatDate } from '../src/lib/dates';
import { launchWithReport, pressControl, saveAlert } from './actions';
import { onProfiledRender } from './profileComponent';
import { advanceTime } from './TestPhone';

jest.mock('../src/features/prices/ChartPlot', () =>
  jest
    .requireActual('./profileComponent')
    .profileComponent(jest.requireActual('../src/features/prices/ChartPlot'), 'ChartPlot'),
);

const SHORT_HISTORY_REPORT = buildReport({
  prices: ['60.00', '45.00', '45.00', '50.00'].map((price, index) => ({
    date: getDateDaysAgo(3 - index),
    price,
  })),
});

function formatDaysAgo(dayCount) {
  return formatDate(getDateDaysAgo(dayCount));
}

async function openChart(report) {
  const phone = await launchWithReport(report);
  await pressControl('Price history');
  fireEvent(screen.getByTestId('chartPlot'), 'layout', { nativeEvent: { layout: { width: 280 } } });
  return phone;
}

async function dragChart(xs) {
  const events = xs.map((x) => ({ state: State.ACTIVE, x }));
  act(() => fireGestureHandler(getByGestureTestId('chartDrag'), events));
  await advanceTime();
}

function stepChart(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('dragging shows the date and price under the finger', async () => {
  await openChart(SHORT_HISTORY_REPORT);
  await dragChart([180]);
  expect(screen.getByText(`${formatDaysAgo(2)} · $45.00`)).toBeOnTheScreen();
});

test('dragging ticks once for each change of price', async () => {
  const phone = await openChart(SHORT_HISTORY_REPORT);
  await dragChart([220, 180, 140]);
  expect(phone.platform.hapticTickCount).toBe(2);
});

test('dragging across ten years does not render the line again', async () => {
  const phone = await openChart(LONG_HISTORY_REPORT);
  await pressControl('All time', 'tab');
  onProfiledRender.mockClear();
  await dragChart(Array.from({ length: 280 }, (_, x) => x));
  expect(phone.platform.hapticTickCount).toBeGreaterThan(10);
  expect(onProfiledRender).not.toHaveBeenCalled();
});

test('a screen reader hears the lowest and highest price', async () => {
  await openChart(SHORT_HISTORY_REPORT);
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    `Price chart. Lowest $45.00 on ${formatDaysAgo(2)}. Highest $60.00 on ${formatDaysAgo(3)}.`,
  );
});

test('a screen reader steps to the previous change', async () => {
  await openChart(SHORT_HISTORY_REPORT);
  stepChart('decrement');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: `${formatDaysAgo(2)} · $45.00`,
  });
});

test('a short history says when it starts', async () => {
  await openChart(SHORT_HISTORY_REPORT);
  expect(screen.getByText(`History starts on ${formatDaysAgo(3)}.`)).toBeOnTheScreen();
});

test('a saved target appears as a reference line', async () => {
  await openChart(SHORT_HISTORY_REPORT);
  await saveAlert('42');
  expect(screen.getByText('Your target $42.00')).toBeOnTheScreen();
});
