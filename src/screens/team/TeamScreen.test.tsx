import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildMember, buildOwner, buildSession, MEMBER_USER_ID} from '../../../dev/testing/builders';
import {pressControl} from '../../../dev/testing/interactions';
import {renderApp} from '../../../dev/testing/renderApp';
import {ConnectionError} from '../../services/api/errors';

const member = buildMember();
const invitee = buildMember({email: 'new@example.com', user_id: null, status: 'invited'});
const records = {members: [buildOwner(), member, invitee]};

function renderTeam(session?) {
  return renderApp({records, session, route: {name: 'Team'}});
}

async function submitInvitation(email) {
  fireEvent.changeText(screen.getByLabelText('Invite by e-mail'), email);
  await pressControl('Send invitation');
}

describe('the owner', () => {
  test('sees how many are active and invited', async () => {
    await renderTeam();
    expect(screen.getByText('2 members · 1 invited')).toBeVisible();
  });

  test('invites the trimmed, lower-case address', async () => {
    const {api} = await renderTeam();
    await submitInvitation(' Other@Example.com ');
    await screen.findByText('Invitation sent to other@example.com');
    expect(api.inviteMember).toHaveBeenCalledWith('other@example.com');
  });

  test('is told when the address is invalid', async () => {
    await renderTeam();
    await submitInvitation('other@');
    expect(await screen.findByText(/Enter an e-mail address like/)).toBeVisible();
  });

  test('keeps the address when inviting needs a connection', async () => {
    const {api} = await renderTeam();
    api.inviteMember.mockRejectedValue(new ConnectionError());
    await submitInvitation('other@example.com');
    await screen.findByText(/This needs a connection/);
    expect(screen.getByLabelText('Invite by e-mail')).toHaveDisplayValue('other@example.com');
  });

  test('resends an invitation', async () => {
    const {api} = await renderTeam();
    await pressControl('Options for new@example.com');
    await pressControl('Send invitation again');
    await screen.findByText('Invitation sent to new@example.com');
    expect(api.inviteMember).toHaveBeenCalledWith('new@example.com');
  });

  test('removes a member after confirming', async () => {
    const {api} = await renderTeam();
    await pressControl('Options for member@example.com');
    await pressControl('Remove from team');
    await pressControl('Remove');
    await screen.findByText('member@example.com was removed');
    expect(api.removeMember).toHaveBeenCalledWith(member.id);
  });
});

describe('a member', () => {
  const session = buildSession({user_id: MEMBER_USER_ID, email: member.email});

  test('sees no control to invite or remove', async () => {
    await renderTeam(session);
    expect(screen.queryAllByRole('button', {name: /Send invitation|Options for/})).toEqual([]);
  });

  test('is signed out after leaving', async () => {
    const {store} = await renderTeam(session);
    await pressControl('Leave this team');
    await pressControl('Leave');
    await waitFor(() => expect(store.getState().session.signOutReason).toBe('left_workspace'));
  });
});
