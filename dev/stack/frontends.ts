import path from 'node:path';

import type { Backend } from './backends';
import { type Address, getLocalUrl, LOOPBACK_HOST, PROJECT_ROOT } from './settings';
import type { Supervisor } from './Supervisor';

/** Starts the browser preview and returns its URL. */
export async function startPreview(
  supervisor: Supervisor,
  backend: Backend,
  port: number,
): Promise<string> {
  const url = getLocalUrl({ host: LOOPBACK_HOST, port });
  const viteScript = path.join(PROJECT_ROOT, 'node_modules/vite/bin/vite.js');
  await supervisor.startService(
    {
      name: 'The preview',
      file: process.execPath,
      args: [viteScript, '--config=dev/preview/vite.config.mts', '--logLevel=warn'],
      env: { PREVIEW_PORT: String(port), API_URL: backend.apiUrl, CONTROL_URL: backend.controlUrl },
    },
    url,
  );
  return url;
}

/** Starts Metro and returns its URL. */
export async function startMetro(supervisor: Supervisor, address: Address): Promise<string> {
  const url = getLocalUrl(address);
  await supervisor.startService(
    {
      name: 'Metro',
      file: process.execPath,
      args: ['--import=tsx', path.join(__dirname, 'metro.ts'), address.host, String(address.port)],
    },
    `${url}/status`,
  );
  return url;
}
