import path from 'node:path';
import type {InlineConfig, PluginOption, ServerOptions} from 'vite';
import {PROJECT_DIRECTORY} from '../../paths';
import {LOOPBACK_HOST, probePort} from '../../ports';
import {API_PATH, OFFLINE_COOKIE} from '../routes';
import {createDevRoutesPlugin, type DevRoutesOptions} from './devRoutesPlugin';
import {createWorkletsPlugin} from './workletsPlugin';

export interface PreviewOptions extends DevRoutesOptions {
  apiUrl: string;
  /** Defaults to an ephemeral port. */
  port?: number;
}

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

const BASE_CONFIG: InlineConfig = {
  configFile: false,
  root: path.join(PROJECT_DIRECTORY, 'dev/preview'),
  logLevel: 'warn',
  clearScreen: false,
};

/** Vite must load as an ES module: a static import here would have tsx convert it to CommonJS. */
function importVite(): Promise<typeof import('vite')> {
  return import('vite');
}

async function createCompilerPlugins(): Promise<PluginOption[]> {
  const {rnw} = await import('vite-plugin-rnw');
  return [createWorkletsPlugin(), rnw()];
}

async function createListenOptions({apiUrl, port}: PreviewOptions): Promise<ServerOptions> {
  return {
    host: LOOPBACK_HOST,
    port: await probePort(port),
    strictPort: true,
    proxy: {
      [API_PATH]: {
        target: apiUrl,
        ws: true,
        rewrite: url => url.slice(API_PATH.length),
        // Refuses the WebSocket of an offline phone. Its other requests never reach the proxy.
        bypass: request => (request.headers.cookie?.includes(OFFLINE_COOKIE) ? false : undefined),
      },
    },
  };
}

/** Serves the preview from source, with hot reloading. */
export async function startLivePreview(options: PreviewOptions): Promise<Preview> {
  const listenOptions = await createListenOptions(options);
  const vite = await importVite();
  const server = await vite.createServer({
    ...BASE_CONFIG,
    plugins: [createCompilerPlugins(), createDevRoutesPlugin(options)],
    server: {...listenOptions, warmup: {clientFiles: ['./main.ts', './phone/runApp.ts']}},
  });
  await server.listen();
  return {url: `http://${LOOPBACK_HOST}:${listenOptions.port}`, stop: () => server.close()};
}

/** The `development` mode keeps React's warnings, which the browser tests treat as failures. */
export async function buildPreview(
  outputDirectory: string,
  mode: 'development' | 'production' = 'development',
): Promise<void> {
  process.env.NODE_ENV = mode;
  const vite = await importVite();
  await vite.build({
    ...BASE_CONFIG,
    mode,
    logLevel: 'error',
    plugins: [createCompilerPlugins()],
    build: {outDir: outputDirectory, minify: false, reportCompressedSize: false},
  });
}

/** Serves the output of `buildPreview`, which later edits of the source do not affect. */
export async function startBuiltPreview(
  outputDirectory: string,
  options: PreviewOptions,
): Promise<Preview> {
  const listenOptions = await createListenOptions(options);
  const vite = await importVite();
  const server = await vite.preview({
    ...BASE_CONFIG,
    // Tests stop the API on purpose, and the proxy would log each failed request.
    logLevel: 'silent',
    plugins: [createDevRoutesPlugin(options)],
    build: {outDir: outputDirectory},
    preview: listenOptions,
  });
  return {url: `http://${LOOPBACK_HOST}:${listenOptions.port}`, stop: () => server.close()};
}
