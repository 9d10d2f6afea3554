import { upgradeWebSocket } from '@hono/node-server';

import { createFakeApi } from '../api/createFakeApi';
import type { FakeSocket } from '../api/sockets';
import { createImageRoutes } from '../catalog/images';
import type { Backend } from './backends';
import { createControlApp } from './control';
import { listenOnLoopback } from './listen';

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
