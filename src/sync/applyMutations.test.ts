import {buildCartridge, buildPrinter, buildReplacement} from '../../dev/testing/builders';
import {applyMutations} from './applyMutations';

const at = new Date().toISOString();
const printer = buildPrinter();
const black = buildCartridge(printer);
const cyan = buildCartridge(printer, {name: 'Cyan'});
const replacement = buildReplacement(black);
const movement = {id: replacement.id, part_number: black.part_number, quantity: -1};
const view = {
  printers: {[printer.id]: printer},
  cartridges: {[black.id]: black, [cyan.id]: cyan},
  replacements: {[replacement.id]: replacement},
  stockMovements: {[movement.id]: movement},
  orderLines: {},
  partMinimums: {},
};

const levelDrop = {
  type: 'addLevelEvent',
  body: {id: 'event', cartridge_id: black.id, level_pct: 5, source: 'manual', at},
};
const replacementFromSpare = {
  type: 'createReplacement',
  recordId: 'replacement',
  body: {
    cartridge_id: black.id,
    replaced_on: '2027-01-10',
    stock_use: {part_number: black.part_number, takes_spare: true},
    updated_at: at,
  },
};
const orderTick = {
  type: 'updateCartridge',
  recordId: black.id,
  body: {ordered: true, updated_at: at},
};

function applyEdit(base, edit) {
  return applyMutations(base, [{...edit, id: 'mutation', userId: 'user'}]);
}

function buildRead(fields) {
  return {type: 'addPrinterReads', body: [{printer_id: printer.id, at, levels: [], ...fields}]};
}

test('leaves the base view unchanged', () => {
  applyEdit(view, levelDrop);
  expect(view.cartridges[black.id].level_pct).toBe(50);
});

test('keeps the identity of untouched records and collections', () => {
  const next = applyEdit(view, levelDrop);
  expect(next.cartridges[cyan.id]).toBe(cyan);
  expect(next.printers).toBe(view.printers);
});

test.each([levelDrop, replacementFromSpare, orderTick])(
  '$type changes nothing when applied to its own result',
  edit => {
    const once = applyEdit(view, edit);
    expect(applyEdit(once, edit)).toEqual(once);
  },
);

test('an ordered tick records who ordered and when', () => {
  expect(applyEdit(view, orderTick).cartridges[black.id]).toMatchObject({
    ordered: true,
    ordered_at: at,
    ordered_by: 'user',
  });
});

test('deleting a printer removes its cartridges and replacements', () => {
  const next = applyEdit(view, {type: 'deletePrinter', recordId: printer.id});
  expect([next.printers, next.cartridges, next.replacements]).toEqual([{}, {}, {}]);
});

test('deleting a printer returns no spare', () => {
  const next = applyEdit(view, {type: 'deletePrinter', recordId: printer.id});
  expect(next.stockMovements).toBe(view.stockMovements);
});

test('deleting a replacement returns its spare', () => {
  const next = applyEdit(view, {type: 'deleteReplacement', recordId: replacement.id});
  expect(next.stockMovements).toEqual({});
});

test('a level event for a deleted cartridge has no effect', () => {
  const deleted = applyEdit(view, {type: 'deleteCartridge', recordId: black.id});
  expect(applyEdit(deleted, levelDrop)).toEqual(deleted);
});

test('a read without a level keeps the stored level', () => {
  const read = buildRead({levels: [{id: 'event', cartridge_id: black.id, level_pct: null}]});
  expect(applyEdit(view, read).cartridges[black.id]).toMatchObject({
    level_pct: 50,
    level_unreported: true,
  });
});

test('a failed read stores its error and keeps last_read_at', () => {
  expect(applyEdit(view, buildRead({error: 'timeout'})).printers[printer.id]).toMatchObject({
    last_read_at: null,
    last_read_error: 'timeout',
  });
});
