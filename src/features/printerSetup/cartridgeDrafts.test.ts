import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {buildMarker} from '../../../dev/testing/readingBuilders';
import {
  createCopiedDrafts,
  createMarkerDrafts,
  createSetDrafts,
  detachDrafts,
} from './cartridgeDrafts';

const printer = buildPrinter();
const NOTHING_TRACKED = {cartridges: [], markerIndices: []};
const black = buildMarker({name: 'TK-5240K', color: 'black', partNumber: 'TK-5240K'});
const cyan = buildMarker({name: 'Cyan toner', color: 'cyan'});
const drum = buildMarker({name: 'Drum', supplyType: 'drum'});
const waste = buildMarker({name: 'Waste', supplyType: 'waste'});

test('preselects toner, and lists drums and waste boxes after it unselected', () => {
  expect(createMarkerDrafts([waste, black, drum], [], NOTHING_TRACKED)).toMatchObject([
    {name: 'Black', marker_index: 1, isSelected: true},
    {name: 'Waste box', marker_index: 0, isSelected: false},
    {name: 'Drum', marker_index: 2, isSelected: false},
  ]);
});

test('fills only the part numbers that the printer reports', () => {
  const drafts = createMarkerDrafts([black, cyan], [], NOTHING_TRACKED);
  expect(drafts.map(({part_number}) => part_number)).toEqual(['TK-5240K', '']);
});

test('offers no marker that a cartridge already follows', () => {
  const tracked = {cartridges: [buildCartridge(printer)], markerIndices: [0]};
  expect(createMarkerDrafts([black, cyan], [], tracked)).toMatchObject([{name: 'Cyan'}]);
});

test("does not preselect a marker that may be an unmatched cartridge's", () => {
  const tracked = {cartridges: [buildCartridge(printer)], markerIndices: [null]};
  const drafts = createMarkerDrafts([black, black, cyan], [], tracked);
  expect(drafts.map(({isSelected}) => isSelected)).toEqual([false, false, true]);
});

test('moves a copied cartridge to its marker', () => {
  const copies = createCopiedDrafts([
    buildCartridge(printer, {name: 'Cyan', part_number: 'C1', unit_cost: '9.00'}),
  ]);
  expect(createMarkerDrafts([black, cyan], copies, NOTHING_TRACKED)[1]).toMatchObject({
    marker_index: 1,
    part_number: 'C1',
    unit_cost: '9.00',
  });
});

test('keeps a copied cartridge that the printer does not report', () => {
  const copies = createCopiedDrafts([buildCartridge(printer, {name: 'Drum'})]);
  expect(createMarkerDrafts([black], copies, NOTHING_TRACKED)[1]).toMatchObject({
    name: 'Drum',
    marker_index: null,
  });
});

test('detaching keeps typed part numbers and drops reported ones', () => {
  const [reported, typed] = createMarkerDrafts([black, cyan], [], NOTHING_TRACKED);
  expect(detachDrafts([reported, {...typed, part_number: 'C1'}])).toMatchObject([
    {part_number: 'C1', marker_index: null},
  ]);
});

test('changing the set keeps the part number typed for black', () => {
  const [blackDraft] = createSetDrafts('black', []);
  const drafts = createSetDrafts('cmyk', [{...blackDraft, part_number: 'K1'}]);
  expect(drafts.map(({part_number}) => part_number)).toEqual(['K1', '', '', '']);
});
