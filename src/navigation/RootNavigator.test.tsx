import {act, render, screen} from '@testing-library/react-native';
import {buildPrinter, buildSession} from '../../dev/testing/builders';
import {pressControl} from '../../dev/testing/interactions';
import {startTestApp, type TestApp} from '../../dev/testing/startTestApp';
import {App} from '../App';

const printer = buildPrinter({name: 'Library'});
const printerUrl = `tonerly://printers/${printer.id}`;
const records = {printers: [printer]};

async function mountApp(app: TestApp) {
  render(<App runtime={app.runtime} />);
  await act(async () => undefined);
  return app;
}

async function pressNotification({services}: TestApp, url: string) {
  await act(async () => services.notifications.pressNotification(url));
}

test('a notification tap opens its printer', async () => {
  await pressNotification(await mountApp(await startTestApp({records})), printerUrl);
  expect(screen.getByRole('heading', {name: 'Library'})).toBeOnTheScreen();
});

test('the reorder link closes other screens and opens the Reorder tab', async () => {
  const app = await mountApp(await startTestApp({records}));
  await pressNotification(app, printerUrl);
  await pressNotification(app, 'tonerly://reorder');
  expect(screen.getByRole('button', {name: 'Reorder'})).toBeSelected();
});

test('a notification that started the app opens its printer above the Dashboard', async () => {
  const app = await startTestApp({records});
  app.services.notifications.initialUrl = printerUrl;
  await mountApp(app);
  await pressControl('Back');
  expect(screen.getByRole('heading', {name: 'Dashboard'})).toBeOnTheScreen();
});

test('a link that started the app while signed out opens after sign-in', async () => {
  const app = await startTestApp({records, session: null});
  app.services.notifications.initialUrl = printerUrl;
  await mountApp(app);
  await act(() => app.runtime.sync.beginSession(buildSession()));
  expect(await screen.findByRole('heading', {name: 'Library'})).toBeOnTheScreen();
});

test('an unknown link is ignored', async () => {
  await pressNotification(await mountApp(await startTestApp({records})), 'tonerly://settings/x');
  expect(screen.getByRole('heading', {name: 'Dashboard'})).toBeOnTheScreen();
});
