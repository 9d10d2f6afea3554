import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_HISTORY_ENTRIES } from '../src/store/history';
import {
  deleteRow,
  HEADPHONES,
  launchWithReport,
  openReport,
  openTab,
  pressControl,
  UNDO_PERIOD_MS,
} from './actions';
import { launchWithHistory } from './launchWithHistory';
import { advanceTime } from './TestPhone';

const TITLES = ['Café Grinder', 'Steel Kettle', 'Travel Kettle'];

function listRowTitles() {
  return screen.queryAllByText(/Grinder|Kettle/).map((title) => title.props.children);
}

function listKeys(phone, prefix) {
  return [...phone.storage.items.keys()].filter((key) => key.startsWith(prefix));
}

async function openHistory() {
  const phone = await launchWithHistory(TITLES);
  await openTab('History');
  return phone;
}

test('lists entries newest first', async () => {
  await openHistory();
  expect(listRowTitles()).toEqual(TITLES);
});

test.each([
  ['CAFE', ['Café Grinder']],
  ['kettle steel ', ['Steel Kettle']],
  ['.*', []],
])('a search for %j finds %j', async (query, expectedTitles) => {
  await openHistory();
  fireEvent.changeText(screen.getByLabelText('Search history'), query);
  await advanceTime();
  expect(listRowTitles()).toEqual(expectedTitles);
});

test('deleting an entry makes no request', async () => {
  const phone = await openHistory();
  phone.requests = [];
  await deleteRow({ title: 'Steel Kettle' });
  await advanceTime(2 * UNDO_PERIOD_MS);
  expect(listRowTitles()).toEqual(['Café Grinder', 'Travel Kettle']);
  expect(phone.requests).toEqual([]);
});

test('undo restores an entry to its position, also after a restart', async () => {
  const phone = await openHistory();
  await deleteRow({ title: 'Steel Kettle' });
  await pressControl('Undo');
  await phone.restart();
  expect(listRowTitles()).toEqual(TITLES);
});

test('deleting an entry removes its saved report after the undo period', async () => {
  const phone = await launchWithReport();
  await pressControl('Back');
  await openTab('History');
  await deleteRow(HEADPHONES);
  expect(listKeys(phone, 'report/')).toHaveLength(1);
  await advanceTime(2 * UNDO_PERIOD_MS);
  expect(listKeys(phone, 'report/')).toEqual([]);
});

test('"Clear all" deletes only after a confirmation', async () => {
  const phone = await openHistory();
  await pressControl('Clear all');
  expect(listKeys(phone, 'history/')).toHaveLength(3);
  await pressControl('Clear history');
  expect(listKeys(phone, 'history/')).toEqual([]);
});

test('a corrupt entry loses only itself', async () => {
  const phone = await openHistory();
  await phone.storage.setItem(listKeys(phone, 'history/')[1], '{"version":1,"da');
  await phone.restart();
  expect(listRowTitles()).toEqual(['Café Grinder', 'Travel Kettle']);
});

test('a full history drops its oldest entry', async () => {
  const phone = await launchWithHistory(Array(MAX_HISTORY_ENTRIES).fill('Storage bin'));
  const oldestKey = listKeys(phone, 'history/').at(-1);
  await openReport(phone, HEADPHONES);
  expect(listKeys(phone, 'history/')).toHaveLength(MAX_HISTORY_ENTRIES);
  expect(listKeys(phone, 'history/')).not.toContain(oldestKey);
});
