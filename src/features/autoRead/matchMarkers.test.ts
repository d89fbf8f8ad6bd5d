import {buildMarker} from '../../../dev/testing/readingBuilders';
import {matchMarkers, type MatchableCartridge} from './matchMarkers';

function buildCartridge(name: string, overrides: Partial<MatchableCartridge> = {}) {
  return {
    name,
    part_number: 'X1',
    color: null,
    supply_type: null,
    marker_index: null,
    ...overrides,
  };
}

const black = buildMarker({name: 'Black Cartridge', color: 'black'});
const cyan = buildMarker({name: 'Cyan Cartridge', color: 'cyan'});
const magenta = buildMarker({name: 'Magenta Cartridge', color: 'magenta'});
const yellow = buildMarker({name: 'Yellow Cartridge', color: 'yellow'});
const blackDrum = buildMarker({name: 'Black Drum', color: 'black', supplyType: 'drum'});
const nameless = buildMarker();

describe('marker_index', () => {
  test('takes precedence over the name', () => {
    const markers = [buildMarker({name: 'Left'}), buildMarker({name: 'Right'})];
    expect(matchMarkers([buildCartridge('Left', {marker_index: 1})], markers)).toEqual([1]);
  });

  test('is ignored when the colour contradicts it', () => {
    const cartridges = ['Black', 'Cyan', 'Magenta', 'Yellow'].map((name, marker_index) =>
      buildCartridge(name, {marker_index}),
    );
    expect(matchMarkers(cartridges, [cyan, magenta, yellow, black])).toEqual([3, 0, 1, 2]);
  });

  test('is ignored when the supply type contradicts it', () => {
    expect(matchMarkers([buildCartridge('Black', {marker_index: 0})], [blackDrum, black])).toEqual([
      1,
    ]);
  });

  test('is ignored when it is out of range', () => {
    expect(matchMarkers([buildCartridge('Cyan', {marker_index: 7})], [black, cyan])).toEqual([1]);
  });

  test('gives a marker to neither of two cartridges that claim it', () => {
    const cartridges = ['Left', 'Right'].map(name => buildCartridge(name, {marker_index: 0}));
    expect(matchMarkers(cartridges, [black])).toEqual([null, null]);
  });
});

describe('without marker_index', () => {
  test('matches an equal name in any letter case', () => {
    const markers = [buildMarker({name: 'Tank A'}), buildMarker({name: 'TANK B'})];
    expect(matchMarkers([buildCartridge('tank b')], markers)).toEqual([1]);
  });

  test('matches a part number regardless of hyphens', () => {
    const markers = ['TK-5240K', 'TK-5240C'].map(name => buildMarker({name, partNumber: name}));
    expect(matchMarkers([buildCartridge('Slot 2', {part_number: 'tk5240c'})], markers)).toEqual([
      1,
    ]);
  });

  test('matches a colour named in another language', () => {
    expect(matchMarkers([buildCartridge('Gelb')], [black, yellow])).toEqual([1]);
  });

  test('matches an ink to a cartridge stored as toner', () => {
    const cartridge = buildCartridge('Cyan', {supply_type: 'toner'});
    expect(matchMarkers([cartridge], [black, {...cyan, supplyType: 'ink'}])).toEqual([1]);
  });

  test('matches the only toner of a printer that names no colour', () => {
    expect(
      matchMarkers([buildCartridge('Black')], [blackDrum, buildMarker({name: 'TK-1170'})]),
    ).toEqual([1]);
  });

  test('does not give a colourless toner to a cyan cartridge', () => {
    expect(matchMarkers([buildCartridge('Cyan')], [buildMarker({name: 'TK-1170'})])).toEqual([
      null,
    ]);
  });

  test('does not guess which colour a cartridge named Toner is', () => {
    const markers = [black, cyan].map(marker => ({...marker, name: `${marker.color} toner`}));
    expect(matchMarkers([buildCartridge('Toner')], markers)).toEqual([null]);
  });

  test('uses no marker twice', () => {
    const cartridges = [buildCartridge('Black', {marker_index: 0}), buildCartridge('Black')];
    expect(matchMarkers(cartridges, [black, cyan])).toEqual([0, null]);
  });
});

describe('two black markers', () => {
  test('are told apart by marker_index', () => {
    const cartridges = [1, 0].map(marker_index => buildCartridge('Black', {marker_index}));
    expect(matchMarkers(cartridges, [black, black])).toEqual([1, 0]);
  });

  test('are told apart by name', () => {
    const markers = ['BK', 'PGBK'].map(name => ({...black, name}));
    expect(matchMarkers([buildCartridge('PGBK'), buildCartridge('Black')], markers)).toEqual([
      1, 0,
    ]);
  });

  test('match nothing when neither differs', () => {
    expect(matchMarkers([buildCartridge('Black')], [black, black])).toEqual([null]);
  });
});

describe('drums and other parts', () => {
  test('a drum never matches a toner named Black', () => {
    expect(matchMarkers([buildCartridge('Black')], [{...blackDrum, name: 'Black'}])).toEqual([
      null,
    ]);
  });

  test('a cartridge named Drum matches the drum', () => {
    expect(matchMarkers([buildCartridge('Drum')], [black, blackDrum])).toEqual([1]);
  });

  test('a fuser never matches a toner, even on a printer that reports no toner', () => {
    const fuser = buildMarker({name: 'Fuser Unit', supplyType: 'other'});
    expect(matchMarkers([buildCartridge('Black', {marker_index: 0})], [fuser])).toEqual([null]);
  });

  test('a fuser does not match a transfer belt', () => {
    const belt = buildMarker({name: 'Transfer Belt', supplyType: 'other'});
    expect(matchMarkers([buildCartridge('Fuser')], [black, belt])).toEqual([null]);
  });
});

describe('nameless markers', () => {
  const cartridges = [buildCartridge('Black'), buildCartridge('Cyan')];

  test('match in creation order', () => {
    expect(matchMarkers(cartridges, [nameless, nameless])).toEqual([0, 1]);
  });

  test('match in creation order when they have no type either', () => {
    const untyped = buildMarker({supplyType: 'other'});
    expect(matchMarkers(cartridges, [untyped, untyped])).toEqual([0, 1]);
  });

  test('match by colour before creation order', () => {
    const markers = [buildMarker({color: 'cyan'}), buildMarker({color: 'black'})];
    expect(matchMarkers(cartridges, markers)).toEqual([1, 0]);
  });

  test('skip a waste box', () => {
    const waste = buildMarker({supplyType: 'waste'});
    expect(matchMarkers(cartridges, [nameless, waste, nameless])).toEqual([0, 2]);
  });

  test('skip a marker that marker_index has taken', () => {
    const indexed = buildCartridge('Cyan', {marker_index: 0});
    expect(matchMarkers([cartridges[0], indexed], [nameless, nameless])).toEqual([1, 0]);
  });
});
