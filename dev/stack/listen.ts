import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';
import type { Hono } from 'hono';
import { WebSocketServer } from 'ws';

import { getLocalUrl, LOOPBACK_HOST } from './settings';

/** Serves `app` until this process exits, and returns its URL. Port 0 selects a free port. */
export async function listenOnLoopback(app: Hono, port: number): Promise<string> {
  const server = serve({
    fetch: app.fetch,
    hostname: LOOPBACK_HOST,
    port,
    websocket: { server: new WebSocketServer({ noServer: true }) },
  });
  await once(server, 'listening');
  return getLocalUrl({ host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port });
}
