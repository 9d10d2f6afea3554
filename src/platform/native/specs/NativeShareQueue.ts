import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Removes and returns the texts shared to the app, oldest first. */
  dequeueAll(): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShareQueue');
