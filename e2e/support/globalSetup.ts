import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {resolveDevServerBinary} from '../../dev/server/cargo';
import {checkDatabaseServer} from '../../dev/server/database';
import {settings} from '../../dev/settings';

/** Runs before any test's timeout starts. The workers inherit the variables that it sets. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  await checkDatabaseServer(settings.testDatabaseUrl);
  process.env.TONERLY_SERVER_BINARY = resolveDevServerBinary();
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'tonerly-e2e-'));
  process.env.TONERLY_RUN_DIRECTORY = runDirectory;
  return () => rm(runDirectory, {recursive: true, force: true});
}
