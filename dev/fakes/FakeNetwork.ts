import type { Network, Unsubscribe } from '../../src/platform/types';

export type Transport = Pick<Network, 'apiUrl' | 'fetch' | 'openSocket'>;

/** A network that can be disconnected. While connected, it passes everything to `transport`. */
export class FakeNetwork implements Network {
  readonly apiUrl: string;
  private isNetworkConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private readonly transport: Transport) {
    this.apiUrl = transport.apiUrl;
  }

  async fetch(request: Request): Promise<Response> {
    if (!this.isNetworkConnected) {
      throw new TypeError('Network request failed');
    }
    return this.transport.fetch(request);
  }

  openSocket(url: string): WebSocket {
    return this.transport.openSocket(url);
  }

  async isConnected(): Promise<boolean> {
    return this.isNetworkConnected;
  }

  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isNetworkConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}
