import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {SERVER_DIRECTORY} from '../paths';
import {settings} from '../settings';

type BinaryName = 'tonerly-dev-server' | 'tonerly-server';

/** Runs Cargo in the server's directory, and returns its standard output if it is captured. */
export function runCargo(args: string[], output: 'inherit' | 'pipe' = 'inherit'): string {
  const {error, status, stdout} = spawnSync('cargo', args, {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', output, 'inherit'],
  });
  if (error) {
    throw new Error(`Cannot run cargo (${error.message}). Install Rust: https://rustup.rs`);
  }
  if (status !== 0) {
    throw new Error(`"cargo ${args.join(' ')}" failed with status ${status}.`);
  }
  return stdout;
}

/** Returns the path of the built binary. */
export function buildServer(name: BinaryName, profile: 'dev' | 'release' = 'dev'): string {
  runCargo(['build', '--locked', '--bin', name, '--profile', profile]);
  const metadata = JSON.parse(runCargo(['metadata', '--no-deps', '--format-version=1'], 'pipe'));
  return path.join(metadata.target_directory, profile === 'dev' ? 'debug' : 'release', name);
}

/** Builds the development server, unless `TONERLY_SERVER_BINARY` names a binary. */
export function resolveDevServerBinary(): string {
  return settings.serverBinary || buildServer('tonerly-dev-server');
}
