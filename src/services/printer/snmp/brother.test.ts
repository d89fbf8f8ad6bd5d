import {BROTHER_LASER_MIB} from '../../../../dev/printers/printerFixtures';
import {getLevels, readSimulatedHost} from '../../../../dev/printers/readSimulatedHost';
import {startSnmpSimulator} from '../../../../dev/printers/snmpSimulator';
import {BROTHER_DEVICE_ID_OID, BROTHER_MAINTENANCE_OID, parseBrotherMarkers} from './brother';
import {DEVICE_DESCRIPTION_OID} from './snmpIdentity';

test.each([
  ['hundredths of a percent', '6f0104000003e8ff', [10]],
  ['a precise record before a rounded one', '8101040000000a6f0104000000c8ff', [2]],
  ['a whole percent', '8101040000003cff', [60]],
  ['a level and a capacity byte', 'a101020414ff', [20]],
  ['records of mixed length', '410101016f0104000003e8ff', [10]],
  ['status codes only', '3101040000000241010101ff', []],
  ['a value above 100%', '6f0104ffffffffff', []],
  ['a truncated record', '6f01040000', []],
])('decodes %s', (_, hex, levels) => {
  const markers = parseBrotherMarkers(Buffer.from(hex, 'hex'), 'HL-L2350DW');

  expect(markers.map(marker => marker.levelPct)).toEqual(levels);
});

test('the private level replaces the standard level -3', async () => {
  const snmp = await startSnmpSimulator(BROTHER_LASER_MIB);

  expect(getLevels(await readSimulatedHost({snmp}))).toEqual([10, 68]);
});

test('a printer without the standard table is read from its private OIDs', async () => {
  const snmp = await startSnmpSimulator({
    [BROTHER_DEVICE_ID_OID]: Buffer.from('MFG:Brother;MDL:MFC-J491DW;'),
    [BROTHER_MAINTENANCE_OID]: Buffer.from('700104000007d0ff', 'hex'),
  });

  expect((await readSimulatedHost({snmp})).reading).toMatchObject({
    brand: 'Brother',
    model: 'MFC-J491DW',
    markers: [{supplyType: 'ink', color: 'cyan', levelPct: 20}],
  });
});

test('the standard levels remain when the private OID goes unanswered', async () => {
  const snmp = await startSnmpSimulator(BROTHER_LASER_MIB, {
    alterResponse: response =>
      response.varbinds[0].oid === BROTHER_MAINTENANCE_OID ? null : response,
  });

  expect(getLevels(await readSimulatedHost({snmp}))).toEqual([null, 68]);
});

test.each(['MFC-8660DN', 'MFC-8860DN'])('an %s gets no private request', async model => {
  const snmp = await startSnmpSimulator({
    ...BROTHER_LASER_MIB,
    [`${DEVICE_DESCRIPTION_OID}.1`]: Buffer.from(`Brother ${model}`),
  });

  const result = await readSimulatedHost({snmp});

  const oids = snmp.requests.flatMap(request => request.varbinds.map(varbind => varbind.oid));
  expect(oids.filter(oid => oid.startsWith('1.3.6.1.4.'))).toEqual([]);
  expect(getLevels(result)).toEqual([null, 68]);
});
