import {inferColor, inferSupplyType} from './inferColor';

test.each([
  ['Cyan XL', 'cyan'],
  ['schwarz', 'black'],
  ['BK ', 'black'],
  ['Photo black', 'photoblack'],
  ['Tri-colour', 'tri-color'],
  ['Toner', null],
  ['', null],
])('the colour of %j is %s', (name, expected) => {
  expect(inferColor(name)).toBe(expected);
});

test.each([
  ['Black', 'toner'],
  ['Black ink', 'ink'],
  ['Black drum', 'drum'],
  ['Waste box', 'waste'],
  ['Fuser', 'other'],
])('the supply type of %j is %s', (name, expected) => {
  expect(inferSupplyType(name)).toBe(expected);
});
