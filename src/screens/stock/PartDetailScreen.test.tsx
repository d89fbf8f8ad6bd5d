import {screen} from '@testing-library/react-native';
import {pressControl} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {buildLowFleet, buildMovement} from '../../../dev/testing/stockBuilders';

const route = {name: 'PartDetail', params: {partNumber: 'W2030A'}};
const records = {...buildLowFleet({}), stock_movements: [buildMovement(4), buildMovement(-1)]};

async function pressButtons(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

test('the stock log is newest first, with the count after each entry', async () => {
  await renderApp({route, records});
  expect(screen.getAllByText(/^\d+ left$/).map(text => text.props.children)).toEqual([
    '3 left',
    '4 left',
  ]);
});

test('a count correction changes the count and enters the log', async () => {
  await renderApp({route, records});
  await pressButtons('Correct count', 'Decrease quantity', 'Set count to 2');
  expect(await screen.findByText('2 spares')).toBeVisible();
  expect(screen.getByText('Count corrected')).toBeVisible();
});

test('the large step stops at zero', async () => {
  await renderApp({route, records});
  await pressButtons('Correct count', 'Subtract 10');
  expect(screen.getByRole('button', {name: 'Set count to 0'})).toBeVisible();
});

test('a minimum raises the quantity to buy', async () => {
  await renderApp({route, records});
  await pressButtons('Minimum to keep, None', 'Add 10', 'Keep at least 10');
  expect(await screen.findByRole('img', {name: /: 8 to buy$/})).toBeVisible();
});

test('a failed save keeps the sheet open with its quantity', async () => {
  const {services} = await renderApp({route, records});
  services.storage.writes.fail();
  await pressButtons('Add spares', 'Increase quantity', 'Add 2 to stock');
  expect(await screen.findByText(/^Not saved/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Add 2 to stock'})).toBeEnabled();
});

test('says so when the part has no records', async () => {
  await renderApp({route});
  expect(screen.getByText('This part is gone')).toBeVisible();
});
