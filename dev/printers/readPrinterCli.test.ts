import {execFile} from 'node:child_process';
import {PROJECT_DIRECTORY} from '../paths';
import {LOOPBACK_HOST} from '../ports';
import {buildIppAttributes, encodeIppResponse} from './ippFixtures';
import {startIppSimulator} from './ippSimulator';
import {NO_MARKERS_RESPONSE} from './printerFixtures';
import {startSnmpSimulator} from './snmpSimulator';

function runCli(args) {
  return new Promise(resolve =>
    execFile(
      'npm',
      ['run', '--silent', 'read-printer', '--', ...args],
      {cwd: PROJECT_DIRECTORY},
      (error, stdout, stderr) => resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    ),
  );
}

async function readPrinter(ippResponse) {
  const ipp = await startIppSimulator(ippResponse);
  const snmp = await startSnmpSimulator({});
  const output = await runCli([
    LOOPBACK_HOST,
    `--ipp-port=${ipp.port}`,
    `--snmp-port=${snmp.port}`,
  ]);
  await Promise.all([ipp.stop(), snmp.stop()]);
  return output;
}

test('prints the reading as JSON', async () => {
  const marker = {name: 'Photo Black T2431', type: 'ink', color: '#000000', level: 27};

  const {exitCode, stdout} = await readPrinter(
    encodeIppResponse(buildIppAttributes('XP-950', [marker])),
  );

  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    model: 'XP-950',
    markers: [
      {
        name: marker.name,
        supply_type: 'ink',
        color: 'photo black',
        level_pct: 27,
        part_number: 'T2431',
      },
    ],
  });
});

test('exits with 1 and names the failure', async () => {
  expect(await readPrinter(NO_MARKERS_RESPONSE)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('failed: no_levels'),
  });
});

test('exits with 2 for an invalid address', async () => {
  expect(await runCli(['printer'])).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('ADDRESS must be one IPv4 address, got "printer"'),
  });
});
