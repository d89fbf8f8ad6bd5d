import {fireEvent, render, screen} from '@testing-library/react-native';
import {createTestApp} from '../../../dev/testing/startTestApp';
import {App} from '../../App';

function renderWithFailingStorage() {
  const {runtime, services} = createTestApp();
  services.storage.reads.fail();
  render(<App runtime={runtime} />);
  return services;
}

test('says that nothing was erased when storage cannot be read', async () => {
  renderWithFailingStorage();
  expect(await screen.findByText(/Nothing has been erased/)).toBeVisible();
});

test('opens the app when a retry succeeds', async () => {
  const services = renderWithFailingStorage();
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  services.storage.reads.resume();
  fireEvent.press(retryButton);
  expect(await screen.findByRole('button', {name: 'Send code'})).toBeVisible();
});
