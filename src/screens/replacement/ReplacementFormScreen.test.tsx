import {act, screen} from '@testing-library/react-native';
import {buildCartridge, buildReplacement} from '../../../dev/testing/builders';
import {renderPrinterRoute, testPrinter} from '../../../dev/testing/cartridgeScreens';
import {fillField, pressControl} from '../../../dev/testing/interactions';
import {buildMovement} from '../../../dev/testing/stockBuilders';
import type {TestApp} from '../../../dev/testing/startTestApp';
import {selectSpareCount} from '../../features/stock/stockSelectors';
import type {SyncResponse} from '../../services/api/types';
import {getToday} from '../../utils/dates';

const PAST_DATE = '2024-03-04';
const RESET_SWITCH = 'Set the level to 100%';
const cartridge = buildCartridge(testPrinter, {level_pct: 10, unit_cost: '80.00', ordered: true});
const replacement = buildReplacement(cartridge);

function renderForm(records: Partial<SyncResponse> = {}, replacementId?: string) {
  return renderPrinterRoute(
    {name: 'ReplacementForm', params: {cartridgeId: cartridge.id, replacementId}},
    {cartridges: [cartridge], ...records},
  );
}

async function chooseDate({services}: TestApp, date: string) {
  await pressControl(/^Date,/);
  await act(async () => services.datePicker.openProps?.onSelect(date));
}

async function saveForm({store}: TestApp) {
  await pressControl('Save replacement');
  await screen.findByText(/^Replacement (logged|saved)$/);
  const state = store.getState();
  return {
    cartridge: state.view.cartridges[cartridge.id],
    replacements: Object.values(state.view.replacements),
    spareCount: selectSpareCount(state, cartridge.part_number),
  };
}

describe('a new replacement', () => {
  test('defaults to today and the unit cost', async () => {
    const {replacements} = await saveForm(await renderForm());
    expect(replacements).toMatchObject([{replaced_on: getToday(), cost: '80.00', note: null}]);
  });

  test('fills the cartridge and clears its ordered mark', async () => {
    const saved = await saveForm(await renderForm());
    expect(saved.cartridge).toMatchObject({level_pct: 100, ordered: false});
  });

  test('is not saved with an ambiguous cost', async () => {
    const {store} = await renderForm();
    await fillField('Cost', '1,234');
    await pressControl('Save replacement');
    expect(screen.getByRole('alert')).toHaveTextContent(/thousands or decimals/);
    expect(store.getState().view.replacements).toEqual({});
  });

  test('on the day of another one is saved after a hint', async () => {
    const app = await renderForm({replacements: [replacement]});
    expect(screen.getByText(/already logged for this day/)).toBeOnTheScreen();
    expect((await saveForm(app)).replacements).toHaveLength(2);
  });

  test('dated today, without spares, has no switches', async () => {
    await renderForm();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('takes a spare by default', async () => {
    const app = await renderForm({
      stock_movements: [buildMovement(2, {part_number: cartridge.part_number})],
    });
    expect((await saveForm(app)).spareCount).toBe(1);
  });

  test('takes no spare when the switch is off', async () => {
    const app = await renderForm({
      stock_movements: [buildMovement(2, {part_number: cartridge.part_number})],
    });
    await pressControl('Take a spare', 'switch');
    expect((await saveForm(app)).spareCount).toBe(2);
  });
});

describe('a backdated replacement', () => {
  test('resets the level by default', async () => {
    await chooseDate(await renderForm(), PAST_DATE);
    expect(screen.getByRole('switch', {name: RESET_SWITCH})).toBeChecked();
  });

  test('keeps the level when a later replacement is logged', async () => {
    const app = await renderForm({replacements: [replacement]});
    await chooseDate(app, PAST_DATE);
    expect((await saveForm(app)).cartridge.level_pct).toBe(10);
  });

  test('keeps the level when the switch is off', async () => {
    const app = await renderForm();
    await chooseDate(app, PAST_DATE);
    await pressControl(RESET_SWITCH, 'switch');
    expect((await saveForm(app)).cartridge.level_pct).toBe(10);
  });
});

describe('a logged replacement', () => {
  async function deleteReplacement() {
    const app = await renderForm({replacements: [replacement]}, replacement.id);
    await pressControl('Delete replacement');
    await pressControl('Delete replacement');
    await screen.findByText('Replacement deleted');
    return app;
  }

  test('is corrected in place', async () => {
    const app = await renderForm({replacements: [replacement]}, replacement.id);
    await fillField('Cost', '75,50');
    expect((await saveForm(app)).replacements).toMatchObject([{id: replacement.id, cost: '75.50'}]);
  });

  test('is deleted after confirmation', async () => {
    const {store} = await deleteReplacement();
    expect(store.getState().view.replacements).toEqual({});
  });

  test('offers Update level once it is deleted', async () => {
    await deleteReplacement();
    await pressControl('Update level');
    await pressControl('Set to 25%');
    expect(await screen.findByText('Black is at 25%')).toBeOnTheScreen();
  });
});
