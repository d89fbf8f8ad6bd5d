import type {Cartridge, StockMovement, SyncResponse} from '../../src/services/api/types';
import {createId} from '../../src/utils/ids';
import {buildPrinter, OWNER_USER_ID} from './builders';
import {renderApp, type RenderOptions} from './renderApp';
import type {TestApp} from './startTestApp';

export const testPrinter = buildPrinter({name: 'Front desk'});

export function buildReceivedSpares(
  {part_number, created_at}: Cartridge,
  quantity: number,
): StockMovement {
  return {
    id: createId(),
    part_number,
    reason: 'received',
    quantity,
    order_line_id: null,
    closed_quantity: 0,
    user_id: OWNER_USER_ID,
    at: created_at,
  };
}

/** Opens `route` in a workspace that has `testPrinter` and `records`. */
export function renderPrinterRoute(
  route: RenderOptions['route'],
  records: Partial<SyncResponse> = {},
): Promise<TestApp> {
  return renderApp({route, records: {printers: [testPrinter], ...records}});
}
