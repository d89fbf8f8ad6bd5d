import {startTestApp} from '../../../dev/testing/startTestApp';
import {ConnectionError} from '../../services/api/errors';
import {importPrinters} from '../printers/printerThunks';
import {acceptInvitation} from './invitationThunks';
import {leaveWorkspace} from './memberThunks';

const invitation = {id: 'invitation', owner_email: 'office@example.com', requirement: 'none'};

test.each([
  ['acceptInvitation', acceptInvitation(invitation)],
  ['leaveWorkspace', leaveWorkspace('member')],
])('%s rejects and keeps the queue when the push fails', async (_, thunk) => {
  const {api, store} = await startTestApp();
  api.sendWrite.mockRejectedValue(new ConnectionError());
  await store.dispatch(importPrinters([{id: 'printer', name: 'Front desk', cartridges: []}]));
  await expect(store.dispatch(thunk)).rejects.toThrow(ConnectionError);
  expect(store.getState().queue.pending).toHaveLength(1);
});
