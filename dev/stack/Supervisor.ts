import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { PROJECT_ROOT } from './settings';
import { SetupError } from './SetupError';

const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 5000;

export interface Command {
  /** Names the command in messages. */
  name: string;
  file: string;
  args: string[];
  cwd?: string;
  /** Overrides of `process.env`. An undefined value unsets the variable. */
  env?: NodeJS.Dict<string>;
}

/** Owns the child processes, so that they all stop together. */
export class Supervisor {
  private readonly children = new Set<ChildProcess>();
  private isStopping = false;

  constructor(private readonly onServiceExit: (error: SetupError) => void) {}

  /** Runs `command` to its end and returns its stdout. Its stderr is shown live or on failure. */
  async runCommand(command: Command, { showProgress = false } = {}): Promise<string> {
    const child = this.spawnChild(command, ['ignore', 'pipe', showProgress ? 'inherit' : 'pipe']);
    const [[exitCode], stdout, stderr] = await Promise.all([
      once(child, 'close'),
      child.stdout ? text(child.stdout) : '',
      child.stderr ? text(child.stderr) : '',
    ]);
    if (exitCode !== 0) {
      throw new SetupError(`${stderr}${command.name} failed; see its output above.`);
    }
    return stdout;
  }

  /** Starts a long-running `command` and waits until `readyUrl` answers. */
  async startService(command: Command, readyUrl: string): Promise<void> {
    const child = this.spawnChild(command, ['ignore', 'inherit', 'inherit']);
    child.on('exit', (code, signal) => {
      const status = signal ?? `code ${code}`;
      this.onServiceExit(new SetupError(`${command.name} exited (${status}); see above.`));
    });
    const deadline = AbortSignal.timeout(START_TIMEOUT_MS);
    while (!(await fetch(readyUrl, { signal: deadline }).catch(() => undefined))?.ok) {
      if (deadline.aborted) {
        throw new SetupError(`${command.name} did not answer at ${readyUrl}; see above.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async stopAll(): Promise<void> {
    this.isStopping = true;
    await Promise.all([...this.children].map(stopChild));
  }

  private spawnChild(command: Command, stdio: StdioOptions): ChildProcess {
    if (this.isStopping) {
      throw new SetupError(`${command.name} was not started, because the launcher is stopping.`);
    }
    const child = spawn(command.file, command.args, {
      cwd: command.cwd ?? PROJECT_ROOT,
      env: { ...process.env, ...command.env },
      stdio,
    });
    child.on('spawn', () => this.children.add(child));
    child.on('exit', () => this.children.delete(child));
    return child;
  }
}

async function stopChild(child: ChildProcess): Promise<void> {
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}
