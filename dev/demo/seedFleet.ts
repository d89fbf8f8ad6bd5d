import {format} from 'date-fns/format';
import {subDays} from 'date-fns/subDays';
import type {ImportedCartridge, LevelEventInput, LevelSource} from '../../src/services/api/types';
import {createId} from '../../src/utils/ids';
import type {Account} from '../api/accounts';
import {unwrapResponse} from '../api/apiClient';
import {seedPrinter, seedReplacement} from '../api/seeding';
import type {DemoCartridge, DemoPrinter} from './demoFleet';

const HISTORY_DAYS = 365;
const READINGS_PER_CYCLE = 8;
const LEVEL_BEFORE_REPLACEMENT = 3;
/** Successive lifetimes differ from the average by these factors. */
const LIFETIME_FACTORS = [1.1, 0.85, 1.05, 0.95, 1.15, 0.9];

/** The life of one cartridge, from its replacement to its last reading. */
interface Cycle {
  startDaysAgo: number;
  endDaysAgo: number;
  endLevelPct: number;
}

/** Oldest first. The last cycle ends at the cartridge's current level. */
function getCycles({levelPct, lifetimeDays}: DemoCartridge, endDaysAgo: number): Cycle[] {
  let startDaysAgo = endDaysAgo + Math.round(((100 - levelPct) / 100) * lifetimeDays);
  const cycles = [{startDaysAgo, endDaysAgo, endLevelPct: levelPct}];
  while (startDaysAgo < HISTORY_DAYS) {
    const previousEndDaysAgo = startDaysAgo + 1;
    const factor = LIFETIME_FACTORS[cycles.length % LIFETIME_FACTORS.length];
    startDaysAgo += Math.round(lifetimeDays * factor);
    cycles.unshift({
      startDaysAgo,
      endDaysAgo: previousEndDaysAgo,
      endLevelPct: LEVEL_BEFORE_REPLACEMENT,
    });
  }
  return cycles;
}

function getReadings(cycle: Cycle, cartridgeId: string, source: LevelSource): LevelEventInput[] {
  const dayCount = cycle.startDaysAgo - cycle.endDaysAgo;
  const readingCount = Math.min(READINGS_PER_CYCLE, dayCount);
  return Array.from({length: readingCount}, (_, index) => {
    const progress = (index + 1) / readingCount;
    return {
      id: createId(),
      cartridge_id: cartridgeId,
      level_pct: Math.round(100 - progress * (100 - cycle.endLevelPct)),
      source,
      at: subDays(new Date(), Math.round(cycle.startDaysAgo - progress * dayCount)).toISOString(),
    };
  });
}

async function seedHistory(
  account: Account,
  cartridgeId: string,
  cartridge: DemoCartridge,
  source: LevelSource,
): Promise<void> {
  for (const cycle of getCycles(cartridge, source === 'auto' ? 0 : 1)) {
    const replacedAt = subDays(new Date(), cycle.startDaysAgo);
    await seedReplacement(account, cartridgeId, {
      replaced_on: format(replacedAt, 'yyyy-MM-dd'),
      cost: cartridge.unitCost,
      updated_at: replacedAt.toISOString(),
    });
    const body = getReadings(cycle, cartridgeId, source);
    await unwrapResponse(account.api.POST('/level-events', {body}));
  }
}

function toCartridgeSeed({color, partNumber, unitCost}: DemoCartridge): Partial<ImportedCartridge> {
  return {
    name: color[0].toUpperCase() + color.slice(1),
    part_number: partNumber,
    color,
    supply_type: 'toner',
    unit_cost: unitCost,
  };
}

async function seedSuccessfulRead(account: Account, printerId: string): Promise<void> {
  const body = [{printer_id: printerId, at: new Date().toISOString(), levels: []}];
  await unwrapResponse(account.api.POST('/printer-reads', {body}));
}

/** Creates the printers with a year of readings and replacements that ends today. */
export async function seedFleet(account: Account, fleet: DemoPrinter[]): Promise<void> {
  const createdAt = subDays(new Date(), 2 * HISTORY_DAYS);
  for (const {cartridges, ...fields} of fleet) {
    const seed = {...fields, cartridges: cartridges.map(toCartridgeSeed)};
    const printer = await seedPrinter(account, seed, createdAt);
    const source = printer.auto_read ? 'auto' : 'manual';
    for (const [index, cartridge] of cartridges.entries()) {
      await seedHistory(account, printer.cartridges[index].id, cartridge, source);
    }
    if (printer.auto_read) {
      await seedSuccessfulRead(account, printer.id);
    }
  }
}
