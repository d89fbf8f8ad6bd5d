import {act, screen} from '@testing-library/react-native';
import {buildCartridge} from '../../../dev/testing/builders';
import {renderPrinterRoute, testPrinter} from '../../../dev/testing/cartridgeScreens';
import {fillField, pressControl} from '../../../dev/testing/interactions';
import type {TestApp} from '../../../dev/testing/startTestApp';
import type {Cartridge} from '../../services/api/types';

const cyan = buildCartridge(testPrinter, {
  name: 'Cyan',
  color: 'cyan',
  part_number: 'W2031A',
  unit_cost: '112.00',
});

function renderForm(cartridges: Cartridge[] = [], cartridgeId?: string) {
  return renderPrinterRoute(
    {name: 'CartridgeForm', params: {printerId: testPrinter.id, cartridgeId}},
    {cartridges},
  );
}

async function fillRequiredFields() {
  await fillField('Name', 'Black');
  await fillField('Part number', 'W2030A');
}

async function saveForm({store}: TestApp) {
  await pressControl('Save cartridge');
  await screen.findByText(/^Saved /);
  return Object.values(store.getState().view.cartridges)[0];
}

describe('a new cartridge', () => {
  test('defaults to a level of 100 and a threshold of 20', async () => {
    const app = await renderForm();
    await fillRequiredFields();
    expect(await saveForm(app)).toMatchObject({
      part_number: 'W2030A',
      level_pct: 100,
      threshold_pct: 20,
      unit_cost: null,
    });
  });

  test('is not saved while required fields are empty', async () => {
    const {store} = await renderForm();
    await pressControl('Save cartridge');
    expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
    expect(store.getState().view.cartridges).toEqual({});
  });

  test('clamps its threshold to 100', async () => {
    const app = await renderForm();
    await fillRequiredFields();
    await fillField('Reorder at', '150');
    expect((await saveForm(app)).threshold_pct).toBe(100);
  });

  test('takes its name from the chosen colour', async () => {
    await renderForm();
    await pressControl('Cyan', 'radio');
    await pressControl('Magenta', 'radio');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Magenta');
  });

  test('keeps a typed name when a colour is chosen', async () => {
    await renderForm();
    await fillField('Name', 'Left slot');
    await pressControl('Cyan', 'radio');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Left slot');
  });

  test('takes its colour from the typed name', async () => {
    await renderForm();
    await fillField('Name', 'yellow toner');
    expect(screen.getByRole('radio', {name: 'Yellow'})).toBeChecked();
  });

  test('takes the part number and cost of a suggestion', async () => {
    await renderForm([cyan]);
    await fillField('Part number', 'w20');
    await pressControl('Use W2031A · Cyan');
    expect(screen.getByLabelText('Part number')).toHaveDisplayValue('W2031A');
    expect(screen.getByLabelText('Unit cost')).toHaveDisplayValue('112.00');
  });

  test('is offered the cost of a part that the workspace knows', async () => {
    await renderForm([cyan]);
    await fillField('Part number', 'w2031-a');
    await pressControl('Use $112.00');
    expect(screen.getByLabelText('Unit cost')).toHaveDisplayValue('112.00');
  });

  test('keeps its input when the save fails', async () => {
    const {services} = await renderForm();
    await fillRequiredFields();
    services.storage.writes.fail();
    await pressControl('Save cartridge');
    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Part number')).toHaveDisplayValue('W2030A');
  });
});

describe('an existing cartridge', () => {
  test('keeps a level that a teammate saved while the form was open', async () => {
    const app = await renderForm([cyan], cyan.id);
    app.setRecords({cartridges: [{...cyan, level_pct: 35}]});
    await act(() => app.runtime.sync.syncNow());
    await fillField('Reorder at', '25');
    expect(await saveForm(app)).toMatchObject({threshold_pct: 25, level_pct: 35});
  });

  test('is deleted after confirmation', async () => {
    const {store} = await renderForm([cyan], cyan.id);
    await pressControl('Delete cartridge');
    await pressControl('Delete cartridge');
    await screen.findByText('Deleted Cyan');
    expect(store.getState().view.cartridges).toEqual({});
  });
});

describe('leaving the form', () => {
  test('asks nothing when it is unchanged', async () => {
    await renderForm();
    await pressControl('Back');
    expect(screen.getByRole('heading', {name: 'Dashboard'})).toBeOnTheScreen();
  });

  test('keeps the input on "Keep editing"', async () => {
    await renderForm();
    await fillField('Name', 'Black');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Black');
  });

  test('goes back on "Discard"', async () => {
    await renderForm();
    await fillField('Name', 'Black');
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByRole('heading', {name: 'Dashboard'})).toBeOnTheScreen();
  });
});
