import {buildMarker} from '../../../dev/testing/readingBuilders';
import {getDeviceName, getMarkerLabels} from './describeReading';

test.each([
  ['HP', 'HP LaserJet M404', 'HP LaserJet M404'],
  ['Epson', 'EPSON WF-4830', 'Epson WF-4830'],
  ['Kyocera', 'ECOSYS M5526cdw', 'Kyocera ECOSYS M5526cdw'],
  [null, null, ''],
])('brand %s and model %s are named %j', (brand, model, expected) => {
  expect(getDeviceName({brand, model})).toBe(expected);
});

test('labels markers by colour and supply type', () => {
  const markers = [
    buildMarker({name: 'TK-5240K', color: 'black'}),
    buildMarker({name: 'DK-5230', color: 'black', supplyType: 'drum'}),
    buildMarker({name: 'WT-5190', supplyType: 'waste'}),
    buildMarker({name: 'Fuser Unit', supplyType: 'other'}),
  ];
  expect(getMarkerLabels(markers)).toEqual(['Black', 'Black drum', 'Waste box', 'Fuser Unit']);
});

test("labels two blacks with the printer's names for them", () => {
  const markers = ['BK', 'PGBK'].map(name => buildMarker({name, color: 'black'}));
  expect(getMarkerLabels(markers)).toEqual(['BK', 'PGBK']);
});

test('numbers two blacks that have one name', () => {
  const markers = ['Toner', 'Toner'].map(name => buildMarker({name, color: 'black'}));
  expect(getMarkerLabels(markers)).toEqual(['Black 1', 'Black 2']);
});
