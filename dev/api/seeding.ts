import {format} from 'date-fns/format';
import {subMinutes} from 'date-fns/subMinutes';
import type {
  ImportedCartridge,
  ImportedPrinter,
  LevelEventInput,
  ReplacementInput,
} from '../../src/services/api/types';
import {createId} from '../../src/utils/ids';
import type {Account} from './accounts';
import {unwrapResponse} from './apiClient';

export type PrinterSeed = Partial<Omit<ImportedPrinter, 'cartridges'>> & {
  cartridges?: Partial<ImportedCartridge>[];
};

function buildPrinter({cartridges = [{}], ...fields}: PrinterSeed): ImportedPrinter {
  return {
    id: createId(),
    name: 'Front desk',
    ...fields,
    cartridges: cartridges.map(cartridge => ({
      id: createId(),
      name: 'Black',
      part_number: 'W2030A',
      ...cartridge,
    })),
  };
}

/** Creates the printers in one request. By default each has one full cartridge, Black W2030A. */
export async function seedPrinters(
  account: Account,
  seeds: PrinterSeed[],
  createdAt = subMinutes(new Date(), 1),
): Promise<ImportedPrinter[]> {
  const printers = seeds.map(buildPrinter);
  const body = {printers, updated_at: createdAt.toISOString()};
  await unwrapResponse(account.api.POST('/printer-imports', {body}));
  return printers;
}

export async function seedPrinter(
  account: Account,
  seed: PrinterSeed = {},
  createdAt?: Date,
): Promise<ImportedPrinter> {
  const [printer] = await seedPrinters(account, [seed], createdAt);
  return printer;
}

export async function seedLevel(
  account: Account,
  cartridgeId: string,
  levelPct: number,
  fields: Partial<LevelEventInput> = {},
): Promise<void> {
  const event: LevelEventInput = {
    id: createId(),
    cartridge_id: cartridgeId,
    level_pct: levelPct,
    source: 'manual',
    at: new Date().toISOString(),
    ...fields,
  };
  await unwrapResponse(account.api.POST('/level-events', {body: [event]}));
}

/** Logs a replacement, by default for today, and returns its id. */
export async function seedReplacement(
  account: Account,
  cartridgeId: string,
  fields: Partial<ReplacementInput> = {},
): Promise<string> {
  const id = createId();
  const body: ReplacementInput = {
    cartridge_id: cartridgeId,
    replaced_on: format(new Date(), 'yyyy-MM-dd'),
    updated_at: new Date().toISOString(),
    ...fields,
  };
  await unwrapResponse(account.api.PUT('/replacements/{id}', {params: {path: {id}}, body}));
  return id;
}

export async function seedOrderedMark(
  account: Account,
  cartridgeId: string,
  orderedAt = new Date(),
): Promise<void> {
  await unwrapResponse(
    account.api.PATCH('/cartridges/{id}', {
      params: {path: {id: cartridgeId}},
      body: {ordered: true, updated_at: orderedAt.toISOString()},
    }),
  );
}

export async function seedSpares(
  account: Account,
  partNumber: string,
  quantity: number,
  at = new Date(),
): Promise<void> {
  const movement = {id: createId(), part_number: partNumber, quantity, at: at.toISOString()};
  await unwrapResponse(
    account.api.POST('/stock-movements', {body: [{...movement, reason: 'received'}]}),
  );
}

export async function seedOrderLine(
  account: Account,
  partNumber: string,
  quantity: number,
  at = new Date(),
): Promise<void> {
  const line = {id: createId(), part_number: partNumber, quantity, at: at.toISOString()};
  await unwrapResponse(account.api.POST('/order-lines', {body: [line]}));
}
