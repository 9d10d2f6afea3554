import { AppRegistry, AppState, Platform } from 'react-native';
import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import NativeHeadlessTask from './specs/NativeHeadlessTaskAndroid';

const HEADLESS_TASK_KEY = 'FairstarBackgroundFetch';

const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Runs `job` whenever the system grants background time. Call once, from the entry point. */
export function registerBackgroundFetch(job: () => Promise<void>): void {
  async function runTask({ taskId }: { taskId: string }): Promise<void> {
    try {
      await job();
    } catch (error) {
      console.warn(`Background fetch ${taskId} failed; the next one retries.`, error);
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  function handleFetchEvent(taskId: string): void {
    // While its activity is paused, Android runs timers only during a headless task, and `fetch`
    // settles from a timer. The library starts such a task only when the activity is destroyed.
    if (NativeHeadlessTask) NativeHeadlessTask.startTask(HEADLESS_TASK_KEY, taskId);
    else void runTask({ taskId });
  }

  function scheduleFetch(): void {
    BackgroundFetch.configure(FETCH_CONFIG, handleFetchEvent, BackgroundFetch.finish).catch(
      (error: unknown) => console.warn('Background App Refresh is unavailable.', error),
    );
  }

  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => runTask);
  BackgroundFetch.registerHeadlessTask(async (event) =>
    event.timeout ? BackgroundFetch.finish(event.taskId) : runTask(event),
  );

  // An iOS background launch needs the event handler. In an Android headless launch,
  // `configure` would cancel the job that is running.
  if (Platform.OS === 'ios' || AppState.currentState === 'active') scheduleFetch();
  AppState.addEventListener('change', (state) => {
    if (state === 'active') scheduleFetch();
  });
}
