import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { DemoLink } from '../catalog/types';
import { createFakeStorefront } from '../storefront/createFakeStorefront';
import { createControlApp } from './control';
import { assertDatabaseIsReachable, type DisposableDatabase, recreateDatabase } from './database';
import { importCatalog } from './importCatalog';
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
