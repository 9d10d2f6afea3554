import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const GENERATED_DIRECTORY_PATTERN = /(^|\/)(build|Pods|DerivedData|\.cxx|\.gradle)\//;

export function resolvePath(...segments: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** Returns the paths under `directory` that match `pattern`, without build output. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => pattern.test(filePath) && !GENERATED_DIRECTORY_PATTERN.test(filePath))
    .map((filePath) => path.join(directory, filePath));
}

/** Runs `command` in the project's root and returns its stdout; throws on a non-zero exit code. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, { cwd: ROOT_DIRECTORY, encoding: 'utf8', stdio: 'pipe' });
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(resolvePath('node_modules/.bin/react-native'), args);
}
