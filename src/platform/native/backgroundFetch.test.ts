import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { flushPromises, setAppState } from './appState.test.helper';
import { registerBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const mockStartTask = jest.fn();
jest.mock('./specs/NativeHeadlessTaskAndroid', () => ({
  __esModule: true,
  get default() {
    const isAndroid = jest.requireActual('react-native').Platform.OS === 'android';
    return isAndroid ? { startTask: mockStartTask } : null;
  },
}));

const library = jest.mocked(BackgroundFetch);
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const warn = jest.spyOn(console, 'warn').mockImplementation();
const job = jest.fn();

function launchApp(osName, appState) {
  Platform.OS = osName;
  setAppState(appState);
  registerBackgroundFetch(job);
}

function getCallbacks() {
  const [, onEvent, onTimeout] = library.configure.mock.lastCall;
  return { onEvent, onTimeout };
}

beforeEach(() => {
  jest.clearAllMocks();
  job.mockResolvedValue(undefined);
});

describe('on iOS', () => {
  test('finishes the task only after the job, in a background launch too', async () => {
    let resolveJob;
    job.mockReturnValue(new Promise((resolve) => (resolveJob = resolve)));
    launchApp('ios', 'background');
    getCallbacks().onEvent('task-1');
    await flushPromises();
    expect(library.finish).not.toHaveBeenCalled();
    resolveJob();
    await flushPromises();
    expect(library.finish.mock.calls).toEqual([['task-1']]);
  });

  test('finishes the task when the job rejects', async () => {
    job.mockRejectedValue(new Error('offline'));
    launchApp('ios', 'background');
    getCallbacks().onEvent('task-1');
    await flushPromises();
    expect(library.finish.mock.calls).toEqual([['task-1']]);
  });

  test('finishes the task on a timeout', () => {
    launchApp('ios', 'background');
    getCallbacks().onTimeout('task-1');
    expect(library.finish.mock.calls).toEqual([['task-1']]);
  });

  test('only logs a warning when Background App Refresh is off', async () => {
    library.configure.mockRejectedValueOnce(new Error('1'));
    launchApp('ios', 'active');
    await flushPromises();
    expect(warn).toHaveBeenCalledTimes(1);
  });
});

describe('on Android', () => {
  test('schedules fetches that outlive the activity and a reboot', () => {
    launchApp('android', 'active');
    const [config] = library.configure.mock.lastCall;
    expect(config).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  test('does not reschedule in a headless launch until the app is opened', () => {
    launchApp('android', 'background');
    expect(library.configure).not.toHaveBeenCalled();
    setAppState('active');
    expect(library.configure).toHaveBeenCalledTimes(1);
  });

  test('runs the job inside a headless task while the activity exists', async () => {
    launchApp('android', 'active');
    getCallbacks().onEvent('task-1');
    expect(job).not.toHaveBeenCalled();

    const [taskKey, getTask] = registerHeadlessTask.mock.lastCall;
    expect(mockStartTask.mock.calls).toEqual([[taskKey, 'task-1']]);
    await getTask()({ taskId: 'task-1' });
    expect(job).toHaveBeenCalledTimes(1);
    expect(library.finish.mock.calls).toEqual([['task-1']]);
  });

  test.each([
    { timeout: false, jobCallCount: 1 },
    { timeout: true, jobCallCount: 0 },
  ])('finishes a headless event with timeout=$timeout', async ({ timeout, jobCallCount }) => {
    launchApp('android', 'background');
    const [headlessTask] = library.registerHeadlessTask.mock.lastCall;
    await headlessTask({ taskId: 'task-1', timeout });
    expect(job).toHaveBeenCalledTimes(jobCallCount);
    expect(library.finish.mock.calls).toEqual([['task-1']]);
  });
});
