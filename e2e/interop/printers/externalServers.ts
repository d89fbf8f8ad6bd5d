import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {chmodSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import net from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {LOOPBACK_HOST, probePort} from '../../../dev/ports';
import {type LoopbackServer, startSilentUdpServer} from '../../../dev/printers/loopbackServers';
import {waitUntil} from '../../../dev/waitUntil';

const START_TIMEOUT_MS = 50_000;

type StopProcess = () => Promise<void>;

/** Starts `command` and waits for `isReady`, which receives the output so far. */
async function startProcess(
  [command, ...args]: string[],
  isReady: (output: string) => boolean | Promise<boolean>,
  env: NodeJS.ProcessEnv = {},
): Promise<StopProcess> {
  const child = spawn(command, args, {
    env: {...process.env, ...env, PATH: `${process.env.PATH}:/usr/sbin`},
  });
  let output = '';
  [child.stdout, child.stderr].forEach(stream => stream.on('data', chunk => (output += chunk)));
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  const stop = async (): Promise<void> => {
    child.kill('SIGKILL');
    await exited;
  };
  try {
    await waitUntil(command, () => child.exitCode !== null || isReady(output), START_TIMEOUT_MS);
  } catch (error) {
    await stop();
    throw error;
  }
  if (child.exitCode !== null) {
    throw new Error(`${command} exited with code ${child.exitCode}: ${output}`);
  }
  return stop;
}

function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'tonerly-printer-'));
}

async function isListening(port: number): Promise<boolean> {
  const socket = net.connect(port, LOOPBACK_HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Starts Debian's snmpsim, which serves each snmprec recording under its key as the community. */
export async function startSnmpsim(recordings: Record<string, string>): Promise<LoopbackServer> {
  const directory = createTemporaryDirectory();
  const dataDirectory = path.join(directory, 'data');
  mkdirSync(dataDirectory);
  for (const [community, recording] of Object.entries(recordings)) {
    writeFileSync(path.join(dataDirectory, `${community}.snmprec`), recording);
  }
  // snmpsim refuses to run as root, so the user that it switches to must be able to write its cache.
  const isRoot = process.getuid?.() === 0;
  chmodSync(directory, isRoot ? 0o777 : 0o700);
  const probe = await startSilentUdpServer();
  await probe.stop();

  const stopProcess = await startProcess(
    [
      'snmpsimd',
      '--v2c-arch',
      `--data-dir=${dataDirectory}`,
      `--cache-dir=${directory}`,
      `--agent-udpv4-endpoint=${LOOPBACK_HOST}:${probe.port}`,
      ...(isRoot ? ['--process-user=nobody', '--process-group=nogroup'] : []),
    ],
    output => output.includes('Listening at'),
  );
  return {
    port: probe.port,
    async stop() {
      await stopProcess();
      rmSync(directory, {recursive: true});
    },
  };
}

/**
 * Starts CUPS's ippeveprinter on loopback, without DNS-SD. It cannot start without a system bus, so
 * it gets a private one, on which no mDNS daemon runs.
 */
export async function startIppeveprinter(args: string[]): Promise<LoopbackServer> {
  const directory = createTemporaryDirectory();
  const busPath = path.join(directory, 'bus');
  const busAddress = `unix:path=${busPath}`;
  const port = await probePort();
  const stopBus = await startProcess(
    ['dbus-daemon', '--session', '--nofork', `--address=${busAddress}`],
    () => existsSync(busPath),
  );
  const listenArgs = ['-r', 'off', '-n', 'localhost', '-p', String(port)];
  const stopPrinter = await startProcess(
    ['ippeveprinter', ...listenArgs, '-d', directory, '-K', directory, ...args, 'Interop'],
    () => isListening(port),
    {DBUS_SYSTEM_BUS_ADDRESS: busAddress},
  ).catch(async error => {
    await stopBus();
    throw error;
  });
  return {
    port,
    async stop() {
      await stopPrinter();
      await stopBus();
      rmSync(directory, {recursive: true});
    },
  };
}

/** Returns a handle to `server` whose `stop` leaves it running, for use by several tests. */
export function shareServer(server: LoopbackServer): LoopbackServer {
  return {port: server.port, stop: async () => undefined};
}
