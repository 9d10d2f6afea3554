import { startTimeout } from './startTimeout';

const onTimeout = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  onTimeout.mockClear();
});

test('fires after the duration', () => {
  startTimeout(30_000, onTimeout);
  jest.advanceTimersByTime(30_000);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('starts again if the app was suspended when it expired', () => {
  startTimeout(30_000, onTimeout);
  jest.setSystemTime(Date.now() + 60_000);
  jest.advanceTimersByTime(59_999);
  expect(onTimeout).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('does not fire once cancelled', () => {
  startTimeout(30_000, onTimeout)();
  jest.advanceTimersByTime(30_000);
  expect(onTimeout).not.toHaveBeenCalled();
});
