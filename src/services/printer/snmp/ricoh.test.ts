import {getLevels, readSimulatedHost} from '../../../../dev/printers/readSimulatedHost';
import {buildMib, SUPPLY_TYPE_CODE} from '../../../../dev/printers/snmpFixtures';
import {startSnmpSimulator} from '../../../../dev/printers/snmpSimulator';
import {RICOH_TONER_OID} from './ricoh';

const TONER_NAMES = ['Black Toner', 'Cyan Toner', 'Magenta Toner', 'Yellow Toner'];

/** The standard table has a waste box in row 2, which the private table lacks. */
async function readRicoh(privateLevels, privateNames = TONER_NAMES) {
  const supplies = TONER_NAMES.map(description => ({description, level: -3}));
  supplies.splice(1, 0, {description: 'Waste Toner', type: SUPPLY_TYPE_CODE.wasteToner, level: -3});
  const mib = buildMib({model: 'Aficio MP C2051', enterpriseNumber: 367, supplies});
  privateLevels.forEach((level, index) => {
    mib[`${RICOH_TONER_OID}.3.${index + 1}`] = Buffer.from(privateNames[index]);
    mib[`${RICOH_TONER_OID}.5.${index + 1}`] = level;
  });
  return getLevels(await readSimulatedHost({snmp: await startSnmpSimulator(mib)}));
}

test('private levels are matched by colour, and the waste box gets none', async () => {
  expect(await readRicoh([90, 80, 70, 60])).toEqual([90, null, 80, 70, 60]);
});

test('private level -100 is empty, and other negative levels are unknown', async () => {
  expect(await readRicoh([-100, -2, -3, 60])).toEqual([0, null, null, null, 60]);
});

test('four private rows that name no colour are black, cyan, magenta and yellow', async () => {
  expect(await readRicoh([90, 80, 70, 60], Array(4).fill('Toner'))).toEqual([90, null, 80, 70, 60]);
});
