import {checkPortIsFree} from '../ports';
import {exitWithError} from '../runCommand';
import {settings} from '../settings';
import {resolveDevServerBinary} from './cargo';
import {checkDatabaseServer} from './database';
import {startServer, type ServerProcess} from './serverProcess';

/** Checks the database and the port first, since a first build takes minutes. */
export async function startDevServer(smtpUrl: string): Promise<ServerProcess> {
  await checkDatabaseServer(settings.databaseUrl);
  await checkPortIsFree(settings.serverPort, 'PORT');
  return startServer({
    binaryPath: resolveDevServerBinary(),
    databaseUrl: settings.databaseUrl,
    smtpUrl,
    host: settings.serverHost,
    port: settings.serverPort,
    publicUrl: settings.publicUrl,
    onOutput: text => process.stdout.write(text),
    onCrash: () => exitWithError('The server exited.'),
  });
}
