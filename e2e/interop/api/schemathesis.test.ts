import {addYears} from 'date-fns/addYears';
import {getSnapshot, inviteMember, requestCode} from '../../../dev/api/accounts';
import {unwrapResponse} from '../../../dev/api/apiClient';
import {seedOrderLine, seedPrinter, seedReplacement} from '../../../dev/api/seeding';
import {createReceipt} from '../../../dev/fakes/fakeBilling';
import document from '../../../server/openapi.json';
import {createEmail, startBackend} from '../../support/backend';
import {RUN_TIMEOUT_MS, runSchemathesis} from './runSchemathesis';

const OPERATIONS = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
);

/** After one of these succeeds the token gets only 401, so each has a run and a user of its own. */
const SESSION_ENDING_OPERATIONS = [
  ['POST /auth/logout', 'owner'],
  ['POST /workspace/delete', 'owner'],
  ['POST /invitations/{id}/accept', 'member'],
  ['DELETE /account', 'member'],
];

const otherOperations = OPERATIONS.filter(operation =>
  SESSION_ENDING_OPERATIONS.every(([name]) => name !== operation),
);

/** Deletes have their own run, because a write to a deleted record skips its queries. */
const RUNS = [
  ['reads and writes', otherOperations.filter(name => !name.startsWith('DELETE')), 'owner'],
  ['deletes', otherOperations.filter(name => name.startsWith('DELETE')), 'owner'],
  ...SESSION_ENDING_OPERATIONS.map(([name, role]) => [name, [name], role]),
];

let backend;

// The timeout allows for a first build of the server.
beforeAll(async () => {
  backend = await startBackend();
}, 900_000);

afterAll(() => backend?.stop());

function getIds(records) {
  return records.map(({id}) => id);
}

async function createTeam() {
  const owner = await backend.createAccount({isPro: true});
  const member = await backend.createMember(owner);
  const {cartridges} = await seedPrinter(owner, {cartridges: [{}, {level_pct: 10}]});
  await seedReplacement(owner, cartridges[0].id);
  await seedOrderLine(owner, 'W2030A', 2);
  return {owner, member};
}

async function createDictionaries(account) {
  await inviteMember(await backend.createAccount(), account.email);
  const snapshot = await getSnapshot(account);
  const email = createEmail();
  return {
    printer_ids: getIds(snapshot.printers),
    cartridge_ids: getIds(snapshot.cartridges),
    replacement_ids: getIds(snapshot.replacements),
    order_line_ids: getIds(snapshot.order_lines),
    member_ids: getIds(snapshot.members),
    invitation_ids: getIds(await unwrapResponse(account.api.GET('/invitations'))),
    emails: [email],
    codes: [await requestCode(backend, email)],
    receipts: [createReceipt(addYears(new Date(), 1), account.session.workspace_id)],
  };
}

test.each(RUNS)(
  'responses conform to openapi.json: %s',
  async (_title, operations, role) => {
    const account = (await createTeam())[role];

    const successfulOperations = await runSchemathesis({
      serverUrl: backend.serverUrl,
      token: account.session.token,
      operations,
      dictionaries: await createDictionaries(account),
    });

    expect(successfulOperations.sort()).toEqual([...operations].sort());
  },
  RUN_TIMEOUT_MS + 30_000,
);
