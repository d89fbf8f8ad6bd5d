import {fillUnknownLevels} from './mergeLevels';

function buildMarker(color, levelPct, supplyType = 'toner') {
  return {name: '', supplyType, color, levelPct, partNumber: null};
}

function fillLevels(markers, sources) {
  return fillUnknownLevels(markers, sources).map(marker => marker.levelPct);
}

test('matches by colour, whatever the order', () => {
  const markers = [buildMarker('black', null), buildMarker('cyan', null)];

  expect(fillLevels(markers, [buildMarker('cyan', 20), buildMarker('black', 90)])).toEqual([
    90, 20,
  ]);
});

test('keeps a known level', () => {
  expect(fillLevels([buildMarker('black', 5)], [buildMarker('black', 90)])).toEqual([5]);
});

test('matches the only toner of a printer that names no colour', () => {
  expect(fillLevels([buildMarker(null, null)], [buildMarker('black', 90)])).toEqual([90]);
});

test('leaves two toners of one colour unknown', () => {
  const markers = [buildMarker('black', null), buildMarker('black', null)];

  expect(fillLevels(markers, [buildMarker('black', 90)])).toEqual([null, null]);
});

test("never gives a toner a drum's level", () => {
  expect(fillLevels([buildMarker('black', null)], [buildMarker('black', 90, 'drum')])).toEqual([
    null,
  ]);
});
