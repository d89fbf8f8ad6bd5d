import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildLowFleet, buildMovement, buildPartMinimum} from '../../../dev/testing/stockBuilders';

const route = {name: 'Spares'};
const fleet = buildLowFleet({}, {}, {part_number: 'TN-760'});

test('shows one count for all printers that use a part', async () => {
  await renderApp({route, records: {...fleet, stock_movements: [buildMovement(4)]}});
  expect(screen.getByRole('button', {name: 'W2030A, Black · 2 printers, 4 spares'})).toBeVisible();
});

test('counts the parts below their minimum', async () => {
  const records = {
    ...fleet,
    stock_movements: [buildMovement(1)],
    part_minimums: [buildPartMinimum(2)],
  };
  await renderApp({route, records});
  expect(screen.getByText('1 in stock · 1 below minimum')).toBeVisible();
});

test('says when a search has no match', async () => {
  await renderApp({route, records: fleet});
  fireEvent.changeText(screen.getByRole('searchbox'), 'LC3219');
  expect(screen.getByText('No matching part')).toBeVisible();
});

test('says what to do when the workspace has no parts', async () => {
  await renderApp({route});
  expect(screen.getByRole('button', {name: 'Go to your printers'})).toBeVisible();
});
