import path from 'node:path';

import { type Address, formatAddress, getLocalUrl, PROJECT_ROOT } from './settings';
import { SetupError } from './SetupError';
import type { Command, Supervisor } from './Supervisor';

const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');

/** The built `fairstar` executable and the environment of its commands. */
export interface ServerSetup {
  executable: string;
  env: NodeJS.Dict<string>;
}

/** Builds the server and returns the executable's path, which depends on Cargo's settings. */
export async function buildServer(supervisor: Supervisor): Promise<string> {
  const output = await supervisor.runCommand(
    {
      name: 'cargo build',
      file: 'cargo',
      args: ['build', '--locked', '--bin=fairstar', '--message-format=json-render-diagnostics'],
      cwd: SERVER_DIRECTORY,
    },
    { showProgress: true },
  );
  const executable = output
    .trim()
    .split('\n')
    .map((line) => (JSON.parse(line) as { executable?: string | null }).executable)
    .findLast(Boolean);
  if (!executable) {
    throw new SetupError('cargo build reported no executable; run it in server/ to see why.');
  }
  return executable;
}

export function createServerCommand({ executable, env }: ServerSetup, args: string[]): Command {
  return {
    name: `fairstar ${args[0]}`,
    file: executable,
    args,
    cwd: SERVER_DIRECTORY,
    // Info logs would scroll the printed links out of view.
    env: { RUST_LOG: process.env.RUST_LOG ?? 'warn', ...env },
  };
}

/** Starts `fairstar serve` and returns its URL. */
export async function startServer(
  supervisor: Supervisor,
  setup: ServerSetup,
  address: Address,
): Promise<string> {
  const apiUrl = getLocalUrl(address);
  const args = ['serve', '--listen-address', formatAddress(address)];
  await supervisor.startService(createServerCommand(setup, args), `${apiUrl}/health`);
  return apiUrl;
}
