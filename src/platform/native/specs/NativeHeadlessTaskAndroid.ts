import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the headless task registered under `taskKey`, with `{ taskId }` as its data. */
  startTask(taskKey: string, taskId: string): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('HeadlessTaskAndroid');
