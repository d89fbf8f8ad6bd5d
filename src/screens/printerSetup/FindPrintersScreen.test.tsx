import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {renderApp} from '../../../dev/testing/renderApp';

const LASER = {
  address: '192.0.2.21',
  name: 'Reception laser',
  model: 'HP M479fdw',
  location: 'Reception',
  uuid: null,
};

const press = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', {name})));

async function openFromForm(services = createFakeServices()) {
  await renderApp({services, route: {name: 'PrinterForm'}});
  await act(async () => fireEvent.changeText(screen.getByLabelText('Location'), 'Room 12'));
  await press('Find printers');
  return services;
}

test('lists a printer once, however often it is announced', async () => {
  const {printerDiscovery} = await openFromForm();
  act(() => [LASER, LASER].forEach(printerDiscovery.announcePrinter));
  expect(screen.getAllByText('Reception laser')).toHaveLength(1);
});

test('the chosen printer fills the empty fields of the form and is tested', async () => {
  const {printerDiscovery} = await openFromForm();
  act(() => printerDiscovery.announcePrinter(LASER));
  await press(/^Reception laser/);
  const labels = ['Name', 'IP address', 'Location', 'Brand', 'Model'];
  expect(labels.map(label => screen.getByLabelText(label).props.value)).toEqual([
    'Reception laser',
    '192.0.2.21',
    'Room 12',
    'HP',
    'M479fdw',
  ]);
  expect(screen.getByText('2 cartridges found')).toBeVisible();
});

test('stops browsing when it is closed', async () => {
  const {printerDiscovery} = await openFromForm();
  expect(printerDiscovery.activeDiscoveryCount).toBe(1);
  await press('Enter it myself');
  expect(printerDiscovery.activeDiscoveryCount).toBe(0);
});

test('reports a failed search', async () => {
  const {printerDiscovery} = await openFromForm();
  act(() => printerDiscovery.failDiscovery(new Error('Browse failed')));
  expect(screen.getByText("Couldn't search this Wi-Fi")).toBeVisible();
});

test('waits for Wi-Fi, and then searches', async () => {
  const services = createFakeServices();
  services.printerDiscovery.printers = [LASER];
  services.network.setConnection('cellular');
  await openFromForm(services);
  expect(screen.getByText("You're not on Wi-Fi")).toBeVisible();
  await act(async () => services.network.setConnection('wifi'));
  expect(screen.getByText('Reception laser')).toBeVisible();
});

test('offers Settings when local network access is denied', async () => {
  const services = createFakeServices();
  services.printerDiscovery.access = 'denied';
  await openFromForm(services);
  await press('Open Settings');
  expect(services.links.openAppSettingsCount).toBe(1);
});
