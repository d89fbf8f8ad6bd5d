import {BROTHER_LASER_MIB, KYOCERA_LASER_MIB} from '../../../dev/printers/printerFixtures';
import {getLevels, readSimulatedHost} from '../../../dev/printers/readSimulatedHost';
import {formatSnmprec} from '../../../dev/printers/snmprec';
import {shareServer, startSnmpsim} from './externalServers';

const GAUGE_RECORDING = `1.3.6.1.2.1.43.11.1.1.6.1.1|4|Black Toner
1.3.6.1.2.1.43.11.1.1.8.1.1|65|40000
1.3.6.1.2.1.43.11.1.1.9.1.1|66|34000
`;

let snmpsim;

beforeAll(async () => {
  snmpsim = await startSnmpsim({
    kyocera: formatSnmprec(KYOCERA_LASER_MIB),
    brother: formatSnmprec(BROTHER_LASER_MIB),
    gauge: GAUGE_RECORDING,
  });
});
afterAll(() => snmpsim?.stop());

function readCommunity(snmpCommunity, timeoutMs?) {
  return readSimulatedHost({snmp: shareServer(snmpsim)}, {snmpCommunity, timeoutMs});
}

test('reads the standard supplies table', async () => {
  expect(getLevels(await readCommunity('kyocera'))).toEqual([91, 55, 48, 73, null]);
});

test("reads Brother's private level", async () => {
  expect(getLevels(await readCommunity('brother'))).toEqual([10, 68]);
});

test('reads Counter32 and Gauge32 values at the end of the MIB', async () => {
  expect(getLevels(await readCommunity('gauge'))).toEqual([85]);
});

test('gets no reading with an unknown community', async () => {
  expect(await readCommunity('unknown', 1000)).toMatchObject({isSuccess: false});
});
