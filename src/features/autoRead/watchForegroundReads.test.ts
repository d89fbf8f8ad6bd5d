import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {buildAutoReadPrinter} from '../../../dev/testing/readingBuilders';
import {createTestApp, startTestApp} from '../../../dev/testing/startTestApp';
import type {Printer} from '../../services/api/types';
import {MINUTE_MS} from '../../utils/dates';

function buildPrinterReadAgo(minutes: number, overrides: Partial<Printer> = {}) {
  const last_read_at = new Date(Date.now() - minutes * MINUTE_MS).toISOString();
  return buildAutoReadPrinter({last_read_at, ...overrides});
}

async function countReads(services: ReturnType<typeof createFakeServices>) {
  await new Promise(resolve => setTimeout(resolve, 20));
  return services.printerReader.targets.length;
}

async function startInBackground(printers: Printer[]) {
  const services = createFakeServices();
  services.lifecycle.setForeground(false);
  return startTestApp({services, records: {printers}});
}

async function countReadsOnForeground(printers: Printer[]) {
  const {services} = await startInBackground(printers);
  services.lifecycle.setForeground(true);
  return countReads(services);
}

test('reads on foreground when the last read is over 15 minutes old', async () => {
  expect(await countReadsOnForeground([buildPrinterReadAgo(16)])).toBe(1);
});

test('does not read on foreground when the last read is 14 minutes old', async () => {
  expect(await countReadsOnForeground([buildPrinterReadAgo(14)])).toBe(0);
});

test('a printer that keeps failing causes no read while the others are fresh', async () => {
  const failing = buildPrinterReadAgo(600, {last_read_error: 'timeout'});
  expect(await countReadsOnForeground([failing, buildPrinterReadAgo(1)])).toBe(0);
});

test('does not read when the app starts in the background', async () => {
  const {services} = await startInBackground([buildPrinterReadAgo(16)]);
  expect(await countReads(services)).toBe(0);
});

test('reads on a cold start in the foreground', async () => {
  const records = {printers: [buildPrinterReadAgo(16)]};
  const {runtime, services} = await startInBackground(records.printers);
  await runtime.sync.writeCache();
  runtime.stop();
  services.lifecycle.setForeground(true);
  await createTestApp({services, records}).runtime.start();
  expect(await countReads(services)).toBe(1);
});

test('reads when the phone joins Wi-Fi', async () => {
  const services = createFakeServices();
  services.network.setConnection('cellular');
  await startTestApp({services, records: {printers: [buildPrinterReadAgo(16)]}});
  expect(await countReads(services)).toBe(0);
  services.network.setConnection('wifi');
  expect(await countReads(services)).toBe(1);
});
