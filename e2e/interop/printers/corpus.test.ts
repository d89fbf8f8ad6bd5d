import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../../../dev/paths';
import {startIppSimulator} from '../../../dev/printers/ippSimulator';
import {createReport} from '../../../dev/printers/printerReport';
import {readSimulatedHost} from '../../../dev/printers/readSimulatedHost';
import {parseSnmprec} from '../../../dev/printers/snmprec';
import {startSnmpSimulator} from '../../../dev/printers/snmpSimulator';
import {SNMP_VERSION} from '../../../src/services/printer/snmp/snmpMessage';
import {shareServer, startSnmpsim} from './externalServers';

const CORPUS_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.env.PRINTER_CORPUS_DIRECTORY ?? '../shared/printer-corpus',
);

function listDevices(protocol) {
  return readdirSync(path.join(CORPUS_DIRECTORY, protocol))
    .filter(fileName => fileName.endsWith('.expected.json'))
    .map(fileName => fileName.replace('.expected.json', ''));
}

function readCorpusFile(protocol, fileName) {
  return readFileSync(path.join(CORPUS_DIRECTORY, protocol, fileName));
}

function readRecording(device) {
  return readCorpusFile('snmp', `${device}.snmprec`).toString();
}

/** The standard table, with a private level wherever that table leaves one unknown. */
function getExpectedMarkers({supplies, vendorSupplies = []}) {
  return supplies.map(({name, kind, color, levelPct}) => ({
    name,
    supply_type: kind,
    color,
    level_pct:
      levelPct ??
      vendorSupplies.find(supply => supply.kind === kind && supply.color === color)?.levelPct ??
      null,
  }));
}

function expectCorpusValues(result, protocol, device) {
  const expected = JSON.parse(readCorpusFile(protocol, `${device}.expected.json`).toString());
  if (expected.supplies.length === 0 && !expected.vendorSupplies?.length) {
    expect(result).toEqual({isSuccess: false, failure: 'no_levels'});
    return;
  }
  expect(result).toMatchObject({isSuccess: true});
  const {model, markers} = createReport(result.reading);
  if (expected.model !== null) {
    expect(model).toBe(expected.model);
  }
  if (expected.supplies.length > 0) {
    expect(markers).toMatchObject(getExpectedMarkers(expected));
    return;
  }
  // Private records have no names and no meaningful order.
  expect(
    markers.map(marker => [marker.supply_type, marker.color, marker.level_pct]).sort(),
  ).toEqual(
    expected.vendorSupplies.map(supply => [supply.kind, supply.color, supply.levelPct]).sort(),
  );
}

if (existsSync(CORPUS_DIRECTORY)) {
  test.each(listDevices('ipp'))('%s gives its expected values over IPP', async device => {
    const ipp = await startIppSimulator(readCorpusFile('ipp', `${device}.bin`));

    expectCorpusValues(await readSimulatedHost({ipp}), 'ipp', device);
  });

  test.each(listDevices('snmp'))('%s gives its expected values over SNMP v2c', async device => {
    const mib = parseSnmprec(readRecording(device));
    const snmp = await startSnmpSimulator(mib, {versions: [SNMP_VERSION.v2c]});

    expectCorpusValues(await readSimulatedHost({snmp}), 'snmp', device);
  });

  describe('served by snmpsim', () => {
    const devices = listDevices('snmp');
    let snmpsim;

    beforeAll(async () => {
      snmpsim = await startSnmpsim(
        Object.fromEntries(devices.map(device => [device, readRecording(device)])),
      );
    });
    afterAll(() => snmpsim?.stop());

    test.each(devices)('%s gives its expected values', async device => {
      const result = await readSimulatedHost({snmp: shareServer(snmpsim)}, {snmpCommunity: device});

      expectCorpusValues(result, 'snmp', device);
    });
  });
} else {
  console.warn(
    `No printer corpus at ${CORPUS_DIRECTORY}. Set PRINTER_CORPUS_DIRECTORY to test it.`,
  );
  test.todo('every corpus device gives its expected values');
}
