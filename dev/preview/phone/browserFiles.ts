import type {PickedFile} from '../../../src/platform/types';
import {createFakeFiles, type FakeFiles} from '../../fakes/fakeFiles';

function chooseFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.csv,.tsv,.txt,text/csv';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function downloadCsv(fileName: string, text: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], {type: 'text/csv'}));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Picks with a file input and shares a file as a download. Shared content is also recorded. */
export function createBrowserFiles(): FakeFiles {
  const files = createFakeFiles();
  const recordCsvFile = files.shareCsvFile;
  files.pickCsvFile = async () => {
    const file = await chooseFile();
    return file && toPickedFile(file);
  };
  files.shareCsvFile = (fileName, text) => {
    downloadCsv(fileName, text);
    return recordCsvFile(fileName, text);
  };
  return files;
}
