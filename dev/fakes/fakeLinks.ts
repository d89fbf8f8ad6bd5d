import type {Links} from '../../src/platform/types';

export interface FakeLinks extends Links {
  openedUrls: string[];
  openAppSettingsCount: number;
}

export function createFakeLinks(): FakeLinks {
  const fake: FakeLinks = {
    openedUrls: [],
    openAppSettingsCount: 0,
    async openUrl(url) {
      fake.openedUrls.push(url);
    },
    async openAppSettings() {
      fake.openAppSettingsCount += 1;
    },
  };
  return fake;
}
