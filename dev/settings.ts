import {existsSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './paths';
import {LOOPBACK_HOST} from './ports';

const ENV_FILE = path.join(PROJECT_DIRECTORY, '.env');

// A variable that is already set takes precedence over the file.
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

const {env} = process;
const databaseUrl = env.DATABASE_URL || 'mysql://root@127.0.0.1:3306/tonerly_dev';
const smtpPort = Number(env.SMTP_PORT || 2525);

export const settings = {
  databaseUrl,
  /** Tests use its host and user, and create databases of their own. */
  testDatabaseUrl: env.TEST_DATABASE_URL || databaseUrl,
  serverHost: env.HOST || LOOPBACK_HOST,
  publicUrl: env.PUBLIC_URL,
  serverPort: Number(env.PORT || 8080),
  previewPort: Number(env.PREVIEW_PORT || 5173),
  metroPort: Number(env.METRO_PORT || 8081),
  smtpPort,
  /** Used only by `npm run dev:server`, which starts no SMTP sink. */
  smtpUrl: env.SMTP_URL || `smtp://${LOOPBACK_HOST}:${smtpPort}`,
  serverBinary: env.TONERLY_SERVER_BINARY,
  /** A release build of `tonerly-dev-server`, which `npm run bench` otherwise builds. */
  benchmarkServerBinary: env.BENCHMARK_SERVER_BINARY,
  peerScript: path.resolve(
    PROJECT_DIRECTORY,
    env.PEER_SCRIPT || '../shared/tools/peer-baseline.mjs',
  ),
  chromiumPath: env.CHROMIUM_PATH,
};
