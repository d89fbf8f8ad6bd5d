/**
 * Bundles both phone entry points for iOS and Android and compiles them to Hermes bytecode. Fails
 * when a release bundle holds a module from dev/.
 */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {findDevModules} from './bundleSources';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.output/bundles');
const REACT_NATIVE_CLI = require.resolve('@react-native-community/cli/build/bin.js');
const HERMESC = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const PLATFORMS = ['ios', 'android'];
const ENTRY_POINTS = [
  {name: 'release', file: 'index.js', expectsDevModules: false},
  // Its dev/ modules show that the source map check can find one.
  {name: 'debug', file: 'dev/phone/index.js', expectsDevModules: true},
];

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the paths of the bundled modules. */
function buildBundle(platform: string, entryFile: string, bundlePath: string): string[] {
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    // Both entry points use the production transform, so they share Metro's cache.
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ]);
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  for (const {name, file, expectsDevModules} of ENTRY_POINTS) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `${name}.${platform}.js`);
    const sources = buildBundle(platform, file, bundlePath);
    const devModules = findDevModules(sources, PROJECT_ROOT);
    const hasDevModules = devModules.length > 0;
    if (hasDevModules !== expectsDevModules) {
      throw new Error(
        `The ${platform} bundle of ${file} must hold ${expectsDevModules ? 'some' : 'no'} modules from dev/, but holds [${devModules.join(', ')}]`,
      );
    }
    const megabytes = (compileBundle(bundlePath) / 1e6).toFixed(1);
    console.log(
      `${platform} ${name}: ${sources.length} modules, ${devModules.length} from dev/, ${megabytes} MB of bytecode`,
    );
  }
}
