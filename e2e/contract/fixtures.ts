import { randomUUID } from 'node:crypto';

import { type APIRequestContext, type APIResponse, test as base, expect } from '@playwright/test';
import { WebSocket } from 'ws';

import { buildProductUrl } from '../../dev/catalog/marketplaces';
import type { Analysis, ServerFrame } from '../../src/api/types';

export interface ContractOptions {
  controlUrl: string;
}

/** One device's view of the API under test. */
export class ApiDevice {
  readonly id = randomUUID();

  constructor(private readonly request: APIRequestContext) {}

  send(method: string, path: string, data?: unknown): Promise<APIResponse> {
    return this.request.fetch(path, { method, data, headers: { 'X-Device-Id': this.id } });
  }

  register(): Promise<APIResponse> {
    return this.send('POST', '/devices', { id: this.id, platform: 'ios', pushToken: 'token' });
  }

  async getJson(path: string) {
    const response = await this.send('GET', path);
    expect(response.status(), `GET ${path}`).toBe(200);
    return response.json();
  }

  /** Starts a check of `url` and returns its analysis once it is ready or has failed. */
  async checkLink(url: string): Promise<Analysis> {
    const response = await this.send('POST', '/analyses', { url });
    await expect(response).toBeOK();
    const path = `/analyses/${(await response.json()).id}`;
    await expect
      .poll(async () => (await this.getJson(path)).status, { intervals: [20], timeout: 25_000 })
      .not.toBe('pending');
    return this.getJson(path);
  }

  checkProduct(productId: string): Promise<Analysis> {
    return this.checkLink(buildProductUrl({ marketplace: 'US', productId }));
  }

  saveAlert(productId: string, targetPrice: unknown): Promise<APIResponse> {
    return this.send('PUT', `/alerts/${productId}`, { targetPrice });
  }
}

interface RecordedSocket {
  frames: ServerFrame[];
  closeCode?: number;
}

interface ContractFixtures {
  /** A registered device with a push token. */
  device: ApiDevice;
  postPrice(productId: string, price: string): Promise<void>;
  openSocket(deviceId: string): RecordedSocket;
}

export const test = base.extend<ContractOptions & ContractFixtures>({
  controlUrl: ['', { option: true }],
  device: async ({ request }, provide) => {
    const device = new ApiDevice(request);
    await expect(await device.register()).toBeOK();
    await provide(device);
    await device.send('DELETE', '/devices/me');
  },
  postPrice: ({ request, controlUrl }, provide) =>
    provide(async (productId, price) => {
      const data = { productId, price };
      expect((await request.post(`${controlUrl}/control/prices`, { data })).status()).toBe(204);
    }),
  openSocket: async ({ baseURL }, provide) => {
    const sockets: WebSocket[] = [];
    await provide((deviceId) => {
      const recorded: RecordedSocket = { frames: [] };
      const socket = new WebSocket(`${baseURL}/ws`);
      socket.on('open', () => socket.send(JSON.stringify({ deviceId })));
      socket.on('message', (frame) => recorded.frames.push(JSON.parse(String(frame))));
      socket.on('close', (code) => (recorded.closeCode = code));
      sockets.push(socket);
      return recorded;
    });
    sockets.forEach((socket) => socket.close());
  },
});

export async function expectProblem(
  pendingResponse: APIResponse | Promise<APIResponse>,
  status: number,
  code: string,
): Promise<void> {
  const response = await pendingResponse;
  expect(await response.json()).toMatchObject({ status, code });
  expect(response.status()).toBe(status);
  expect(response.headers()['content-type']).toBe('application/problem+json');
}

export async function expectStatus(response: Promise<APIResponse>, status: number): Promise<void> {
  expect((await response).status()).toBe(status);
}
