import {execFileSync, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {Readable} from 'node:stream';
import {buffer, json} from 'node:stream/consumers';
import {createGzip} from 'node:zlib';
import {WebSocket} from 'ws';
import {getSnapshot, inviteMember} from '../../dev/api/accounts';
import {seedPrinter, seedPrinters, seedReplacement} from '../../dev/api/seeding';
import {expect, test} from '../support/fixtures';

const MEBIBYTE = 1024 * 1024;
const MEMORY_CAP_MIB = 256;

test.skip(Boolean(spawnSync('prlimit', ['--version']).error), 'prlimit (Linux) is not installed');

test.beforeEach(({backend}) => {
  const pid = backend.server.getPid();
  execFileSync('prlimit', [`--pid=${pid}`, `--data=${MEMORY_CAP_MIB * MEBIBYTE}`]);
});

test.afterEach(async ({backend}) => {
  expect((await fetch(`${backend.serverUrl}/health`)).status).toBe(200);
});

// The next test file restarts the shared server, without the cap.
test.afterAll(({workerBackend}) => workerBackend.server.stop());

function createSpaceStream(mebibyteCount) {
  return Readable.from(Array(mebibyteCount).fill(Buffer.alloc(MEBIBYTE, ' ')));
}

/** Uploads `bodyStream` until the response arrives. Without Content-Length it is chunked. */
async function postStream(backend, bodyStream, headers = {}) {
  const {session} = await backend.createAccount();
  const request = createRequest(`${backend.serverUrl}/level-events`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${session.token}`, ...headers},
  });
  bodyStream.pipe(request);
  const [response] = await once(request, 'response');
  bodyStream.unpipe(request);
  const body = await json(response);
  request.destroy();
  return {status: response.statusCode, message: body.message};
}

function repeatItem(item, count) {
  return Array(count).fill(item);
}

const BODY_REFUSAL = {status: 413, message: expect.stringContaining('8 MiB')};

test('refuses a body whose Content-Length exceeds the memory cap', async ({backend}) => {
  const headers = {'Content-Length': 2 * MEMORY_CAP_MIB * MEBIBYTE};
  const response = await postStream(backend, createSpaceStream(2 * MEMORY_CAP_MIB), headers);
  expect(response).toEqual(BODY_REFUSAL);
});

test('refuses a chunked body that exceeds the memory cap', async ({backend}) => {
  const response = await postStream(backend, createSpaceStream(2 * MEMORY_CAP_MIB));
  expect(response).toEqual(BODY_REFUSAL);
});

test('refuses a compressed body that expands past the memory cap', async ({backend}) => {
  const body = await buffer(createSpaceStream(MEMORY_CAP_MIB + 1).pipe(createGzip({level: 1})));
  const response = await postStream(backend, Readable.from([body]), {'Content-Encoding': 'gzip'});
  expect(response).toEqual({...BODY_REFUSAL, status: 415});
});

test('refuses an array past 2,000 items that fills the body', async ({backend}) => {
  const id = '00000000-0000-4000-8000-000000000000';
  const event = {id, cartridge_id: id, level_pct: 50, source: 'manual', at: new Date()};
  const body = JSON.stringify(repeatItem(event, 50_000));
  expect(await postStream(backend, Readable.from([body]))).toEqual({
    status: 422,
    message: expect.stringContaining('at most 2,000 items'),
  });
});

test('refuses a nested array past 2,000 items', async ({backend}) => {
  const owner = await backend.createAccount();
  await expect(seedPrinter(owner, {cartridges: repeatItem({}, 2001)})).rejects.toThrow(
    /422.*at most 2,000 items/,
  );
});

test('refuses a printer past 2,000', async ({backend}) => {
  const owner = await backend.createAccount({isPro: true});
  await seedPrinters(owner, repeatItem({cartridges: []}, 2000));
  await expect(seedPrinter(owner)).rejects.toThrow(/422.*at most 2,000 printers/);
});

test('refuses an import past 20,000 cartridges that fills the body', async ({backend}) => {
  const owner = await backend.createAccount({isPro: true});
  const printers = repeatItem({cartridges: repeatItem({}, 2000)}, 48);
  await expect(seedPrinters(owner, printers)).rejects.toThrow(/422.*at most 20,000 cartridges/);
  expect((await getSnapshot(owner)).printers).toEqual([]);
});

test('refuses a member past 500', async ({backend}) => {
  const owner = await backend.createAccount({isPro: true});
  // 499 invitations through the API would also send 499 e-mails.
  const emails = Array.from({length: 499}, (_, index) => `member-${index}@example.com`);
  await backend.database.query(
    `INSERT INTO members (workspace_id, id, email, role, status, email_alerts, created_at, revision)
     SELECT UNHEX(REPLACE(?, '-', '')), RANDOM_BYTES(16), email, 'member', 'invited', FALSE, NOW(), 1
     FROM JSON_TABLE(?, '$[*]' COLUMNS (email VARCHAR(254) PATH '$')) AS emails`,
    [owner.session.workspace_id, JSON.stringify(emails)],
  );
  await expect(inviteMember(owner, 'last@example.com')).rejects.toThrow(/422.*up to 500 people/);
});

const TEXT_LIMITS = [
  ['a printer name', 60, text => ({name: text})],
  ['a location', 120, text => ({location: text})],
  ['a cartridge name', 40, text => ({cartridges: [{name: text}]})],
  ['a part number', 60, text => ({cartridges: [{part_number: text}]})],
];

for (const [label, maxLength, buildSeed] of TEXT_LIMITS) {
  test(`refuses ${label} past ${maxLength} characters`, async ({backend}) => {
    const owner = await backend.createAccount();
    for (const length of [maxLength + 1, 7 * MEBIBYTE]) {
      await expect(seedPrinter(owner, buildSeed('a'.repeat(length)))).rejects.toThrow(
        `at most ${maxLength} characters`,
      );
    }
  });
}

test('refuses a note past 500 characters', async ({backend}) => {
  const owner = await backend.createAccount();
  const {cartridges} = await seedPrinter(owner);
  await expect(seedReplacement(owner, cartridges[0].id, {note: 'a'.repeat(501)})).rejects.toThrow(
    /422.*at most 500 characters/,
  );
});

test('refuses a cost of 1,000,000,000 or more', async ({backend}) => {
  const owner = await backend.createAccount();
  for (const unit_cost of ['1000000000', '1e1000000000', '9'.repeat(7 * MEBIBYTE)]) {
    await expect(seedPrinter(owner, {cartridges: [{unit_cost}]})).rejects.toThrow(
      /422.*999999999\.99/,
    );
  }
});

test('refuses a WebSocket message past 2 KiB', async ({backend}) => {
  const socket = new WebSocket(`${backend.serverUrl}/ws`);
  await once(socket, 'open');
  socket.send('a'.repeat(2049));
  const [code, reason] = await once(socket, 'close');
  expect([code, String(reason)]).toEqual([1009, expect.stringContaining('2048 bytes')]);
});

test('refuses a WebSocket message that exceeds the memory cap', async ({backend}) => {
  const socket = new WebSocket(`${backend.serverUrl}/ws`, {generateMask: mask => mask.fill(0)});
  await once(socket, 'open');
  socket.send(Buffer.alloc((MEMORY_CAP_MIB + 1) * MEBIBYTE));
  const [code] = await once(socket, 'close');
  // The server does not read the rest, so a TCP reset (1006) can overtake its close frame.
  expect([1009, 1006]).toContain(code);
});
