import {KYOCERA_LASER_MIB} from '../../../../dev/printers/printerFixtures';
import {getLevels, readSimulatedHost} from '../../../../dev/printers/readSimulatedHost';
import {buildMib, SUPPLY_TYPE_CODE} from '../../../../dev/printers/snmpFixtures';
import {startSnmpSimulator} from '../../../../dev/printers/snmpSimulator';
import {DEVICE_DESCRIPTION_OID, SYSTEM_DESCRIPTION_OID} from './snmpIdentity';
import {ERROR_STATUS, PDU_TYPE, SNMP_VERSION} from './snmpMessage';
import {SUPPLIES_OID} from './suppliesTable';

const KYOCERA_LEVELS = [91, 55, 48, 73, null];

async function readMib(mib, agentOptions = {}, settings = {}) {
  return readSimulatedHost({snmp: await startSnmpSimulator(mib, agentOptions)}, settings);
}

function buildHpMib(supplies) {
  return buildMib({model: 'HP LaserJet', enterpriseNumber: 11, supplies});
}

describe('supplies table', () => {
  test('gives the identity and the markers', async () => {
    const {reading} = await readMib(KYOCERA_LASER_MIB);

    expect(reading).toMatchObject({
      protocol: 'snmp',
      brand: 'Kyocera',
      model: 'ECOSYS M5526cdw',
      serialNumber: 'VCF0000024',
    });
    expect(reading.markers[1]).toEqual({
      name: 'TK-5240C',
      supplyType: 'toner',
      color: 'cyan',
      levelPct: 55,
      partNumber: 'TK-5240C',
    });
  });

  test('gives no number for level -3', async () => {
    const mib = buildHpMib([{description: 'Black', level: -3, capacity: -2}]);

    expect(getLevels(await readMib(mib))).toEqual([null]);
  });

  test("gives a waste box's level as its free space", async () => {
    const mib = buildHpMib([{description: 'Box', type: SUPPLY_TYPE_CODE.wasteToner, level: 100}]);

    expect((await readMib(mib)).reading.markers).toMatchObject([
      {supplyType: 'waste', levelPct: 100},
    ]);
  });

  test('does not scale an HP percentage by the capacity', async () => {
    const mib = buildHpMib([{description: 'Black', unit: 19, level: 70, capacity: 2300}]);

    expect(getLevels(await readMib(mib))).toEqual([70]);
  });

  test('derives each colour from its row, across index gaps', async () => {
    const mib = buildHpMib([
      {description: 'Black Toner', level: 1, rowIndex: 2},
      {description: 'Toner', colorant: 'yellow', level: 2, rowIndex: 9},
      {description: 'Cyan Toner', level: 3, rowIndex: 130},
    ]);

    expect((await readMib(mib)).reading.markers).toMatchObject([
      {color: 'black', levelPct: 1},
      {color: 'yellow', levelPct: 2},
      {color: 'cyan', levelPct: 3},
    ]);
  });

  test('does not shift levels when a column lacks a row', async () => {
    const mib = {...KYOCERA_LASER_MIB};
    delete mib[`${SUPPLIES_OID}.9.1.2`];

    expect(getLevels(await readMib(mib))).toEqual([91, null, 48, 73, null]);
  });

  test('takes the model of the device that owns the supplies', async () => {
    const {reading} = await readMib({
      [`${DEVICE_DESCRIPTION_OID}.1`]: Buffer.from('Network interface'),
      [`${DEVICE_DESCRIPTION_OID}.5`]: Buffer.from('Lexmark MS421'),
      [`${SUPPLIES_OID}.9.5.1`]: 0,
    });

    expect(reading.model).toBe('Lexmark MS421');
  });

  test.each([
    ['TOSHIBA e-STUDIO479P version MS.240 kernel 5.15', 'TOSHIBA e-STUDIO479P'],
    ['RICOH MP C3004 1.10 / RICOH Network Printer', 'RICOH MP C3004'],
    ['EPSON Built-in 11b/g/n Print Server', null],
  ])('without hrDeviceDescr, sysDescr "%s" gives the model %s', async (description, model) => {
    const {reading} = await readMib({
      [`${SYSTEM_DESCRIPTION_OID}.0`]: Buffer.from(description),
      [`${SUPPLIES_OID}.9.1.1`]: 0,
    });

    expect(reading.model).toBe(model);
  });

  test('that is absent gives no_levels', async () => {
    expect(getLevels(await readMib(buildHpMib([])))).toBe('no_levels');
  });

  test('of more than 256 rows is oversized', async () => {
    const rows = Array.from({length: 257}, (_, index) => [`${SUPPLIES_OID}.9.1.${index + 1}`, 1]);

    expect(getLevels(await readMib(Object.fromEntries(rows), {}, {timeoutMs: 25_000}))).toBe(
      'oversized',
    );
  });
});

describe('description', () => {
  test('loses a trailing NUL', async () => {
    const {reading} = await readMib(buildHpMib([{description: 'black\0', level: 70}]));

    expect(reading.markers).toMatchObject([{name: 'black', color: 'black'}]);
  });

  test('is UTF-8 when the localization objects are absent', async () => {
    const {reading} = await readMib(buildHpMib([{description: 'Tóner', level: 70}]));

    expect(reading.markers).toMatchObject([{name: 'Tóner', levelPct: 70}]);
  });

  test.each([
    [17, '835683418393', 'シアン'],
    [2004, '54c66e6572', 'Tóner'],
    [2252, '54f36e6572', 'Tóner'],
    [2026, 'b6c2a6e2', '黑色'],
    [8, 'c2deddd5e0', 'Тонер'],
    [1013, '04220020004b', 'Т K'],
  ])('is decoded in the active character set %i', async (characterSet, hex, name) => {
    const {reading} = await readMib({
      ...buildHpMib([{description: Buffer.from(hex, 'hex'), level: 70}]),
      '1.3.6.1.2.1.43.5.1.1.2.1': 2,
      '1.3.6.1.2.1.43.7.1.1.4.1.1': 106,
      '1.3.6.1.2.1.43.7.1.1.4.1.2': characterSet,
    });

    expect(reading.markers[0].name).toBe(name);
  });
});

describe('agent', () => {
  function limitVarbinds(limit, createResponse) {
    return {
      alterResponse: response =>
        response.varbinds.length > limit ? createResponse(response) : response,
    };
  }

  test.each([
    ['supports only v1', {versions: [SNMP_VERSION.v1]}],
    ['supports only v2c', {versions: [SNMP_VERSION.v2c]}],
    [
      'returns tooBig',
      limitVarbinds(2, response => ({...response, errorStatus: ERROR_STATUS.tooBig})),
    ],
    [
      'returns genErr for several OIDs',
      limitVarbinds(1, response => ({...response, errorStatus: ERROR_STATUS.genErr})),
    ],
    [
      'omits varbinds',
      limitVarbinds(3, response => ({...response, varbinds: response.varbinds.slice(0, 3)})),
    ],
    ['ignores large requests', limitVarbinds(4, () => null)],
    ['ignores every request for several OIDs', limitVarbinds(1, () => null)],
  ])('that %s is read', async (_, options) => {
    const result = await readMib(KYOCERA_LASER_MIB, options, {timeoutMs: 20_000});

    expect(getLevels(result)).toEqual(KYOCERA_LEVELS);
  });

  test('that loses every second datagram is read', async () => {
    let responseCount = 0;
    const alterResponse = response => (responseCount++ % 2 === 0 ? null : response);

    const result = await readMib(KYOCERA_LASER_MIB, {alterResponse}, {timeoutMs: 20_000});

    expect(getLevels(result)).toEqual(KYOCERA_LEVELS);
  });

  test('that repeats its last row is read', async () => {
    const alterResponse = (response, request) => ({
      ...response,
      varbinds: request.varbinds.map((varbind, index) =>
        varbind.oid.endsWith('.1.5') ? varbind : response.varbinds[index],
      ),
    });

    expect(getLevels(await readMib(KYOCERA_LASER_MIB, {alterResponse}))).toEqual(KYOCERA_LEVELS);
  });

  test('gets no GETBULK request', async () => {
    const snmp = await startSnmpSimulator(KYOCERA_LASER_MIB);

    await readSimulatedHost({snmp});

    expect(new Set(snmp.requests.map(request => request.pduType))).toEqual(
      new Set([PDU_TYPE.getNext]),
    );
  });

  test('with another community is read when that community is set', async () => {
    const result = await readMib(KYOCERA_LASER_MIB, {community: 'büro'}, {snmpCommunity: 'büro'});

    expect(getLevels(result)).toEqual(KYOCERA_LEVELS);
  });

  test.each([
    ['answers with another request id', response => ({...response, requestId: 1}), 'timeout', 700],
    ['sends invalid BER', () => Buffer.from('not BER'), 'malformed', 5000],
    [
      'denies access',
      response => ({...response, errorStatus: ERROR_STATUS.authorizationError}),
      'refused',
      5000,
    ],
  ])('that %s fails', async (_, alterResponse, failure, timeoutMs) => {
    const settings = {preferredProtocol: 'snmp', timeoutMs};

    expect(getLevels(await readMib(KYOCERA_LASER_MIB, {alterResponse}, settings))).toBe(failure);
  });
});
