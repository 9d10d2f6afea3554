import { fireEvent, screen } from '@testing-library/react-native';

import { buildReport, buildReview } from '../dev/api/builders';
import { launchWithReport, openTab, pressControl, revealAllRows } from './actions';
import { launchWithHistory } from './launchWithHistory';
import { countRenders, onProfiledRender } from './profileComponent';
import { advanceTime } from './TestPhone';

// Each History row renders one ScoreRing, and each review one Stars.
jest.mock('../src/components/ScoreDial', () =>
  jest
    .requireActual('./profileComponent')
    .profileComponent(jest.requireActual('../src/components/ScoreDial'), 'ScoreRing'),
);
jest.mock('../src/components/Stars', () =>
  jest
    .requireActual('./profileComponent')
    .profileComponent(jest.requireActual('../src/components/Stars'), 'Stars'),
);

const MAX_FIRST_RENDER_COUNT = 12;

describe('1,000 History entries', () => {
  const titles = Array.from({ length: 1000 }, (_, index) => `Storage bin ${index}`);

  beforeEach(async () => {
    await launchWithHistory(titles);
    onProfiledRender.mockClear();
    await openTab('History');
  });

  test('open with one screen of rows', () => {
    expect(countRenders('ScoreRing')).toBeGreaterThan(0);
    expect(countRenders('ScoreRing')).toBeLessThan(MAX_FIRST_RENDER_COUNT);
  });

  test('render no row again while a search keeps it in the list', async () => {
    onProfiledRender.mockClear();
    for (const query of ['s', 'st', 'sto']) {
      fireEvent.changeText(screen.getByLabelText('Search history'), query);
      await advanceTime();
    }
    expect(countRenders('ScoreRing')).toBe(0);
  });

  test('render only the match of a narrow search', async () => {
    onProfiledRender.mockClear();
    fireEvent.changeText(screen.getByLabelText('Search history'), 'bin 987');
    await advanceTime();
    expect(countRenders('ScoreRing')).toBe(1);
  });
});

describe('5,000 reviews', () => {
  beforeEach(async () => {
    await launchWithReport(
      buildReport({ reviews: Array.from({ length: 5000 }, () => buildReview()) }),
    );
    onProfiledRender.mockClear();
    await pressControl('View reviews');
  });

  test('open with one screen of rows', () => {
    expect(screen.getByText('5,000 shown')).toBeOnTheScreen();
    expect(countRenders('Stars')).toBeLessThan(MAX_FIRST_RENDER_COUNT);
  });

  test('render each row once across pages', async () => {
    const list = screen.getByTestId('reviewList');
    await revealAllRows(list);
    fireEvent(list, 'endReached');
    await revealAllRows(list);
    const rowCount = screen.getAllByLabelText(/out of 5 stars$/).length;
    expect(rowCount).toBeGreaterThan(50);
    expect(countRenders('Stars')).toBe(rowCount);
  });
});
