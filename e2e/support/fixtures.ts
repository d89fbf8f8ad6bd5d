import {test as base, expect} from '@playwright/test';
import type {Preview} from '../../dev/preview/server/previewServer';
import {startDemoPrinters, type DemoPrinters} from '../../dev/printers/demoPrinters';
import {startBackend, type Backend} from './backend';
import {startHeadlessApp, type HeadlessApp, type HeadlessAppOptions} from './headlessApp';
import {launchPhone, type Phone, type PhoneOptions} from './phone';
import {startTestPreview} from './preview';

const STARTUP_TIMEOUT_MS = 300_000;

interface WorkerFixtures {
  workerBackend: Backend;
  demoPrinters: DemoPrinters;
  preview: Preview;
}

interface TestFixtures {
  /** Shared by a worker's tests, which stay apart by creating accounts of their own. */
  backend: Backend;
  openPhone(options?: PhoneOptions): Promise<Phone>;
  startApp(options?: HeadlessAppOptions): Promise<HeadlessApp>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  workerBackend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    {scope: 'worker', timeout: STARTUP_TIMEOUT_MS},
  ],

  demoPrinters: [
    async ({}, provide) => {
      const printers = await startDemoPrinters();
      await provide(printers);
      await printers.stop();
    },
    {scope: 'worker'},
  ],

  preview: [
    async ({workerBackend, demoPrinters}, provide) => {
      const preview = await startTestPreview(workerBackend, demoPrinters);
      await provide(preview);
      await preview.stop();
    },
    {scope: 'worker', timeout: STARTUP_TIMEOUT_MS},
  ],

  async backend({workerBackend}, provide, testInfo) {
    const {server} = workerBackend;
    // An earlier test may have stopped the server.
    await server.start();
    const outputOffset = server.getOutput().length;
    await provide(workerBackend);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', {body: server.getOutput().slice(outputOffset)});
    }
  },

  async openPhone({browser, backend, preview}, provide) {
    const phones: Phone[] = [];
    await provide(async options => {
      const phone = await launchPhone(browser, preview.url, backend, options);
      phones.push(phone);
      return phone;
    });
    const errors = phones.flatMap(phone => phone.errors);
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(errors, 'console errors').toEqual([]);
  },

  async startApp({backend}, provide) {
    const apps: HeadlessApp[] = [];
    await provide(async options => {
      const app = await startHeadlessApp(backend, options);
      apps.push(app);
      return app;
    });
    apps.forEach(app => app.stop());
  },
});

export {expect};
