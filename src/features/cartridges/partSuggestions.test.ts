import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {startTestApp} from '../../../dev/testing/startTestApp';
import type {Cartridge} from '../../services/api/types';
import {selectPartSuggestions} from './partSuggestions';

const printer = buildPrinter({model: 'M479fdw'});
const sameModel = buildPrinter({model: 'm479 FDW'});
const otherModel = buildPrinter({model: 'L2350'});
const cartridges = [
  buildCartridge(printer, {part_number: 'W2030A', color: 'black'}),
  buildCartridge(sameModel, {part_number: 'W2030A', color: 'black'}),
  buildCartridge(sameModel, {part_number: 'W2031A', color: 'cyan'}),
  buildCartridge(sameModel, {part_number: 'W2032A', color: 'yellow'}),
  buildCartridge(otherModel, {part_number: 'TN-760', color: 'black'}),
];

async function getSuggestions(text: string, color: Cartridge['color'] = null) {
  const {store} = await startTestApp({
    records: {printers: [printer, sameModel, otherModel], cartridges},
  });
  return selectPartSuggestions(store.getState(), {printer_id: printer.id, color, text}).map(
    ({part_number}) => part_number,
  );
}

test("without text, suggests the same model's parts that the printer lacks", async () => {
  expect(await getSuggestions('')).toEqual(['W2031A', 'W2032A']);
});

test('without text, suggests only the chosen colour', async () => {
  expect(await getSuggestions('', 'yellow')).toEqual(['W2032A']);
});

test('text matches any part, without case or hyphens', async () => {
  expect(await getSuggestions('tn7')).toEqual(['TN-760']);
});

test('text lists the chosen colour first', async () => {
  expect(await getSuggestions('W20', 'yellow')).toEqual(['W2032A', 'W2030A', 'W2031A']);
});

test('a complete part number is not suggested again', async () => {
  expect(await getSuggestions('W2031A')).toEqual([]);
});
