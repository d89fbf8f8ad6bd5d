import type {Files, PickedFile} from '../../src/platform/types';

export interface FakeFiles extends Files {
  /** The result of the picker. Null means that the user dismisses it. */
  pickedFile: PickedFile | null;
  sharedFiles: {fileName: string; text: string}[];
  sharedTexts: string[];
  /** Sets `pickedFile`. A string is encoded as UTF-8. */
  setPickedFile(name: string, content: string | Uint8Array): void;
}

export function createFakeFiles(): FakeFiles {
  const fake: FakeFiles = {
    pickedFile: null,
    sharedFiles: [],
    sharedTexts: [],
    setPickedFile(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      fake.pickedFile = {name, byteCount: bytes.length, readBytes: async () => bytes};
    },
    pickCsvFile: async () => fake.pickedFile,
    async shareCsvFile(fileName, text) {
      fake.sharedFiles.push({fileName, text});
    },
    async shareText(text) {
      fake.sharedTexts.push(text);
    },
  };
  return fake;
}
