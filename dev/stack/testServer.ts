// Runs the server's tests with the DATABASE_URL that the launchers use.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { assertDatabaseIsReachable } from './database';
import { loadEnvironment, parseSettings, PROJECT_ROOT } from './settings';

async function runServerTests(): Promise<void> {
  loadEnvironment();
  await assertDatabaseIsReachable(parseSettings(process.env).databaseUrl);
  const args = ['test', '--locked', '--workspace', ...process.argv.slice(2)];
  const { status, error } = spawnSync('cargo', args, {
    cwd: path.join(PROJECT_ROOT, 'server'),
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  process.exitCode = status ?? 1;
}

runServerTests().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
