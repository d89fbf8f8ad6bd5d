import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildMember, buildOwner, MEMBER_USER_ID} from '../../../dev/testing/builders';
import {pressControl} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  buildLowFleet,
  buildMovement,
  buildOrderLine,
  buildPartMinimum,
  buildTick,
  getInstantDaysAgo,
} from '../../../dev/testing/stockBuilders';
import {saveLevel} from '../../features/cartridges/cartridgeThunks';

function renderReorder(records) {
  return renderApp({records, route: {name: 'Tabs', params: {screen: 'Reorder'}}});
}

async function renderByPart(records) {
  const app = await renderReorder(records);
  await pressControl('By part', 'radio');
  return app;
}

describe('by printer', () => {
  test('lists low and out cartridges only, worst printer first', async () => {
    await renderReorder(buildLowFleet({}, {level_pct: 21}, {level_pct: 0}));
    const headings = screen.getAllByRole('heading', {name: /^Room/});
    expect(headings.map(heading => heading.props.children)).toEqual(['Room 3', 'Room 1']);
  });

  test("copies each row's own spelling of the part number", async () => {
    const {services} = await renderReorder(buildLowFleet({}, {part_number: 'w2030-a'}));
    await pressControl('Copy w2030-a');
    expect(services.clipboard.text).toBe('w2030-a');
  });

  test('a tick says when and by whom', async () => {
    await renderReorder(buildLowFleet({}));
    await pressControl('Ordered: Black, Room 1', 'checkbox');
    expect(await screen.findByText(/^Ordered \w+ \d+ by you$/)).toBeVisible();
  });

  test('unticking cancels the order', async () => {
    await renderReorder(buildLowFleet(buildTick()));
    await pressControl('Ordered: Black, Room 1', 'checkbox');
    expect(await screen.findByText('1 cartridge · 1 to buy')).toBeVisible();
  });

  test('a failed tick is reported', async () => {
    const {services} = await renderReorder(buildLowFleet({}));
    services.storage.writes.fail();
    await pressControl('Ordered: Black, Room 1', 'checkbox');
    expect(await screen.findByText(/^Not saved/)).toBeVisible();
  });

  test("shows a teammate's order line on the part's row", async () => {
    await renderReorder({
      ...buildLowFleet({}),
      members: [buildOwner(), buildMember()],
      order_lines: [buildOrderLine(2, {user_id: MEMBER_USER_ID})],
    });
    expect(screen.getByText(/^2 on order · .* by member@example.com$/)).toBeVisible();
  });

  test('after "Received" the row shows a spare, and nothing is to buy', async () => {
    await renderReorder(buildLowFleet(buildTick()));
    await pressControl('Received: Black, Room 1');
    await pressControl('Add 1 to stock');
    expect(await screen.findByText('1 spare in stock')).toBeVisible();
    expect(screen.getByText('1 cartridge · nothing to buy')).toBeVisible();
  });

  test('says when the spares do not cover every low cartridge', async () => {
    await renderReorder({...buildLowFleet({}, {}), stock_movements: [buildMovement(1)]});
    expect(screen.getAllByText('1 spare in stock for 2 cartridges')).toHaveLength(2);
  });

  test('counts stale levels above the list', async () => {
    await renderReorder(
      buildLowFleet({}, {level_pct: 80, level_updated_at: getInstantDaysAgo(31)}),
    );
    expect(screen.getByText("1 level hasn't been updated for 30 days or more.")).toBeVisible();
  });

  test('shows a level that was saved while another tab had focus', async () => {
    const fleet = buildLowFleet({});
    const {store} = await renderReorder(fleet);
    await pressControl('Dashboard');
    await act(() => store.dispatch(saveLevel(fleet.cartridges[0].id, 5)));
    await pressControl(/^Reorder/);
    expect(screen.getByText('Black 5%')).toBeVisible();
  });
});

describe('by part', () => {
  test('the total says that a cost is missing', async () => {
    await renderByPart(buildLowFleet({unit_cost: '80.00'}, {}, {part_number: 'TN-760'}));
    expect(screen.getByText('$160.00')).toBeVisible();
    expect(screen.getByText(/^Cost missing for 1 part/)).toBeVisible();
  });

  test('shares the order as text', async () => {
    const {services} = await renderByPart(buildLowFleet({}, {}));
    await pressControl('Share order');
    expect(services.files.sharedTexts).toEqual(['Printer supplies order\n\n2 × W2030A (Black)']);
  });

  test('a double tap on "Mark all ordered" orders once', async () => {
    const {store} = await renderByPart({
      ...buildLowFleet({}, {}),
      stock_movements: [buildMovement(1)],
    });
    const button = screen.getByRole('button', {name: 'Mark all ordered'});
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Nothing more to buy');
    expect(Object.values(store.getState().view.orderLines)).toHaveLength(1);
  });

  test('"Undo" cancels what was just marked ordered', async () => {
    await renderByPart(buildLowFleet({}, {}));
    await pressControl('Mark all ordered');
    await pressControl('Undo');
    expect(await screen.findByText('Buy 2')).toBeVisible();
  });

  test('a cancelled order is to buy again', async () => {
    await renderByPart({...buildLowFleet({}, {}), order_lines: [buildOrderLine(2)]});
    await pressControl('Cancel order of 2 × W2030A');
    await pressControl('Cancel order');
    expect(await screen.findByText('Buy 2')).toBeVisible();
  });

  test('orders another quantity than the suggested one', async () => {
    await renderByPart(buildLowFleet({}));
    await pressControl('Mark ordered: W2030A');
    await pressControl('Add 10');
    await pressControl('Mark 11 ordered');
    expect(await screen.findByText('11 on order')).toBeVisible();
  });
});

describe('without low cartridges', () => {
  const fleet = buildLowFleet({level_pct: 30, usage_pct_per_day: 2});

  test('"Running low soon" stands below "Everything is stocked"', async () => {
    await renderReorder(fleet);
    expect(screen.getByText('Everything is stocked')).toBeVisible();
    expect(screen.getByText(/Low in about 5 days$/)).toBeVisible();
  });

  test('a part below its minimum replaces "Everything is stocked"', async () => {
    await renderReorder({...fleet, part_minimums: [buildPartMinimum(2)]});
    expect(screen.getByText('Below minimum of 2')).toBeVisible();
    expect(screen.queryByText('Everything is stocked')).toBeNull();
  });

  test('an open order stays visible', async () => {
    await renderReorder({...fleet, order_lines: [buildOrderLine(3)]});
    expect(screen.getByText(/^3 on order · .* by you$/)).toBeVisible();
  });

  test('"Everything is stocked" leads to the stale levels', async () => {
    await renderReorder(buildLowFleet({level_pct: 80, level_updated_at: getInstantDaysAgo(40)}));
    await pressControl('Check old levels');
    expect(screen.getByRole('button', {name: /^Room 1, Black · \d+ days ago$/})).toBeVisible();
  });
});
