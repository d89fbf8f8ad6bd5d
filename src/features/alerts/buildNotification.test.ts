import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {buildNotification} from './buildNotification';

const desk = buildPrinter({name: 'Front desk'});
const library = buildPrinter({name: 'Library'});
const printers = {[desk.id]: desk, [library.id]: library};
const cyan = buildCartridge(desk, {name: 'Cyan', part_number: 'W2031A', level_pct: 15});
const black = buildCartridge(desk, {name: 'Black', part_number: 'W2030A', level_pct: 0});

test('names the level and part number of a low cartridge', () => {
  expect(buildNotification([cyan], printers)).toEqual({
    title: 'Front desk: Cyan is low',
    body: '15% left. Order W2031A.',
    url: `tonerly://printers/${desk.id}`,
  });
});

test('says that an empty cartridge is out', () => {
  expect(buildNotification([black], printers).title).toBe('Front desk: Black is out');
});

test("lists one printer's drops emptiest first and links to the printer", () => {
  expect(buildNotification([cyan, black], printers)).toEqual({
    title: 'Front desk: 2 cartridges to reorder',
    body: 'Black 0% · W2030A\nCyan 15% · W2031A',
    url: `tonerly://printers/${desk.id}`,
  });
});

test('links the drops of several printers to the reorder list', () => {
  expect(buildNotification([cyan, {...black, printer_id: library.id}], printers)).toEqual({
    title: '2 cartridges to reorder',
    body: 'Library: Black 0% · W2030A\nFront desk: Cyan 15% · W2031A',
    url: 'tonerly://reorder',
  });
});

test('counts the drops after the fourth', () => {
  const lines = buildNotification(Array(30).fill(cyan), printers).body.split('\n');
  expect(lines.slice(4)).toEqual(['and 26 more']);
});

test('keeps template syntax in a name as text', () => {
  const {title} = buildNotification([{...cyan, name: '{{printer}} $t(save)'}], printers);
  expect(title).toBe('Front desk: {{printer}} $t(save) is low');
});
