import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeApi, type FakeApi } from '../dev/api/createFakeApi';
import { createFakePlatform, type FakePlatform } from '../dev/fakes/createFakePlatform';
import { App } from '../src/App';
import { dismissToast } from '../src/store/toast';
import { MemoryStorage } from './MemoryStorage';

const API_URL = 'https://api.test';

/** Advances the fake clock and lets the resulting requests and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(10));
}

export function buildProblem(status, code, headers = {}) {
  return new Response(JSON.stringify({ status, code }), {
    status,
    headers: { 'Content-Type': 'application/problem+json', ...headers },
  });
}

/** The whole app on fake device interfaces and a fake clock, connected in process to the fake API. */
export class TestPhone {
  readonly server: FakeApi;
  readonly platform: FakePlatform;
  storage = new MemoryStorage();
  /** Every request, as "METHOD /path". */
  requests = [];
  sockets = new Set();
  private overrides = new Map();
  private appStateListeners = new Set();

  constructor(serverOptions = {}) {
    // Reading a response body needs the real task queues.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    this.server = createFakeApi(serverOptions);
    this.platform = createFakePlatform(this.storage, {
      apiUrl: API_URL,
      fetch: (request) => this.handleRequest(request),
      openSocket: () => this.openSocket(),
    });
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
  }

  async launch() {
    dismissToast();
    render(<App platform={this.platform} />);
    await advanceTime();
    await advanceTime();
  }

  terminate() {
    screen.unmount();
  }

  async restart() {
    this.terminate();
    await this.launch();
  }

  async share(...texts) {
    act(() => this.platform.receiveShare(...texts));
    await advanceTime();
  }

  async setConnected(isConnected) {
    act(() => this.platform.network.setConnected(isConnected));
    await advanceTime();
  }

  async setForeground(isForeground) {
    AppState.currentState = isForeground ? 'active' : 'background';
    this.platform.pushGateway.isForeground = isForeground;
    act(() => this.appStateListeners.forEach((listener) => listener(AppState.currentState)));
    await advanceTime();
  }

  async postPrice(productId, price) {
    act(() => void this.server.postPrice(productId, price));
    await advanceTime();
  }

  /** Answers requests whose "METHOD /path" starts with `prefix`, until the result is called. */
  override(prefix, respond) {
    this.overrides.set(prefix, respond);
    return () => this.overrides.delete(prefix);
  }

  /** Leaves the next request that matches `prefix` unanswered until the returned function runs. */
  holdRequest(prefix, respond = (request) => this.server.fetch(request)) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const removeOverride = this.override(prefix, async (request) => {
      removeOverride();
      await released;
      return respond(request);
    });
    return async () => {
      release();
      await advanceTime();
    };
  }

  private async handleRequest(request) {
    const summary = `${request.method} ${new URL(request.url).pathname}`;
    this.requests.push(summary);
    const override = [...this.overrides].find(([prefix]) => summary.startsWith(prefix));
    return override ? override[1](request) : this.server.fetch(request);
  }

  private openSocket() {
    const socket = {
      send: (frame) => connection.send(frame),
      close: (code = 1000) => {
        connection.close();
        this.sockets.delete(socket);
        socket.onclose({ code });
      },
    };
    const connection = this.server.connectSocket({
      onMessage: (data) => socket.onmessage({ data }),
      onClose: (code) => socket.close(code),
    });
    this.sockets.add(socket);
    setTimeout(() => socket.onopen());
    return socket;
  }
}

export async function launchPhone(serverOptions) {
  const phone = new TestPhone(serverOptions);
  await phone.launch();
  return phone;
}
