import {loadDemoData} from './demo/loadDemoData';
import {TEST_LOGINS} from './demo/testLogins';
import type {MailMessage} from './mail/mailMessage';
import {startSmtpSink} from './mail/smtpSink';
import {checkPortIsFree} from './ports';
import {startLivePreview} from './preview/server/previewServer';
import {startDemoPrinters} from './printers/demoPrinters';
import {runCommand} from './runCommand';
import {startDevServer} from './server/devServer';
import {settings} from './settings';
import {startMetro} from './startMetro';

function printMessage({recipients, subject, signInCode}: MailMessage): void {
  const recipient = recipients.join(', ');
  console.log(
    signInCode
      ? `Sign-in code for ${recipient}: ${signInCode}`
      : `E-mail to ${recipient}: ${subject}`,
  );
}

function printTable(title: string, rows: string[][]): void {
  console.log(`\n${title}`);
  rows.forEach(([name, value]) => console.log(`  ${name.padEnd(20)} ${value}`));
}

runCommand(async () => {
  await checkPortIsFree(settings.previewPort, 'PREVIEW_PORT');
  await checkPortIsFree(settings.metroPort, 'METRO_PORT');
  await checkPortIsFree(settings.smtpPort, 'SMTP_PORT');

  const inbox = await startSmtpSink(settings.smtpPort);
  const server = await startDevServer(inbox.url);
  const printers = await startDemoPrinters();
  const [metroUrl] = await Promise.all([
    startMetro(settings.metroPort),
    loadDemoData({serverUrl: server.url, inbox}),
  ]);
  // The codes that loading the demo data requested are used up.
  inbox.messages.length = 0;
  inbox.subscribe(printMessage);
  const preview = await startLivePreview({
    apiUrl: server.url,
    port: settings.previewPort,
    messages: inbox.messages,
    printers,
  });

  printTable('Tonerly is running. Ctrl-C stops everything.', [
    ['Browser preview', preview.url],
    ['API', server.url],
    ['Metro', metroUrl],
    ['SMTP sink', inbox.url],
  ]);
  printTable(
    'Test logins (any other address gets a new workspace). Each code is printed here.',
    Object.values(TEST_LOGINS).map(({email, description}) => [email, description]),
  );
  printTable(
    'Simulated printers',
    printers.discoveredPrinters.map(({address, name}) => [address, name]),
  );
});
