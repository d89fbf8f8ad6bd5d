import fc from 'fast-check';
import {BROTHER_LASER_MIB, HP_LASER_RESPONSE} from '../../../dev/printers/printerFixtures';
import {getLevels, trackSockets} from '../../../dev/printers/readSimulatedHost';
import {createSnmpResponder} from '../../../dev/printers/snmpSimulator';
import {createPrinterReader} from './createPrinterReader';
import {decodeMessage, encodeMessage} from './snmp/snmpMessage';

const PARAMETERS = {seed: 3805, numRuns: 300};

const HTTP_RESPONSES = [
  ['HTTP/1.0 200 OK\r\n\r\n', ''],
  [`HTTP/1.1 200 OK\r\nContent-Length: ${HP_LASER_RESPONSE.length}\r\n\r\n`, ''],
  [
    `HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n${HP_LASER_RESPONSE.length.toString(16)}\r\n`,
    '\r\n0\r\n\r\n',
  ],
].map(([head, tail]) => Buffer.concat([Buffer.from(head), HP_LASER_RESPONSE, Buffer.from(tail)]));

const createSnmpResponse = createSnmpResponder(BROTHER_LASER_MIB);
const offsets = fc.noBias(fc.nat(9999));
const byteEdits = fc.array(fc.tuple(offsets, fc.nat(255)), {minLength: 1, maxLength: 4});

function truncateBytes(bytes, offset) {
  return bytes.subarray(0, offset % bytes.length);
}

function editBytes(bytes, edits) {
  const edited = Uint8Array.from(bytes);
  edits.forEach(([offset, value]) => (edited[offset % edited.length] = value));
  return edited;
}

/** Opens an in-memory socket, whose `onSend` gets a function that schedules a socket event. */
function openSocket(onOpen, onSend) {
  let isClosed = false;
  const schedule = callback => setTimeout(() => isClosed || callback());
  schedule(onOpen);
  return {send: bytes => onSend(bytes, schedule), close: () => (isClosed = true)};
}

function openRefusedSocket(_, handlers) {
  return openSocket(() => handlers.onClose('refused'), jest.fn());
}

/** Runs a read for 5 s of fake time, and checks that it has ended and closed its sockets. */
async function readLevels(overrides) {
  const sockets = trackSockets({
    maxConcurrentConnects: 2,
    connectTcp: openRefusedSocket,
    openUdp: openRefusedSocket,
    ...overrides,
  });
  const onResult = jest.fn();
  createPrinterReader(sockets).readPrinter({address: '192.0.2.1'}).then(onResult);
  await jest.advanceTimersByTimeAsync(5000);

  expect(onResult).toHaveBeenCalledTimes(1);
  expect(sockets.openSockets.size).toBe(0);
  return getLevels(onResult.mock.calls[0][0]);
}

function readOverTcp(response, isClosedAfterwards) {
  return readLevels({
    connectTcp: (_, handlers) =>
      openSocket(handlers.onConnect, (_request, schedule) => {
        schedule(() => handlers.onData(response));
        schedule(() => isClosedAfterwards && handlers.onClose(null));
      }),
  });
}

function readOverUdp(alterDatagram) {
  let datagramIndex = 0;
  return readLevels({
    openUdp: (_, handlers) =>
      openSocket(jest.fn(), (request, schedule) => {
        const response = encodeMessage(createSnmpResponse(decodeMessage(request)));
        schedule(() => handlers.onData(alterDatagram(response, datagramIndex++)));
      }),
  });
}

function expectFailureOrPercentages(levels) {
  const isValid = level =>
    level === null || (Number.isInteger(level) && level >= 0 && level <= 100);
  expect(typeof levels === 'string' || levels.every(isValid)).toBe(true);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a truncated IPP reply gives a failure or the right levels', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...HTTP_RESPONSES),
      offsets,
      fc.boolean(),
      async (response, offset, isClosed) => {
        const levels = await readOverTcp(truncateBytes(response, offset), isClosed);

        expect(['timeout', 'refused', 'malformed', [64, 15, 0, 82]]).toContainEqual(levels);
      },
    ),
    PARAMETERS,
  ));

test('a corrupt IPP reply gives a failure or percentages', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...HTTP_RESPONSES),
      byteEdits,
      fc.boolean(),
      async (response, edits, isClosed) => {
        expectFailureOrPercentages(await readOverTcp(editBytes(response, edits), isClosed));
      },
    ),
    PARAMETERS,
  ));

test('one truncated SNMP reply is recovered by retransmission', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(4), offsets, async (truncatedIndex, offset) => {
      const levels = await readOverUdp((bytes, index) =>
        index === truncatedIndex ? truncateBytes(bytes, offset) : bytes,
      );

      expect(levels).toEqual([10, 68]);
    }),
    PARAMETERS,
  ));

test('corrupt SNMP replies give a failure or percentages', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(4), byteEdits, async (firstIndex, edits) => {
      expectFailureOrPercentages(
        await readOverUdp((bytes, index) =>
          index >= firstIndex ? editBytes(bytes, edits) : bytes,
        ),
      );
    }),
    PARAMETERS,
  ));

test('random bytes on either port give a failure', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({maxLength: 200}), async bytes => {
      expect(await readOverTcp(bytes, true)).toMatch(/malformed|refused/);
      expect(await readOverUdp(() => bytes)).toBe('malformed');
    }),
    PARAMETERS,
  ));
