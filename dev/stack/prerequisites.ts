import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { type Address, formatAddress } from './settings';
import { SetupError } from './SetupError';

/** `variableName` is the setting that changes the port, if there is one. */
export async function assertPortIsFree(address: Address, variableName?: string): Promise<void> {
  const server = createServer().listen(address);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const alternative = variableName ? `, or change ${variableName}` : '';
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${address.port} is in use; stop the program that listens on it${alternative}.`
        : `Cannot listen on ${formatAddress(address)} (${code}); check the address${alternative}.`,
    );
  }
  await once(server.close(), 'close');
}

export function assertRustIsInstalled(): void {
  if (!which.sync('cargo', { nothrow: true })) {
    throw new SetupError(
      'cargo is not on PATH; install Rust from https://rustup.rs, or use "npm run dev:app", which needs no Rust.',
    );
  }
  if (process.platform !== 'win32' && !which.sync('cc', { nothrow: true })) {
    throw new SetupError(
      "cc is not on PATH; install a C compiler (build-essential on Debian, Xcode's command line tools on macOS).",
    );
  }
}
