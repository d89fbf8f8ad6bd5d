import type {WriteRequest} from '../services/api/createApi';
import {MAX_ARRAY_LENGTH, type Mutation} from './mutations';

const ROUTES: Record<Mutation['type'], [WriteRequest['method'], string]> = {
  importPrinters: ['POST', '/printer-imports'],
  updatePrinter: ['PATCH', '/printers'],
  deletePrinter: ['DELETE', '/printers'],
  addPrinterReads: ['POST', '/printer-reads'],
  createCartridge: ['PUT', '/cartridges'],
  updateCartridge: ['PATCH', '/cartridges'],
  deleteCartridge: ['DELETE', '/cartridges'],
  addLevelEvent: ['POST', '/level-events'],
  createReplacement: ['PUT', '/replacements'],
  updateReplacement: ['PATCH', '/replacements'],
  deleteReplacement: ['DELETE', '/replacements'],
  addStockMovements: ['POST', '/stock-movements'],
  addOrderLines: ['POST', '/order-lines'],
  deleteOrderLine: ['DELETE', '/order-lines'],
  setPartMinimum: ['PUT', '/part-minimums'],
};

/** The mutations of one request: a single one, or consecutive level events. */
export type Batch = Mutation[];

export function getFirstBatch(mutations: Mutation[]): Batch {
  const otherTypeIndex = mutations.findIndex(({type}) => type !== 'addLevelEvent');
  const levelEventCount = otherTypeIndex === -1 ? mutations.length : otherTypeIndex;
  return mutations.slice(0, Math.max(1, Math.min(levelEventCount, MAX_ARRAY_LENGTH)));
}

export function buildRequest(batch: Batch): WriteRequest {
  const [mutation] = batch;
  if (!mutation) {
    throw new Error('buildRequest requires a batch of at least one mutation');
  }
  const [method, path] = ROUTES[mutation.type];
  const bodies = batch.map(item => ('body' in item ? item.body : undefined));
  if (mutation.type === 'addLevelEvent') {
    // A retry may batch differently, so each event is idempotent by its own id instead of a key.
    return {method, url: path, data: bodies};
  }
  const url = 'recordId' in mutation ? `${path}/${mutation.recordId}` : path;
  return {method, url, data: bodies[0], idempotencyKey: mutation.id};
}
