import createClient, { type Client } from 'openapi-fetch';

import type { ProductKey } from '../lib/productKey';
import type { PlatformAdapters } from '../platform/types';
import type { DeviceIdentity } from '../store/device';
import { ApiError, getErrorCode } from './errors';
import type { paths } from './schema';
import { REQUEST_TIMEOUT_MS, sendRequest } from './transport';
import type { Marketplace, Problem } from './types';

const HEALTH_TIMEOUT_MS = 5000;

interface CallResult<Data> {
  data?: Data;
  error?: Problem;
  response: Response;
}

type Call<Data> = (http: Client<paths>) => Promise<CallResult<Data>>;

interface ApiClientOptions {
  platform: PlatformAdapters;
  device: DeviceIdentity;
  getAnalyticsOptOut: () => boolean;
  onReachabilityChange?: (isReachable: boolean) => void;
}

function unwrapResult<Data>({ data, error, response }: CallResult<Data>): Data {
  if (!response.ok) {
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || null;
    throw new ApiError(error?.code ?? 'internal', response.status, retryAfterSeconds);
  }
  return data as Data;
}

/** The query parameter of every product route. The server validates the code. */
export function toMarketplaceQuery(product: ProductKey): { marketplace: Marketplace } {
  return { marketplace: product.marketplace as Marketplace };
}

/** The app's only HTTP client. It adds the device ID and keeps the device registered. */
export class ApiClient {
  readonly deviceId: string;
  private readonly http: Client<paths>;
  private isRegistered: boolean;
  private isDeviceDeleted = false;
  private pendingRegistration: Promise<void> | null = null;

  constructor(private readonly options: ApiClientOptions) {
    this.deviceId = options.device.id;
    this.isRegistered = !options.device.isNew;
    this.http = createClient<paths>({
      baseUrl: options.platform.network.apiUrl,
      headers: { 'X-Device-Id': this.deviceId },
      fetch: (request) => this.fetchResponse(request, REQUEST_TIMEOUT_MS),
    });
  }

  /** Runs `call`. If the server does not know the device, registers it and retries once. */
  async send<Data>(call: Call<Data>): Promise<Data> {
    await this.ensureRegistered();
    try {
      return unwrapResult(await call(this.http));
    } catch (error) {
      if (getErrorCode(error) !== 'unknownDevice') {
        throw error;
      }
      this.markUnregistered();
      await this.ensureRegistered();
      return unwrapResult(await call(this.http));
    }
  }

  async ensureRegistered(): Promise<void> {
    if (this.isDeviceDeleted) {
      throw new ApiError('unknownDevice');
    }
    if (!this.isRegistered) {
      this.pendingRegistration ??= this.registerDevice().finally(() => {
        this.pendingRegistration = null;
      });
      await this.pendingRegistration;
    }
  }

  markUnregistered(): void {
    this.isRegistered = false;
  }

  /** Sends the current push token and analytics choice. The token pauses or resumes alerts. */
  async syncDevice(): Promise<void> {
    const body = await this.readDeviceSettings();
    await this.send((http) => http.PATCH('/devices/me', { body }));
  }

  /** After this the client refuses every call, so that no retry registers the ID again. */
  async deleteDevice(): Promise<void> {
    await this.send((http) => http.DELETE('/devices/me'));
    this.isDeviceDeleted = true;
  }

  /** Reports through `onReachabilityChange` whether the server answers. */
  async probeServer(): Promise<void> {
    const request = new Request(`${this.options.platform.network.apiUrl}/health`);
    await this.fetchResponse(request, HEALTH_TIMEOUT_MS).catch(() => null);
  }

  private async readDeviceSettings(): Promise<{
    pushToken: string | null;
    analyticsOptOut: boolean;
  }> {
    return {
      pushToken: await this.options.platform.pushGateway.getToken(),
      analyticsOptOut: this.options.getAnalyticsOptOut(),
    };
  }

  private async registerDevice(): Promise<void> {
    const settings = await this.readDeviceSettings();
    const body = { id: this.deviceId, platform: this.options.platform.osName, ...settings };
    unwrapResult(await this.http.POST('/devices', { body }));
    this.isRegistered = true;
  }

  private async fetchResponse(request: Request, timeoutMs: number): Promise<Response> {
    try {
      const response = await sendRequest(this.options.platform.network, request, timeoutMs);
      this.options.onReachabilityChange?.(true);
      return response;
    } catch (error) {
      this.options.onReachabilityChange?.(false);
      throw error;
    }
  }
}
