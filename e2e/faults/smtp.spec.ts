import {inviteMember} from '../../dev/api/accounts';
import {unwrapResponse} from '../../dev/api/apiClient';
import {seedLevel} from '../../dev/api/seeding';
import {waitUntil} from '../../dev/waitUntil';
import {requestCode} from '../../src/features/session/sessionThunks';
import {createEmail} from '../support/backend';
import {expect, test} from './support/fixtures';
import {createWorkspace} from './support/writes';

async function countQueuedMails({database}, minAttemptCount = 0) {
  const sql = 'SELECT id FROM queued_mails WHERE attempt_count >= ?';
  return (await database.query(sql, [minAttemptCount])).length;
}

/** The second attempt is claimed only after the first has failed. */
function waitForFailedDelivery(backend) {
  return waitUntil('a failed delivery', async () => (await countQueuedMails(backend, 2)) > 0);
}

async function getDeliveredSubjects(backend, email) {
  await waitUntil('an empty outbox', async () => (await countQueuedMails(backend)) === 0, 60_000);
  const messages = backend.inbox.getMessagesTo(email).filter(({signInCode}) => !signInCode);
  return messages.map(({subject}) => subject);
}

test('sign-in says that the e-mail was not sent', async ({smtpProxy, startApp}) => {
  const app = await startApp();

  smtpProxy.setMode('refuse');

  await expect(app.store.dispatch(requestCode(createEmail()))).rejects.toThrow(
    "We couldn't send the e-mail. Try again in a moment.",
  );
});

test('sign-in works again after an outage ended the pooled connection', async ({
  backend,
  smtpProxy,
}) => {
  const {email, session} = await backend.createAccount();

  smtpProxy.setMode('refuse');
  smtpProxy.setMode('forward');

  expect((await backend.createAccount({email})).session.user_id).toBe(session.user_id);
});

test('an invitation sent during an outage arrives once after it', async ({backend, smtpProxy}) => {
  const owner = await backend.createAccount();
  const email = createEmail('member');

  smtpProxy.setMode('refuse');
  await inviteMember(owner, email);
  await waitForFailedDelivery(backend);
  smtpProxy.setMode('forward');

  expect(await getDeliveredSubjects(backend, email)).toEqual([
    `${owner.email} invited you to Tonerly`,
  ]);
});

test('a digest that is due during an outage arrives once after it', async ({
  backend,
  smtpProxy,
}) => {
  const {owner, cartridgeId} = await createWorkspace(backend);
  await unwrapResponse(owner.api.PATCH('/account', {body: {email_alerts: true}}));

  smtpProxy.setMode('refuse');
  await seedLevel(owner, cartridgeId, 10);
  await waitForFailedDelivery(backend);
  smtpProxy.setMode('forward');

  expect(await getDeliveredSubjects(backend, owner.email)).toEqual(['1 cartridge is running low']);
});
