import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { upgradeWebSocket } from '@hono/node-server';

import { createFakeApi } from '../api/createFakeApi';
import type { FakeSocket } from '../api/sockets';
import { createImageRoutes } from '../catalog/images';
import { formatPriceFile, formatReviewFile } from '../catalog/importFiles';
import { DEMO_PRODUCTS } from '../catalog/products';
import type { DemoLink } from '../catalog/types';
import { createFakeStorefront } from '../storefront/createFakeStorefront';
import { createControlApp } from './control';
import { assertDatabaseIsReachable, type DisposableDatabase, recreateDatabase } from './database';
import { listenOnLoopback } from './listen';
import { assertRustIsInstalled } from './prerequisites';
import { buildServer, createServerCommand, type ServerSetup, startServer } from './rustServer';
import { PROJECT_ROOT, type Settings } from './settings';
import type { Supervisor } from './Supervisor';

export interface Backend {
  apiUrl: string;
  controlUrl?: string;
  links: DemoLink[];
}

interface DemoOptions {
  databaseName: DisposableDatabase;
  /** The port of the stand-in store and the control routes. 0 selects a free port. */
  storefrontPort: number;
  serverEnv?: NodeJS.Dict<string>;
}

/** Starts the Rust server on a new database with the demo catalog and the stand-in store. */
export async function startDemoBackend(
  supervisor: Supervisor,
  settings: Settings,
  { databaseName, storefrontPort, serverEnv }: DemoOptions,
): Promise<Backend> {
  assertRustIsInstalled();
  const databaseUrl = await recreateDatabase(settings.databaseUrl, databaseName);
  const executable = await buildServer(supervisor);
  const workingDirectory = path.join(PROJECT_ROOT, 'output', databaseName);
  await rm(workingDirectory, { recursive: true, force: true });
  await mkdir(workingDirectory, { recursive: true });

  const storefront = createFakeStorefront(settings.pagesDirectory);
  const app = createControlApp({
    listLinks: storefront.listLinks,
    async postPrice(productId, price) {
      const isKnown = storefront.setPrice(productId, price);
      if (isKnown) {
        await supervisor.runCommand(createServerCommand(setup, ['check-prices']));
      }
      return isKnown;
    },
  });
  app.all('*', (context) => storefront.fetch(context.req.raw));
  const controlUrl = await listenOnLoopback(app, storefrontPort);

  const setup: ServerSetup = {
    executable,
    env: {
      DATABASE_URL: databaseUrl,
      STOREFRONT_GATEWAY_URL: controlUrl,
      STOREFRONT_REQUESTS_PER_SECOND: '100',
      IMAGE_CACHE_DIRECTORY: path.join(workingDirectory, 'images'),
      // The demo contacts no other host, so it sends no operator mail.
      SMTP_URL: undefined,
      MAIL_FROM: undefined,
      MAIL_TO: undefined,
      ...serverEnv,
    },
  };
  await importCatalog(supervisor, setup, workingDirectory);
  const apiUrl = await startServer(supervisor, setup, settings.apiAddress);
  return { apiUrl, controlUrl, links: storefront.listLinks() };
}

async function importCatalog(
  supervisor: Supervisor,
  setup: ServerSetup,
  directory: string,
): Promise<void> {
  const importFile = async (fileName: string, content: string, args: string[]): Promise<void> => {
    if (content !== '') {
      const file = path.join(directory, fileName);
      await writeFile(file, content);
      await supervisor.runCommand(createServerCommand(setup, [...args, file]));
    }
  };
  for (const product of DEMO_PRODUCTS) {
    const { productId } = product;
    const marketplace = `--marketplace=${product.marketplace}`;
    const reviewArgs = ['import-reviews', marketplace];
    const priceArgs = ['import-prices', marketplace, `--product-id=${productId}`];
    await importFile(`${productId}.jsonl`, formatReviewFile(product), reviewArgs);
    await importFile(`${productId}.csv`, formatPriceFile(product), priceArgs);
  }
}

/** Starts the Rust server with the developer's own settings and database. */
export async function startLiveBackend(
  supervisor: Supervisor,
  settings: Settings,
): Promise<Backend> {
  assertRustIsInstalled();
  await assertDatabaseIsReachable(settings.databaseUrl);
  const setup = { executable: await buildServer(supervisor), env: {} };
  return { apiUrl: await startServer(supervisor, setup, settings.apiAddress), links: [] };
}

/** Serves the stand-in API, with its images and the control routes, on `port`. */
export async function startFakeBackend(port: number): Promise<Backend> {
  const api = createFakeApi();
  const app = createControlApp(api);
  app.route('/images', createImageRoutes());
  app.get(
    '/ws',
    upgradeWebSocket(() => {
      let socket: FakeSocket;
      return {
        onOpen(_event, client) {
          socket = api.connectSocket({
            onMessage: (frame) => client.send(frame),
            onClose: (code) => client.close(code),
          });
        },
        onMessage: (event) => socket.send(String(event.data)),
        onClose: () => socket.close(),
      };
    }),
  );
  app.all('*', (context) => api.fetch(context.req.raw));
  const apiUrl = await listenOnLoopback(app, port);
  return { apiUrl, controlUrl: apiUrl, links: api.listLinks() };
}
