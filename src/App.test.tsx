import {act, screen} from '@testing-library/react-native';
import {buildPrinter} from '../dev/testing/builders';
import {pressControl} from '../dev/testing/interactions';
import {renderApp} from '../dev/testing/renderApp';

test('an open menu closes when the session ends', async () => {
  const printer = buildPrinter();
  const {runtime} = await renderApp({
    records: {printers: [printer]},
    route: {name: 'PrinterDetail', params: {printerId: printer.id}},
  });
  await pressControl('More actions');
  await screen.findByText('Duplicate');

  await act(() => runtime.sync.endSession('membership_ended'));

  expect(screen.queryByText('Duplicate')).toBeNull();
});
