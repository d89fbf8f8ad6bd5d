import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseInventoryFile} from '../../src/features/transfer/parseInventory';
import {createCsvReport} from './csvReport';

const USAGE = 'Usage: npm run --silent validate-csv -- FILE';
const EXIT_INVALID = 1;
const EXIT_USAGE = 2;

function readInputFile(args: string[]): Uint8Array {
  if (args.length !== 1) {
    throw new Error(`Expected one FILE argument, got ${args.length}`);
  }
  // npm runs a script in the package's directory, and passes the caller's in INIT_CWD.
  return readFileSync(resolve(process.env.INIT_CWD ?? '', args[0]));
}

function printReport(bytes: Uint8Array): void {
  const parsed = parseInventoryFile(bytes);
  console.log(JSON.stringify(createCsvReport(parsed), null, 2));
  for (const {row, message} of parsed.notices) {
    console.error(row === null ? `Note: ${message}` : `Note, row ${row}: ${message}`);
  }
  process.exitCode = parsed.errors.length > 0 ? EXIT_INVALID : 0;
}

try {
  printReport(readInputFile(process.argv.slice(2)));
} catch (error) {
  console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`);
  process.exitCode = EXIT_USAGE;
}
