import type {Page} from '@playwright/test';
import type {Phone} from './phone';

export async function openImportExport(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /^Import and export/}).click();
}

export async function openImport(page: Page): Promise<void> {
  await openImportExport(page);
  await page.getByRole('button', {name: /^Import printers/}).click();
}

export async function chooseFile(phone: Phone, fileName: string, content: string): Promise<void> {
  const button = phone.page.getByRole('button', {name: /^(Choose|Change) .*file$/});
  await phone.pickFile(fileName, content, () => button.click());
}
