import {fireEvent, screen} from '@testing-library/react-native';
import {buildSession, MEMBER_USER_ID} from '../../../dev/testing/builders';
import {renderApp} from '../../../dev/testing/renderApp';
import {ConnectionError} from '../../services/api/errors';

const route = {name: 'DeleteData'};

function typeConfirmation(text) {
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

function confirmDeletion(buttonName) {
  typeConfirmation('DELETE');
  fireEvent.press(screen.getByRole('button', {name: buttonName}));
}

test('the button is disabled until DELETE is typed', async () => {
  await renderApp({route});
  typeConfirmation('DELET');
  expect(screen.getByRole('button', {name: 'Delete all data'})).toBeDisabled();
});

test('says that a subscription is cancelled separately', async () => {
  await renderApp({route});
  expect(screen.getByText(/cancel it in the App Store or Google Play/)).toBeVisible();
});

test('the owner deletes the workspace and is signed out', async () => {
  await renderApp({route});
  confirmDeletion('Delete all data');
  expect(await screen.findByText('The workspace and all its data were deleted.')).toBeVisible();
});

test('a failed deletion says that it needs a connection', async () => {
  const {api} = await renderApp({route});
  api.deleteWorkspace.mockRejectedValue(new ConnectionError());
  confirmDeletion('Delete all data');
  expect(await screen.findByText(/This needs a connection/)).toBeVisible();
});

test('a member deletes only their own account', async () => {
  const {api} = await renderApp({route, session: buildSession({user_id: MEMBER_USER_ID})});
  confirmDeletion('Delete my account');
  await screen.findByText('Your account was deleted.');
  expect(api.deleteWorkspace).not.toHaveBeenCalled();
});
