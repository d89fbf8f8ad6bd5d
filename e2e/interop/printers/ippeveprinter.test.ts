import {getLevels, readSimulatedHost} from '../../../dev/printers/readSimulatedHost';
import {shareServer, startIppeveprinter} from './externalServers';

let printer;

beforeAll(async () => {
  printer = await startIppeveprinter(['-M', 'Example', '-m', 'Color 9', '-s', '20,10']);
});
afterAll(() => printer?.stop());

test('reads the model and UUID', async () => {
  const {reading} = await readSimulatedHost({ipp: shareServer(printer)});

  expect(reading).toMatchObject({
    brand: 'Example',
    model: 'Example Color 9',
    uuid: expect.stringMatching(/^[\da-f-]{36}$/),
  });
});

test('reads the inks from printer-supply', async () => {
  const {reading} = await readSimulatedHost({ipp: shareServer(printer)});

  expect(reading.markers.filter(marker => marker.supplyType === 'ink')).toMatchObject([
    {color: 'black', levelPct: 75},
    {color: 'cyan', levelPct: 50},
    {color: 'magenta', levelPct: 33},
    {color: 'yellow', levelPct: 67},
  ]);
});

test('reads the same levels over TLS', async () => {
  const overTls = await readSimulatedHost({https: shareServer(printer)}, {timeoutMs: 30_000});

  expect(getLevels(overTls)).toEqual([25, 75, 50, 33, 67]);
});
