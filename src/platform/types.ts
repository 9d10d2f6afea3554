export type Unsubscribe = () => void;

export type NotificationPermission = 'granted' | 'denied' | 'notRequested';

/** A price-drop notification. `id` is the server's notification ID. */
export interface PushNotification {
  id: string;
  title: string;
  body: string;
  productId: string;
  marketplace: string;
}

export interface PushEvent {
  /** `received`: it arrived while the app was in the foreground. `opened`: the user tapped it. */
  type: 'received' | 'opened';
  notification: PushNotification;
}

export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** The installation's stable random token, or null without permission. */
  getToken(): Promise<string | null>;
  /** Emits `received` if a listener can show it in the foreground; otherwise posts it to the system. */
  showNotification(notification: PushNotification): Promise<void>;
  /** A tap that launched the app is emitted once, to the first listener. */
  onNotification(listener: (event: PushEvent) => void): Unsubscribe;
  openSettings(): Promise<void>;
}

/** The part of AsyncStorage's interface that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string): WebSocket;
  /** Whether the phone has a network connection; the server may still be unreachable. */
  isConnected(): Promise<boolean>;
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ShareSource {
  /** Emits each shared text exactly once, oldest first. Shares wait until there is a listener. */
  onShare(listener: (texts: string[]) => void): Unsubscribe;
}

export type AppearancePreference = 'system' | 'light' | 'dark';

/** The device interfaces that an entry point passes to `<App>`. */
export interface PlatformAdapters {
  osName: 'ios' | 'android';
  appVersion: string;
  storage: KeyValueStorage;
  network: Network;
  pushGateway: PushGateway;
  shareSource: ShareSource;
  readClipboard(): Promise<string>;
  openUrl(url: string): Promise<void>;
  /** Opens the system share sheet. Resolves without an error when the user cancels. */
  shareText(text: string): Promise<void>;
  playHapticTick(): void;
  /** Applies the preference to system surfaces such as the keyboard. */
  setAppearance(preference: AppearancePreference): void;
  hideSplashScreen(): void;
}
