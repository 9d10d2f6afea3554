import { createBufferedEmitter } from '../../src/platform/bufferedEmitter';
import type {
  NotificationPermission,
  PushEvent,
  PushGateway,
  PushNotification,
  Unsubscribe,
} from '../../src/platform/types';

export class FakePushGateway implements PushGateway {
  permission: NotificationPermission = 'notRequested';
  /** What the user answers when the system prompt appears. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  isForeground = true;
  settingsOpenCount = 0;
  readonly shownNotifications: PushNotification[] = [];
  private readonly events = createBufferedEmitter<PushEvent>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'notRequested') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getToken(): Promise<string | null> {
    return this.permission === 'granted' ? 'fake-push-token' : null;
  }

  async showNotification(notification: PushNotification): Promise<void> {
    this.shownNotifications.push(notification);
    if (this.isForeground) {
      this.emit({ type: 'received', notification });
    }
  }

  onNotification(listener: (event: PushEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  emit(event: PushEvent): void {
    this.events.emit(event);
  }
}
