import { existsSync, readFileSync, statSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { SetupError } from './SetupError';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';

export interface Address {
  host: string;
  port: number;
}

export interface Settings {
  databaseUrl: string;
  apiAddress: Address;
  previewPort: number;
  metroPort: number;
  pagesDirectory?: string;
}

export function formatAddress({ host, port }: Address): string {
  return `${isIP(host) === 6 ? `[${host}]` : host}:${port}`;
}

/** Returns the URL at which this machine reaches a listener on `address`. */
export function getLocalUrl({ host, port }: Address): string {
  const isWildcard = host === '0.0.0.0' || host === '::';
  return `http://${formatAddress({ host: isWildcard ? LOOPBACK_HOST : host, port })}`;
}

/** Adds the variables of `.env` that `process.env` lacks, and the example's DATABASE_URL last. */
export function loadEnvironment(): void {
  const envFile = path.join(PROJECT_ROOT, '.env');
  if (existsSync(envFile)) {
    process.loadEnvFile(envFile);
  }
  const example = parseEnv(readFileSync(`${envFile}.example`, 'utf8')) as NodeJS.Dict<string>;
  process.env.DATABASE_URL ||= example.DATABASE_URL;
}

export function parseSettings(environment: NodeJS.Dict<string>): Settings {
  const pagesDirectory = environment.STOREFRONT_PAGES_DIRECTORY;
  return {
    databaseUrl: parseDatabaseUrl(environment.DATABASE_URL ?? ''),
    apiAddress: parseListenAddress(environment.LISTEN_ADDRESS || `${LOOPBACK_HOST}:4000`),
    previewPort: parsePort('PREVIEW_PORT', environment.PREVIEW_PORT || '5173'),
    metroPort: parsePort('RCT_METRO_PORT', environment.RCT_METRO_PORT || '8081'),
    pagesDirectory: pagesDirectory ? resolvePagesDirectory(pagesDirectory) : undefined,
  };
}

function parseDatabaseUrl(text: string): string {
  if (!/^postgres(ql)?:\/\//.test(text) || !URL.canParse(text)) {
    throw new SetupError(
      'DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/NAME.',
    );
  }
  return text;
}

function parsePort(variableName: string, text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new SetupError(`The port in ${variableName} is "${text}"; use a number from 1 to 65535.`);
  }
  return port;
}

function parseListenAddress(text: string): Address {
  const [, host = '', port = ''] = /^\[?(.+?)\]?:(\d+)$/.exec(text) ?? [];
  if (!isIP(host)) {
    throw new SetupError(
      `LISTEN_ADDRESS is "${text}"; use an IP address and a port, such as 0.0.0.0:4000.`,
    );
  }
  return { host, port: parsePort('LISTEN_ADDRESS', port) };
}

function resolvePagesDirectory(text: string): string {
  const directory = path.resolve(PROJECT_ROOT, text);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new SetupError(
      `STOREFRONT_PAGES_DIRECTORY resolves to ${directory}, which is not a directory; correct or unset it.`,
    );
  }
  return directory;
}
