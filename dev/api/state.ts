import type {
  Alert,
  Analysis,
  EventName,
  Notification,
  PricePoint,
  Product,
} from '../../src/api/types';
import type { components } from '../../src/api/schema';
import type { CannedReport } from './buildCannedReport';

export type Device = components['schemas']['Device'];

/** A canned report with the product's current price and price history. */
export interface ProductRecord {
  report: CannedReport;
  product: Product;
  prices: PricePoint[];
}

export interface Check {
  id: string;
  requestedProductId: string;
  marketplace: Analysis['marketplace'];
  createdAt: string;
  /** The product that the store serves, or the reason why it serves none. */
  outcome: ProductRecord | NonNullable<Analysis['error']>;
  /** Each poll reports and removes the first stage. The check is complete when none is left. */
  remainingStages: NonNullable<Analysis['stage']>[];
}

export interface AlertRecord extends Pick<
  Alert,
  'id' | 'targetPrice' | 'createdAt' | 'triggeredAt' | 'triggeredPrice'
> {
  deviceId: string;
  record: ProductRecord;
  /** The notifications that the device has not acknowledged. */
  notifications: Notification[];
}

/** The client's end of a socket. */
export interface SocketListener {
  onMessage(frame: string): void;
  onClose(code: number): void;
}

export interface FakeState {
  products: ProductRecord[];
  devices: Map<string, Device>;
  /** Oldest first. */
  checks: Check[];
  /** Newest first. */
  alerts: AlertRecord[];
  events: { deviceId: string; name: EventName }[];
  /** Maps each authenticated socket to its device ID. */
  sockets: Map<SocketListener, string>;
}

export function createState(reports: CannedReport[]): FakeState {
  return {
    products: reports.map((report) => ({
      report,
      product: report.analysis.product,
      prices: report.prices,
    })),
    devices: new Map(),
    checks: [],
    alerts: [],
    events: [],
    sockets: new Map(),
  };
}

export function findProduct(
  state: FakeState,
  productId: string,
  marketplace: string,
): ProductRecord | undefined {
  return state.products.find(
    ({ product }) => product.id === productId && product.marketplace === marketplace,
  );
}

export function findLatestReadyCheck(state: FakeState, record?: ProductRecord): Check | undefined {
  return state.checks.findLast(
    (check) => check.outcome === record && check.remainingStages.length === 0,
  );
}
