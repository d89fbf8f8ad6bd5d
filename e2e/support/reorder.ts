import type {Locator, Page} from '@playwright/test';
import type {Account} from '../../dev/api/accounts';
import {unwrapResponse} from '../../dev/api/apiClient';
import {seedPrinters} from '../../dev/api/seeding';
import {getPartMinimumId} from '../../src/features/stock/partKey';
import type {ImportedPrinter} from '../../src/services/api/types';
import {getButton, getRow} from './coreActions';

const SPELLINGS = ['W2030A', 'w2030a', 'W2030-A', 'W 2030 A', 'W2030A', 'W2030–A'];

/** "Room 1" to "Room 6", each with one low W2030A at 80.00, spelled in several ways. */
export function seedSixPrinters(owner: Account): Promise<ImportedPrinter[]> {
  return seedPrinters(
    owner,
    SPELLINGS.map((part_number, index) => ({
      name: `Room ${index + 1}`,
      cartridges: [{part_number, color: 'black', level_pct: 10, unit_cost: '80.00'}],
    })),
  );
}

export async function seedMinimum(
  account: Account,
  partNumber: string,
  minimum: number,
): Promise<void> {
  await unwrapResponse(
    account.api.PUT('/part-minimums/{id}', {
      params: {path: {id: getPartMinimumId(partNumber)}},
      body: {part_number: partNumber, minimum, updated_at: new Date().toISOString()},
    }),
  );
}

export function pressButton(page: Page, name: string): Promise<void> {
  return getButton(page, name).last().click();
}

export function openReorder(page: Page): Promise<void> {
  return page.getByRole('tab', {name: /^Reorder/}).click();
}

export function showByPart(page: Page): Promise<void> {
  return page.getByRole('radio', {name: 'By part'}).click();
}

/** Opens a part's detail from the Spares screen or from the by-part view. */
export function openPart(page: Page, partNumber: string): Promise<void> {
  return getRow(page, partNumber).click();
}

/** The arithmetic of a part, whose accessible name ends with the quantity to buy. */
export function getPurchaseSum(page: Page): Locator {
  return page.getByRole('img', {name: /to buy$/});
}
