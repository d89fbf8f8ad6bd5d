import {screen, waitFor} from '@testing-library/react-native';
import {pressControl} from '../../../dev/testing/interactions';
import {renderTestApp} from '../../../dev/testing/renderApp';
import {startTestApp} from '../../../dev/testing/startTestApp';

async function openInvitation(requirement) {
  const app = await startTestApp();
  app.api.getInvitations.mockResolvedValue([
    {id: 'invitation', owner_email: 'office@example.com', requirement},
  ]);
  await renderTestApp(app);
  await pressControl('See invitation');
  return app;
}

test('an invitation that costs nothing is accepted in one tap', async () => {
  const {api} = await openInvitation('none');
  await pressControl('Join team');
  await waitFor(() => expect(api.acceptInvitation).toHaveBeenCalledWith('invitation', 'none'));
});

test("an invitation that deletes the user's workspace asks first", async () => {
  const {api} = await openInvitation('delete_workspace');
  await pressControl('Delete mine and join');
  expect(await screen.findByText('Delete your workspace?')).toBeVisible();
  expect(api.acceptInvitation).not.toHaveBeenCalled();
});

test('a declined invitation leaves the list', async () => {
  const {api} = await openInvitation('leave_workspace');
  api.getInvitations.mockResolvedValue([]);
  await pressControl('Decline');
  expect(await screen.findByText('No invitations')).toBeVisible();
});
