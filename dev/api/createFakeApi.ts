import { Hono } from 'hono';

import type { Alert } from '../../src/api/types';
import { SPECIAL_LINKS } from '../catalog/links';
import type { DemoLink } from '../catalog/types';
import { runAlertJob, serializeAlert } from './alerts';
import type { CannedReport } from './buildCannedReport';
import { BULK_REPORTS, LISTED_REPORTS } from './cannedReports';
import { startCheck } from './checks';
import { createProblemResponse, ProblemError } from './requests';
import { addAlertRoutes } from './routes/alerts';
import { addAnalysisRoutes } from './routes/analyses';
import { addDeviceRoutes } from './routes/devices';
import { addProductRoutes } from './routes/products';
import { connectSocket, type FakeSocket } from './sockets';
import { createState, type FakeState, type ProductRecord, type SocketListener } from './state';

export interface FakeApi {
  /** Ignores the request's origin. Each `GET /analyses/{id}` advances a pending check one stage. */
  fetch(request: Request): Promise<Response>;
  /** Opens `/ws` without a transport. */
  connectSocket(listener: SocketListener): FakeSocket;
  /** Changes the price and runs the alert job. Returns false for an unknown `productId`. */
  postPrice(productId: string, price: string | number): boolean;
  /** Adds a ready analysis, as if a shopper had just checked the product. */
  completeCheck(productId: string): void;
  /** The alerts of all devices, newest first. */
  listAlerts(): Alert[];
  listEvents(): FakeState['events'];
  listLinks(): DemoLink[];
}

interface FakeApiOptions {
  /** Further products. One with the ID of a canned product replaces it. */
  reports?: CannedReport[];
}

function createApp(state: FakeState): Hono {
  const app = new Hono();
  app.get('/health', (context) => context.json({ status: 'ok' }));
  addDeviceRoutes(app, state);
  addAnalysisRoutes(app, state);
  addProductRoutes(app, state);
  addAlertRoutes(app, state);
  app.notFound(() => createProblemResponse('notFound'));
  app.onError((error) => {
    if (error instanceof ProblemError) {
      return createProblemResponse(error.code, error.retryAfterSeconds);
    }
    console.error(error);
    return createProblemResponse('internal');
  });
  return app;
}

function buildLink({ product, report }: ProductRecord): DemoLink {
  const { id: productId, marketplace, title, url, currentPrice: price } = product;
  return { productId, marketplace, title, url, price, description: report.description };
}

/** Creates an in-memory API with its own state. It uses no timers, ports or native modules. */
export function createFakeApi({ reports = [] }: FakeApiOptions = {}): FakeApi {
  const state = createState([...reports, ...LISTED_REPORTS, ...BULK_REPORTS]);
  const app = createApp(state);
  const findRecord = (productId: string): ProductRecord | undefined =>
    state.products.find(({ product }) => product.id === productId);
  return {
    fetch: async (request) => app.fetch(request),
    connectSocket: (listener) => connectSocket(state, listener),
    postPrice(productId, price) {
      const record = findRecord(productId);
      if (record) {
        runAlertJob(state, record, Number(price));
      }
      return record !== undefined;
    },
    completeCheck(productId) {
      const marketplace = findRecord(productId)?.product.marketplace;
      if (!marketplace) {
        throw new Error(`productId ${productId} has no canned report.`);
      }
      startCheck(state, productId, marketplace).remainingStages = [];
    },
    listAlerts: () => state.alerts.map((alert) => serializeAlert(state, alert)),
    listEvents: () => [...state.events],
    listLinks: () => [
      ...state.products.filter(({ report }) => !BULK_REPORTS.includes(report)).map(buildLink),
      ...SPECIAL_LINKS,
    ],
  };
}
