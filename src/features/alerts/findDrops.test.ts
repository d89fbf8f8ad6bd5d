import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {findDrops} from './findDrops';

const full = buildCartridge(buildPrinter(), {level_pct: 100});
const dropped = {...full, level_pct: 10, alert_count: 1};

function compareVersions(previous, next) {
  return findDrops({[full.id]: previous}, {[full.id]: next});
}

test('finds a low cartridge whose alert count grew', () => {
  expect(compareVersions(full, dropped)).toEqual([dropped]);
});

test('ignores a further drop with the same alert count', () => {
  expect(compareVersions(dropped, {...dropped, level_pct: 0})).toEqual([]);
});

test('ignores a drop that was replaced before this phone synced', () => {
  expect(compareVersions(full, {...full, alert_count: 1})).toEqual([]);
});

test('ignores a cartridge that was created low', () => {
  expect(findDrops({}, {[full.id]: {...full, level_pct: 10}})).toEqual([]);
});

test('finds a cartridge that was created and dropped between two pulls', () => {
  expect(findDrops({}, {[full.id]: dropped})).toEqual([dropped]);
});
