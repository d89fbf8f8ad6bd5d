import {limitToAndroidConnectPool} from '../../../dev/printers/androidConnectPool';
import {buildIppAttributes, encodeIppResponse} from '../../../dev/printers/ippFixtures';
import {startIppSimulator} from '../../../dev/printers/ippSimulator';
import {startLoopbackNetwork} from '../../../dev/printers/loopbackNetwork';
import {startSilentTcpServer, startSilentUdpServer} from '../../../dev/printers/loopbackServers';
import * as fixtures from '../../../dev/printers/printerFixtures';
import {getLevels, readSimulatedHost} from '../../../dev/printers/readSimulatedHost';
import {buildMib} from '../../../dev/printers/snmpFixtures';
import {startSnmpSimulator} from '../../../dev/printers/snmpSimulator';
import {createPrinterReader} from './createPrinterReader';

/** Starts a printer that lists cyan and black over IPP, and black and cyan over SNMP. */
async function startDualHost(ippLevels, snmpLevels) {
  const markers = ippLevels.map((level, index) => ({
    name: ['Cyan', 'Black'][index],
    type: 'toner',
    color: 'none',
    level,
  }));
  const supplies = snmpLevels.map((level, index) => ({
    description: ['Black', 'Cyan'][index],
    level,
  }));
  const attributes = buildIppAttributes('HP', markers, fixtures.HP_LASER.uuid);
  return {
    ipp: await startIppSimulator(encodeIppResponse(attributes)),
    snmp: await startSnmpSimulator(
      buildMib({model: 'HP', enterpriseNumber: 11, serialNumber: 'S1', supplies}),
    ),
  };
}

test('a first read takes the serial number and the UUID from both protocols', async () => {
  const {reading} = await readSimulatedHost(await startDualHost([20, -2], [90, -2]));

  expect(reading).toMatchObject({serialNumber: 'S1', uuid: fixtures.HP_LASER.uuid});
});

test('the preferred protocol leads when both have every level', async () => {
  const host = await startDualHost([20, 90], [90, 20]);

  expect(getLevels(await readSimulatedHost(host, {preferredProtocol: 'snmp'}))).toEqual([90, 20]);
});

test('SNMP is used when IPP answers without markers', async () => {
  const result = await readSimulatedHost(await startDualHost([], [90, 20]), {
    preferredProtocol: 'ipp',
  });

  expect(result.reading).toMatchObject({
    protocol: 'snmp',
    markers: [{levelPct: 90}, {levelPct: 20}],
  });
});

test('IPP is used when SNMP reports unknown levels', async () => {
  const host = await startDualHost([20, 90], [-3, -3]);

  const result = await readSimulatedHost(host, {preferredProtocol: 'snmp'});

  expect(result.reading).toMatchObject({
    protocol: 'ipp',
    markers: [{levelPct: 20}, {levelPct: 90}],
  });
});

test('levels that only one protocol knows are merged by colour', async () => {
  expect(getLevels(await readSimulatedHost(await startDualHost([20, -2], [90, -2])))).toEqual([
    20, 90,
  ]);
});

test('the other protocol is used when the preferred one is silent', async () => {
  const host = {
    ipp: await startIppSimulator(fixtures.HP_LASER_RESPONSE),
    snmp: await startSilentUdpServer(),
  };

  expect(getLevels(await readSimulatedHost(host, {preferredProtocol: 'snmp'}))).toEqual([
    64, 15, 0, 82,
  ]);
});

test('closed ports are refused', async () => {
  expect(getLevels(await readSimulatedHost({}))).toBe('refused');
});

test('silent ports time out, and their sockets are closed', async () => {
  const host = {ipp: await startSilentTcpServer(), snmp: await startSilentUdpServer()};

  expect(getLevels(await readSimulatedHost(host, {timeoutMs: 200}))).toBe('timeout');
});

test('an answer without markers takes precedence over the timeout of the other protocol', async () => {
  const host = {
    ipp: await startIppSimulator(fixtures.NO_MARKERS_RESPONSE),
    snmp: await startSilentUdpServer(),
  };

  const result = await readSimulatedHost(host, {preferredProtocol: 'snmp', timeoutMs: 3000});

  expect(getLevels(result)).toBe('no_levels');
});

test("ten silent printers do not starve a live one under Android's connect limit", async () => {
  const liveAddress = '192.0.2.1';
  const network = await startLoopbackNetwork({
    [liveAddress]: {ipp: await startIppSimulator(fixtures.HP_LASER_RESPONSE)},
  });
  const reader = createPrinterReader(
    limitToAndroidConnectPool(network.sockets, address => address !== liveAddress),
  );
  const silentAddresses = Array.from({length: 10}, (_, index) => `192.0.2.${100 + index}`);

  const results = await Promise.all(
    [...silentAddresses, liveAddress].map(address => reader.readPrinter({address})),
  );
  await network.stop();

  expect(getLevels(results[10])).toEqual([64, 15, 0, 82]);
});

describe('with fake timers', () => {
  function setUpSilentReader() {
    const openSocket = () => ({send: jest.fn(), close: jest.fn()});
    const sockets = {
      maxConcurrentConnects: Infinity,
      connectTcp: jest.fn(openSocket),
      openUdp: jest.fn(openSocket),
    };
    return {sockets, reader: createPrinterReader(sockets)};
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a read times out after 5 s', async () => {
    const onResult = jest.fn();
    setUpSilentReader().reader.readPrinter({address: '192.0.2.1'}).then(onResult);

    await jest.advanceTimersByTimeAsync(4999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onResult).toHaveBeenCalledWith({isSuccess: false, failure: 'timeout'});
  });

  test('a read that times out leaves no timer', async () => {
    setUpSilentReader().reader.readPrinter({address: '192.0.2.1'});

    await jest.advanceTimersByTimeAsync(5000);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('the preferred protocol runs alone at first', async () => {
    const {reader, sockets} = setUpSilentReader();
    reader.readPrinter({address: '192.0.2.1', preferredProtocol: 'snmp'});

    await jest.advanceTimersByTimeAsync(399);

    expect(sockets.openUdp).toHaveBeenCalledTimes(1);
    expect(sockets.connectTcp).not.toHaveBeenCalled();
  });
});
