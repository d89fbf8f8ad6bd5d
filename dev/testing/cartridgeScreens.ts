import type {SyncResponse} from '../../src/services/api/types';
import {buildPrinter} from './builders';
import {renderApp, type RenderOptions} from './renderApp';
import type {TestApp} from './startTestApp';

export const testPrinter = buildPrinter({name: 'Front desk'});

/** Opens `route` in a workspace that has `testPrinter` and `records`. */
export function renderPrinterRoute(
  route: RenderOptions['route'],
  records: Partial<SyncResponse> = {},
): Promise<TestApp> {
  return renderApp({route, records: {printers: [testPrinter], ...records}});
}
