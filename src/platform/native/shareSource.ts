import { AppState, Linking } from 'react-native';
import { createBufferedEmitter } from '../bufferedEmitter';
import type { ShareSource } from '../types';
import NativeShareQueue from './specs/NativeShareQueue';

export function createShareSource(): ShareSource {
  const shares = createBufferedEmitter<string[]>();

  async function drainQueue(): Promise<void> {
    // Without a listener the share stays in the native queue, which on iOS outlives the process.
    if (!shares.hasListeners()) return;
    const texts = await NativeShareQueue.dequeueAll();
    if (texts.length > 0) shares.emit(texts);
  }

  // Android resumes the activity after each intent. On iOS the user may open the app manually.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void drainQueue();
  });
  // The iOS extension opens our URL scheme, possibly while the app is already active.
  Linking.addEventListener('url', () => void drainQueue());

  return {
    onShare(listener) {
      const unsubscribe = shares.subscribe(listener);
      void drainQueue();
      return unsubscribe;
    },
  };
}
