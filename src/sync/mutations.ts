import type {
  CartridgeInput,
  CartridgePatch,
  LevelEventInput,
  OrderLineInput,
  PartMinimumInput,
  PrinterImport,
  PrinterPatch,
  PrinterReadInput,
  ReplacementInput,
  ReplacementPatch,
  StockMovementInput,
} from '../services/api/types';

/** One edit. `body` is the request body, and `recordId` is the id in the request path. */
export type Edit =
  | {type: 'importPrinters'; body: PrinterImport}
  | {type: 'updatePrinter'; recordId: string; body: PrinterPatch}
  | {type: 'deletePrinter'; recordId: string}
  | {type: 'addPrinterReads'; body: PrinterReadInput[]}
  | {type: 'createCartridge'; recordId: string; body: CartridgeInput}
  | {type: 'updateCartridge'; recordId: string; body: CartridgePatch}
  | {type: 'deleteCartridge'; recordId: string}
  | {type: 'addLevelEvent'; body: LevelEventInput}
  | {type: 'createReplacement'; recordId: string; body: ReplacementInput}
  | {type: 'updateReplacement'; recordId: string; body: ReplacementPatch}
  | {type: 'deleteReplacement'; recordId: string}
  | {type: 'addStockMovements'; body: StockMovementInput[]}
  | {type: 'addOrderLines'; body: OrderLineInput[]}
  | {type: 'deleteOrderLine'; recordId: string}
  | {type: 'setPartMinimum'; recordId: string; body: PartMinimumInput};

/** A queued edit. `id` is its idempotency key. */
export type Mutation = Edit & {id: string; userId: string};

/** The API's limit on the items of one array. */
export const MAX_ARRAY_LENGTH = 2000;
