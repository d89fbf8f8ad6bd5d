import {isIPv4} from 'node:net';
import {parseArgs} from 'node:util';
import type {ReadTarget} from '../../src/platform/printerTypes';
import {
  createPrinterReader,
  type PrinterReaderOptions,
} from '../../src/services/printer/createPrinterReader';
import {nodeSockets} from './nodeSockets';
import {createReport} from './printerReport';

const USAGE =
  'Usage: npm run --silent read-printer -- ADDRESS [--snmp-port N] [--ipp-port N] [--community C] [--verbose]';
const EXIT_READ_FAILED = 1;
const EXIT_USAGE = 2;

interface Command {
  target: ReadTarget;
  ports: Pick<PrinterReaderOptions, 'ippPort' | 'snmpPort'>;
  isVerbose: boolean;
}

function parsePort(optionName: string, text: string | undefined): number | undefined {
  if (text === undefined) {
    return undefined;
  }
  if (!/^[1-9]\d*$/.test(text) || Number(text) > 65_535) {
    throw new Error(`${optionName} must be an integer from 1 to 65535, got "${text}"`);
  }
  return Number(text);
}

function parseCommand(): Command {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      'snmp-port': {type: 'string'},
      'ipp-port': {type: 'string'},
      community: {type: 'string'},
      verbose: {type: 'boolean'},
    },
  });
  const address = positionals.join(' ');
  if (!isIPv4(address)) {
    throw new Error(`ADDRESS must be one IPv4 address, got "${address}"`);
  }
  const ippPort = parsePort('--ipp-port', values['ipp-port']);
  const snmpPort = parsePort('--snmp-port', values['snmp-port']);
  const hasOnePort = (ippPort === undefined) !== (snmpPort === undefined);
  const preferredProtocol = hasOnePort ? (ippPort ? 'ipp' : 'snmp') : null;
  return {
    target: {address, snmpCommunity: values.community, preferredProtocol},
    ports: {ippPort, snmpPort},
    isVerbose: values.verbose ?? false,
  };
}

async function runCommand({target, ports, isVerbose}: Command): Promise<void> {
  const traceLines: string[] = [];
  const reader = createPrinterReader(nodeSockets, {
    ...ports,
    onTrace: (protocol, message) => traceLines.push(`${protocol}: ${message}`),
  });
  const result = await reader.readPrinter(target);
  if (isVerbose || !result.isSuccess) {
    console.error(traceLines.join('\n'));
  }
  if (result.isSuccess) {
    console.log(JSON.stringify(createReport(result.reading), null, 2));
  } else {
    console.error(`Reading ${target.address} failed: ${result.failure}`);
    process.exitCode = EXIT_READ_FAILED;
  }
}

try {
  runCommand(parseCommand());
} catch (error) {
  console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`);
  process.exitCode = EXIT_USAGE;
}
