import type {Page} from '@playwright/test';
import {getButton} from './coreActions';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name}).click();
}

/** Opens the Paywall from the plan's row in Settings. */
export async function openPaywall(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await getButton(page, /^(Free plan|Tonerly Pro),/).click();
}
