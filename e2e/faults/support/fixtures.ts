import {LOOPBACK_HOST} from '../../../dev/ports';
import {startBackend, type Backend} from '../../support/backend';
import {startFaultProxy, type FaultProxy} from '../../support/faultProxy';
import {expect, test as base} from '../../support/fixtures';

const DEFAULT_MYSQL_PORT = 3306;

export interface UrlProxy extends FaultProxy {
  /** The target's URL, with the proxy's host and port. */
  url: string;
}

interface ProxiedBackend extends Backend {
  databaseProxy: UrlProxy;
  smtpProxy: UrlProxy;
}

interface FaultFixtures {
  startProxy(targetUrl: string): Promise<UrlProxy>;
  proxiedBackend: ProxiedBackend;
  databaseProxy: UrlProxy;
  smtpProxy: UrlProxy;
}

export function getPort(url: string): number {
  return Number(new URL(url).port);
}

/** Each test has a `backend` of its own, whose server reaches MySQL and SMTP through proxies. */
export const test = base.extend<FaultFixtures>({
  async startProxy({}, provide) {
    const proxies: FaultProxy[] = [];
    await provide(async targetUrl => {
      const url = new URL(targetUrl);
      const proxy = await startFaultProxy(getPort(targetUrl) || DEFAULT_MYSQL_PORT, url.hostname);
      proxies.push(proxy);
      url.host = `${LOOPBACK_HOST}:${proxy.port}`;
      return {...proxy, url: url.href};
    });
    await Promise.all(proxies.map(proxy => proxy.stop()));
  },

  async proxiedBackend({startProxy}, provide, testInfo) {
    const backend = await startBackend();
    const databaseProxy = await startProxy(backend.database.url);
    const smtpProxy = await startProxy(backend.inbox.url);
    const databaseUrl = new URL(databaseProxy.url);
    // The proxy selects statements by their text.
    databaseUrl.searchParams.set('ssl_mode', 'disabled');
    await backend.server.stop();
    const server = await backend.startInstance({
      port: getPort(backend.serverUrl),
      databaseUrl: databaseUrl.href,
      smtpUrl: smtpProxy.url,
    });

    await provide({...backend, server, databaseProxy, smtpProxy});

    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server output', {body: server.getOutput()});
    }
    // A stalled transaction or a table lock would block DROP DATABASE.
    databaseProxy.setMode('refuse');
    await backend.database.query('UNLOCK TABLES');
    await backend.stop();
  },

  backend: ({proxiedBackend}, provide) => provide(proxiedBackend),
  databaseProxy: ({proxiedBackend}, provide) => provide(proxiedBackend.databaseProxy),
  smtpProxy: ({proxiedBackend}, provide) => provide(proxiedBackend.smtpProxy),
});

export {expect};
