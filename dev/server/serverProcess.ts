import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {SERVER_DIRECTORY} from '../paths';
import {LOOPBACK_HOST, probePort} from '../ports';
import {waitUntil} from '../waitUntil';

const STARTUP_TIMEOUT_MS = 120_000;

export interface ServerOptions {
  binaryPath: string;
  databaseUrl: string;
  smtpUrl: string;
  host?: string;
  publicUrl?: string;
  /** Defaults to an ephemeral port. */
  port?: number;
  args?: string[];
  env?: Record<string, string>;
  onOutput?(text: string): void;
  /** Called when the process exits after startup without a call to `stop`. */
  onCrash?(): void;
}

export interface ServerProcess {
  url: string;
  getPid(): number | undefined;
  /** Standard output and standard error of every run so far. */
  getOutput(): string;
  /** Starts a stopped server on the same port, and resolves when it is healthy. */
  start(): Promise<void>;
  /** The default, `SIGKILL`, simulates a crash. `SIGTERM` shuts the server down gracefully. */
  stop(signal?: NodeJS.Signals): Promise<void>;
  restart(): Promise<void>;
}

async function isHealthy(serverUrl: string): Promise<boolean> {
  try {
    return (await fetch(`${serverUrl}/health`, {signal: AbortSignal.timeout(5_000)})).ok;
  } catch {
    return false;
  }
}

export async function startServer(options: ServerOptions): Promise<ServerProcess> {
  const port = await probePort(options.port);
  const url = `http://${LOOPBACK_HOST}:${port}`;
  let child: ChildProcess | null = null;
  let output = '';
  let isStarted = false;

  function recordOutput(text: string): void {
    output += text;
    options.onOutput?.(text);
  }

  function killChild(): void {
    child?.kill('SIGKILL');
  }

  async function start(): Promise<void> {
    if (child) {
      return;
    }
    const spawned = spawn(options.binaryPath, options.args ?? [], {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        DATABASE_URL: options.databaseUrl,
        SMTP_URL: options.smtpUrl,
        HOST: options.host ?? LOOPBACK_HOST,
        PORT: String(port),
        PUBLIC_URL: options.publicUrl || url,
        ...options.env,
      },
    });
    await once(spawned, 'spawn');
    child = spawned;
    process.once('exit', killChild);
    spawned.stdout.setEncoding('utf8').on('data', recordOutput);
    spawned.stderr.setEncoding('utf8').on('data', recordOutput);
    spawned.once('close', () => {
      child = null;
      process.off('exit', killChild);
      if (isStarted && !spawned.killed) {
        options.onCrash?.();
      }
    });
    await waitUntil(`${url}/health`, checkStarted, STARTUP_TIMEOUT_MS);
    isStarted = true;
  }

  async function checkStarted(): Promise<boolean> {
    if (!child) {
      throw new Error(`The server exited during startup.\n${options.onOutput ? '' : output}`);
    }
    return isHealthy(url);
  }

  async function stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    if (child) {
      child.kill(signal);
      await once(child, 'close');
    }
  }

  await start();
  return {
    url,
    getPid: () => child?.pid,
    getOutput: () => output,
    start,
    stop,
    async restart() {
      await stop();
      await start();
    },
  };
}
