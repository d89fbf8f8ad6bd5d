// The local effect of each mutation. A pull can deliver a mutation's effect while the mutation is
// still queued (after a lost response), so applying it to its own result must change nothing.
import type {
  Cartridge,
  CartridgePatch,
  PrinterImport,
  PrinterReadInput,
  ReplacementInput,
} from '../services/api/types';
import {applyLevel, applyOrdered, applyReplacement, applyThreshold} from './cartridgeRules';
import type {Mutation} from './mutations';
import {buildCartridgeRecord, buildPrinterRecord} from './recordFactories';
import {ViewDraft, type View} from './view';

function updateCartridge(
  draft: ViewDraft,
  id: string,
  at: string,
  getUpdated: (cartridge: Cartridge) => Cartridge,
): void {
  draft.update('cartridges', id, cartridge => ({
    ...getUpdated(cartridge),
    updated_at: at > cartridge.updated_at ? at : cartridge.updated_at,
  }));
}

function importPrinters(draft: ViewDraft, {printers, updated_at}: PrinterImport): void {
  for (const printer of printers) {
    draft.insert('printers', buildPrinterRecord(printer, updated_at));
    for (const cartridge of printer.cartridges) {
      draft.insert('cartridges', buildCartridgeRecord(cartridge, printer.id, updated_at));
    }
  }
}

function deleteCartridges(draft: ViewDraft, isDeleted: (cartridge: Cartridge) => boolean): void {
  const ids = new Set(
    Object.values(draft.view.cartridges)
      .filter(isDeleted)
      .map(({id}) => id),
  );
  ids.forEach(id => draft.remove('cartridges', id));
  for (const replacement of Object.values(draft.view.replacements)) {
    if (ids.has(replacement.cartridge_id)) {
      draft.remove('replacements', replacement.id);
    }
  }
}

function addPrinterRead(draft: ViewDraft, read: PrinterReadInput): void {
  const {at} = read;
  draft.update('printers', read.printer_id, printer =>
    read.error
      ? {...printer, last_read_error: read.error}
      : {
          ...printer,
          last_read_at: at,
          last_read_error: null,
          read_protocol: read.read_protocol ?? printer.read_protocol,
          device_id: read.device_id ?? printer.device_id,
        },
  );
  for (const {cartridge_id, level_pct = null} of read.levels) {
    updateCartridge(draft, cartridge_id, at, cartridge =>
      level_pct === null
        ? {...cartridge, level_unreported: true}
        : {...applyLevel(cartridge, {level_pct, source: 'auto', at}), level_unreported: false},
    );
  }
}

function patchCartridge(cartridge: Cartridge, patch: CartridgePatch, userId: string): Cartridge {
  const {threshold_pct, ordered, updated_at, ...plainFields} = patch;
  let patched = {...cartridge, ...plainFields};
  if (threshold_pct !== undefined) {
    patched = applyThreshold(patched, threshold_pct);
  }
  if (ordered !== undefined) {
    patched = applyOrdered(patched, ordered ? {at: updated_at, userId} : null);
  }
  return patched;
}

function createReplacement(
  draft: ViewDraft,
  id: string,
  input: ReplacementInput,
  userId: string,
): void {
  const cartridge = draft.view.cartridges[input.cartridge_id];
  if (!cartridge || id in draft.view.replacements) {
    return;
  }
  const {updated_at: at, resets_level = true, stock_use} = input;
  draft.insert('replacements', {
    id,
    cartridge_id: cartridge.id,
    part_number: cartridge.part_number,
    replaced_on: input.replaced_on,
    cost: input.cost ?? null,
    note: input.note ?? null,
    resets_level,
    user_id: userId,
    created_at: at,
    updated_at: at,
  });
  updateCartridge(draft, cartridge.id, at, current => applyReplacement(current, resets_level, at));
  if (stock_use) {
    draft.insert('stockMovements', {
      id,
      part_number: stock_use.part_number,
      reason: 'used',
      quantity: stock_use.takes_spare ? -1 : 0,
      order_line_id: stock_use.order_line_id ?? null,
      closed_quantity: stock_use.order_line_id ? 1 : 0,
      user_id: userId,
      at,
    });
  }
}

function applyMutation(draft: ViewDraft, mutation: Mutation): void {
  const {userId} = mutation;
  switch (mutation.type) {
    case 'importPrinters':
      return importPrinters(draft, mutation.body);
    case 'updatePrinter':
      return draft.update('printers', mutation.recordId, printer => ({
        ...printer,
        ...mutation.body,
      }));
    case 'deletePrinter':
      draft.remove('printers', mutation.recordId);
      return deleteCartridges(draft, ({printer_id}) => printer_id === mutation.recordId);
    case 'addPrinterReads':
      return mutation.body.forEach(read => addPrinterRead(draft, read));
    case 'createCartridge': {
      const {printer_id, updated_at, ...fields} = mutation.body;
      if (printer_id in draft.view.printers) {
        const input = {...fields, id: mutation.recordId};
        draft.insert('cartridges', buildCartridgeRecord(input, printer_id, updated_at));
      }
      return;
    }
    case 'updateCartridge':
      return updateCartridge(draft, mutation.recordId, mutation.body.updated_at, cartridge =>
        patchCartridge(cartridge, mutation.body, userId),
      );
    case 'deleteCartridge':
      return deleteCartridges(draft, ({id}) => id === mutation.recordId);
    case 'addLevelEvent':
      return updateCartridge(draft, mutation.body.cartridge_id, mutation.body.at, cartridge =>
        applyLevel(cartridge, mutation.body),
      );
    case 'createReplacement':
      return createReplacement(draft, mutation.recordId, mutation.body, userId);
    case 'updateReplacement':
      return draft.update('replacements', mutation.recordId, replacement => ({
        ...replacement,
        ...mutation.body,
      }));
    case 'deleteReplacement':
      draft.remove('stockMovements', mutation.recordId);
      return draft.remove('replacements', mutation.recordId);
    case 'addStockMovements':
      return mutation.body.forEach(({order_line_id = null, closed_quantity = 0, ...movement}) =>
        draft.insert('stockMovements', {
          ...movement,
          order_line_id,
          closed_quantity,
          user_id: userId,
        }),
      );
    case 'addOrderLines':
      return mutation.body.forEach(line => draft.insert('orderLines', {...line, user_id: userId}));
    case 'deleteOrderLine':
      return draft.remove('orderLines', mutation.recordId);
    case 'setPartMinimum':
      return draft.upsert('partMinimums', {...mutation.body, id: mutation.recordId});
  }
}

/** Collections and records that no mutation touches keep their identity. */
export function applyMutations(view: View, mutations: Mutation[]): View {
  const draft = new ViewDraft(view);
  mutations.forEach(mutation => applyMutation(draft, mutation));
  return draft.view;
}
