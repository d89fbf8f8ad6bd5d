import {spawn} from 'node:child_process';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './paths';
import {LOOPBACK_HOST} from './ports';
import {exitWithError} from './runCommand';
import {waitUntil} from './waitUntil';

const CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native');
const STARTUP_TIMEOUT_MS = 180_000;

/** Starts Metro until this process exits, and resolves to its URL once it answers. */
export async function startMetro(port: number): Promise<string> {
  const metro = spawn(process.execPath, [CLI_PATH, 'start', `--port=${port}`, '--no-interactive'], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  metro.once('close', () => exitWithError('Metro exited.'));

  const url = `http://${LOOPBACK_HOST}:${port}`;
  await waitUntil(
    'Metro to start',
    () => fetch(`${url}/status`).catch(() => null),
    STARTUP_TIMEOUT_MS,
  );
  return url;
}
