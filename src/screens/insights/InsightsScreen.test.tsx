import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildCartridge,
  buildPrinter,
  buildReplacement,
  buildWorkspace,
} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';
import {formatMonth, getMonth, shiftMonth} from '../../features/insights/months';
import {getToday} from '../../utils/dates';

const printer = buildPrinter({location: 'Reception'});
const cartridge = buildCartridge(printer);
const lastMonth = shiftMonth(getMonth(getToday()), -1);
const lastMonthName = formatMonth(lastMonth, 'full');

function renderInsights(replacementFields, workspaceFields = {}) {
  return renderApp({
    route: {name: 'Tabs', params: {screen: 'Insights'}},
    records: {
      workspace: buildWorkspace({plan: 'pro', ...workspaceFields}),
      printers: [printer],
      cartridges: [cartridge],
      replacements: replacementFields.map(fields => buildReplacement(cartridge, fields)),
    },
  });
}

function getButton(name) {
  return screen.getByRole('button', {name});
}

describe('Insights', () => {
  test("shows this month's spend in the workspace's currency", async () => {
    await renderInsights([{cost: '80.00'}, {cost: '45.00'}], {currency: 'EUR'});
    expect(getButton(/^Spend in \w+, €125.00$/)).toBeVisible();
  });

  test('describes each bar for a screen reader', async () => {
    const replaced_on = `${lastMonth}-05`;
    await renderInsights([{replaced_on}, {replaced_on, cost: null}]);
    expect(getButton(`${lastMonthName}, $80.00, 1 cost missing`)).toBeVisible();
    expect(getButton(`${lastMonthName}, 2 replacements`)).toBeVisible();
  });

  test("lists a cartridge's average days between replacements", async () => {
    await renderInsights([{replaced_on: '2020-01-01'}, {replaced_on: '2020-01-31'}]);
    expect(getButton('Black, Front desk, 30 days')).toBeVisible();
  });

  test('leads from a missing cost to its replacement', async () => {
    await renderInsights([{}, {cost: null, note: 'Invoice pending'}]);
    fireEvent.press(getButton('1 cost missing'));
    expect(screen.getByDisplayValue('Invoice pending')).toBeVisible();
  });

  test('leads to an earlier month with a missing cost', async () => {
    await renderInsights([{cost: null, replaced_on: `${lastMonth}-05`}]);
    fireEvent.press(getButton(/^Cost missing in/));
    expect(screen.getByRole('heading', {name: lastMonthName})).toBeVisible();
  });

  test('opens the export sheet from the header', async () => {
    await renderInsights([{}]);
    fireEvent.press(getButton('Export replacements'));
    expect(await screen.findByRole('button', {name: 'Close'})).toBeOnTheScreen();
  });

  test('says what to do when nothing is logged', async () => {
    await renderInsights([]);
    expect(screen.getByText('No replacements yet')).toBeVisible();
  });

  test("shows the free plan marked samples and none of the workspace's figures", async () => {
    await renderInsights([{cost: '81.23'}], {plan: 'free'});
    expect(screen.getAllByText('Sample data')).toHaveLength(2);
    expect(screen.queryByText(/81\.23/)).toBeNull();
  });

  test('leads from the preview to the Paywall', async () => {
    await renderInsights([], {plan: 'free'});
    fireEvent.press(getButton('Unlock with Pro'));
    expect(await screen.findByRole('button', {name: /^Subscribe/})).toBeVisible();
  });
});

describe('Month detail', () => {
  async function openLastMonth(fields = {}) {
    await renderInsights([{cost: '11.00'}, {replaced_on: `${lastMonth}-05`, ...fields}]);
    fireEvent.press(getButton(`${lastMonthName}, 1 replacement`));
  }

  test("lists only the tapped month's replacements", async () => {
    await openLastMonth();
    expect(getButton(/^Black · W2030A/)).toHaveTextContent(/\$80.00/);
  });

  test.each([
    ['By printer', 'Front desk'],
    ['By location', 'Reception'],
  ])('groups the spend under %s', async (name, expectedGroup) => {
    await openLastMonth();
    fireEvent.press(screen.getByRole('radio', {name}));
    expect(screen.getByText(expectedGroup)).toBeVisible();
  });

  test('leads from a missing cost to its replacement', async () => {
    await openLastMonth({cost: null, note: 'Invoice pending'});
    fireEvent.press(getButton('Add cost'));
    expect(screen.getByDisplayValue('Invoice pending')).toBeVisible();
  });

  test('steps forward no further than the current month', async () => {
    await openLastMonth();
    fireEvent.press(getButton('Next month'));
    expect(getButton(/^Black · W2030A/)).toHaveTextContent(/\$11.00/);
    expect(getButton('Next month')).toBeDisabled();
  });

  test('is locked without Pro', async () => {
    await renderApp({route: {name: 'MonthDetail', params: {month: lastMonth}}});
    expect(getButton('Unlock with Pro')).toBeVisible();
  });
});
