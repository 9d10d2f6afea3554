import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortIsFree } from './prerequisites';
import { Supervisor } from './Supervisor';

const HOST = '127.0.0.1';

function createNodeCommand(script) {
  return { name: 'The script', file: process.execPath, args: ['--eval', script] };
}

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('a failed command reports its error output', async () => {
  const command = createNodeCommand('console.error("bad row"); process.exit(1)');

  await expect(new Supervisor(jest.fn()).runCommand(command)).rejects.toThrow(
    'bad row\nThe script failed',
  );
});

test('a service holds its port until stopAll', async () => {
  const address = { host: HOST, port: await findFreePort() };
  const script = `http.createServer((_, response) => response.end()).listen(${JSON.stringify(address)})`;
  const supervisor = new Supervisor(jest.fn());
  await supervisor.startService(createNodeCommand(script), `http://${HOST}:${address.port}`);
  const busyPortError = await assertPortIsFree(address).catch((error) => error);

  await supervisor.stopAll();

  expect(busyPortError.message).toContain(`Port ${address.port} is in use`);
  await expect(assertPortIsFree(address)).resolves.toBeUndefined();
}, 30_000);
