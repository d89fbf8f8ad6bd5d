import {runCommand} from './runCommand';
import {startDevServer} from './server/devServer';
import {settings} from './settings';

runCommand(async () => {
  const server = await startDevServer(settings.smtpUrl);
  console.log(`The development server is ready at ${server.url}`);
});
