import {existsSync} from 'node:fs';
import {rename} from 'node:fs/promises';
import path from 'node:path';
import {
  buildPreview,
  startBuiltPreview,
  type Preview,
} from '../../dev/preview/server/previewServer';
import type {DemoPrinters} from '../../dev/printers/demoPrinters';
import type {Backend} from './backend';

/** The first worker that needs the preview builds it, and later workers of the run reuse it. */
async function buildPreviewOnce(): Promise<string> {
  const sharedDirectory = path.join(process.env.TONERLY_RUN_DIRECTORY!, 'preview');
  if (!existsSync(sharedDirectory)) {
    const workerDirectory = `${sharedDirectory}-${process.pid}`;
    await buildPreview(workerDirectory);
    await rename(workerDirectory, sharedDirectory).catch(error => {
      if (!existsSync(sharedDirectory)) {
        throw error;
      }
    });
  }
  return sharedDirectory;
}

export async function startTestPreview(backend: Backend, printers: DemoPrinters): Promise<Preview> {
  return startBuiltPreview(await buildPreviewOnce(), {
    apiUrl: backend.serverUrl,
    messages: backend.inbox.messages,
    printers,
  });
}
