import {act, fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {buildCartridge, buildPrinter} from '../../../dev/testing/builders';
import {buildAutoReadPrinter, buildMarker} from '../../../dev/testing/readingBuilders';
import {renderApp} from '../../../dev/testing/renderApp';
import {selectPrinterSummaries} from '../../features/printers/printerSelectors';

const ADDRESS = '192.0.2.1';
const printer = buildAutoReadPrinter({ip_address: ADDRESS});
const black = buildCartridge(printer);
const records = {printers: [printer], cartridges: [black]};
const TWO_BLACKS = [90, 10].map(levelPct =>
  buildMarker({name: 'Black toner', color: 'black', levelPct}),
);

const press = (name: string | RegExp, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, {name})));
const pullToRefresh = () =>
  act(async () => {
    screen.UNSAFE_getByType(FlatList).props.refreshControl.props.onRefresh();
  });

function renderDetail(cartridges = [black]) {
  return renderApp({
    records: {...records, cartridges},
    route: {name: 'PrinterDetail', params: {printerId: printer.id}},
  });
}

describe('pull to refresh', () => {
  test('shows progress while it reads', async () => {
    const {services} = await renderApp({records});
    services.printerReader.reads.stall();
    await pullToRefresh();
    expect(screen.getByRole('progressbar', {name: 'Reading printers'})).toBeVisible();
  });

  test('shows the level that was read', async () => {
    await renderApp({records});
    await pullToRefresh();
    expect(await screen.findByText('Levels read from 1 printer')).toBeOnTheScreen();
    expect(screen.getByText(/60%/, {includeHiddenElements: true})).toBeOnTheScreen();
  });

  test('explains that it needs Wi-Fi', async () => {
    const {services} = await renderApp({records});
    act(() => services.network.setConnection('cellular'));
    await pullToRefresh();
    expect(screen.getByText(/Join your office Wi-Fi/)).toBeOnTheScreen();
  });

  test("leaves a manual printer's row data identical", async () => {
    const manual = buildPrinter({name: 'Annex'});
    const {store, api, services} = await renderApp({
      records: {printers: [manual, printer], cartridges: [buildCartridge(manual), black]},
    });
    // The stub server answers with snapshots, which replace every record.
    api.pullChanges.mockReturnValue(new Promise(() => {}));
    const [summary] = selectPrinterSummaries(store.getState());
    await pullToRefresh();
    expect(services.printerReader.targets).toHaveLength(1);
    expect(selectPrinterSummaries(store.getState())[0]).toBe(summary);
  });
});

describe('Read now', () => {
  test('shows a failure with its cause', async () => {
    const {services} = await renderDetail();
    services.printerReader.setFailure(ADDRESS, 'no_levels');
    await press('Read now');
    expect(await screen.findByText("Couldn't reach printer – enter levels manually")).toBeVisible();
    expect(screen.getByText(/doesn't report its levels/)).toBeVisible();
  });

  test('explains denied local network access', async () => {
    const {services} = await renderDetail();
    services.printerDiscovery.access = 'denied';
    await press('Read now');
    expect(screen.getByText('Local network access is off')).toBeVisible();
  });

  test('reads when the phone joins Wi-Fi after a blocked attempt', async () => {
    const {services} = await renderDetail();
    act(() => services.network.setConnection('cellular'));
    await press('Read now');
    await act(async () => services.network.setConnection('wifi'));
    expect(await screen.findByText('60%')).toBeVisible();
  });

  test('offers the reported cartridges to a printer without any', async () => {
    await renderDetail([]);
    await press('Read now');
    await screen.findByText(/reports its cartridges/);
    await press('Add reported cartridges');
    expect(screen.getByRole('button', {name: 'Save and add 2 cartridges'})).toBeVisible();
  });

  test('a cartridge that fits two markers follows the one that the user chooses', async () => {
    const {services, store} = await renderDetail();
    services.printerReader.setReading(ADDRESS, {markers: TWO_BLACKS});
    await press('Read now');
    await screen.findByText(/can't tell which/);
    await press('Choose for Black');
    await press(/^Level comes from/);
    await press('Black 2, 10%', 'radio');
    await press('Save cartridge');
    await screen.findByRole('button', {name: 'Read now'});
    await press('Read now');
    expect(store.getState().view.cartridges[black.id]).toMatchObject({
      marker_index: 1,
      level_pct: 10,
    });
  });
});
