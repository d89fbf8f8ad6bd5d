import {WebSocket} from 'ws';
import {requestCode, type SignInTarget} from '../../dev/api/accounts';
import {signInAndSync} from '../../dev/api/signInAndSync';
import {createFakeServices, type FakeServices} from '../../dev/fakes/createFakeServices';
import {createRuntime, type Runtime} from '../../src/runtime';
import type {createApi} from '../../src/services/api/createApi';

// Node 20 has no global WebSocket.
globalThis.WebSocket ??= WebSocket as unknown as typeof globalThis.WebSocket;

export interface HeadlessAppOptions {
  account?: {email: string};
  /** Pass a stopped app's `storage` and `secureStorage` to restart it, or a proxy's `serverUrl`. */
  services?: Partial<FakeServices>;
  createApiClient?: typeof createApi;
}

/** The app's real store, sync and storage code on Node, without screens. */
export interface HeadlessApp extends Runtime {
  services: FakeServices;
}

export async function startHeadlessApp(
  target: SignInTarget,
  {account, services: overrides, createApiClient}: HeadlessAppOptions = {},
): Promise<HeadlessApp> {
  const services = {...createFakeServices(), serverUrl: target.serverUrl, ...overrides};
  const runtime = createRuntime(services, createApiClient);
  await runtime.start();
  if (account) {
    const {email} = account;
    await signInAndSync(runtime, {email, code: await requestCode(target, email)});
  }
  return {...runtime, services};
}
