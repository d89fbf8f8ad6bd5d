import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {copyFile, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {SERVER_DIRECTORY} from '../../../dev/paths';
import {LOOPBACK_HOST} from '../../../dev/ports';

const CONFIG_FILE_NAME = 'schemathesis.toml';
const REPORT_FILE_NAME = 'report.har';
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

export const RUN_TIMEOUT_MS = 300_000;

export interface SchemathesisOptions {
  serverUrl: string;
  token: string;
  /** Such as `PUT /printers/{id}`. */
  operations: string[];
  /** The values of each dictionary that `schemathesis.toml` names. */
  dictionaries: Record<string, string[]>;
}

interface HarEntry {
  request: {method: string; url: string};
  response: {status: number};
}

async function runProcess(args: string[], directory: string, token: string): Promise<void> {
  const child = spawn('schemathesis', args, {
    cwd: directory,
    env: {...process.env, SESSION_TOKEN: token, no_proxy: LOOPBACK_HOST},
    timeout: RUN_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let output = '';
  [child.stdout, child.stderr].forEach(stream => stream.on('data', chunk => (output += chunk)));
  const [exitCode, signal] = await once(child, 'close').catch(error => {
    throw new Error(`Cannot run schemathesis (${error.message}). See docs/development.md.`);
  });
  if (exitCode !== 0) {
    throw new Error(`schemathesis exited with ${exitCode ?? signal}.\n${output}`);
  }
}

async function readSuccessfulOperations(reportPath: string): Promise<string[]> {
  const entries: HarEntry[] = JSON.parse(await readFile(reportPath, 'utf8')).log.entries;
  const operations = entries
    .filter(({response}) => response.status >= 200 && response.status < 300)
    .map(({request}) => {
      return `${request.method} ${new URL(request.url).pathname.replace(UUID_PATTERN, '{id}')}`;
    });
  return [...new Set(operations)];
}

/** Resolves to the operations that answered 2xx at least once, and rejects when a check fails. */
export async function runSchemathesis(options: SchemathesisOptions): Promise<string[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tonerly-schemathesis-'));
  try {
    await copyFile(path.join(__dirname, CONFIG_FILE_NAME), path.join(directory, CONFIG_FILE_NAME));
    for (const [name, values] of Object.entries(options.dictionaries)) {
      const lines = values.map(value => `"${value}"\n`);
      await writeFile(path.join(directory, `${name}.dict`), lines.join(''));
    }
    const args = [
      `--config-file=${CONFIG_FILE_NAME}`,
      'run',
      path.join(SERVER_DIRECTORY, 'openapi.json'),
      `--url=${options.serverUrl}`,
      `--report-har-path=${REPORT_FILE_NAME}`,
      ...options.operations.map(operation => `--include-name=${operation}`),
    ];
    await runProcess(args, directory, options.token);
    return await readSuccessfulOperations(path.join(directory, REPORT_FILE_NAME));
  } finally {
    await rm(directory, {recursive: true});
  }
}
