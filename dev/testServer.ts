import {runCommand} from './runCommand';
import {runCargo} from './server/cargo';
import {checkDatabaseServer} from './server/database';
import {settings} from './settings';

runCommand(async () => {
  await checkDatabaseServer(settings.testDatabaseUrl);
  process.env.TEST_DATABASE_URL = settings.testDatabaseUrl;
  runCargo(['test', '--locked', ...process.argv.slice(2)]);
});
