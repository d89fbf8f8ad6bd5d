import {createRuntime, type Runtime} from '../../src/runtime';
import type {Session, SyncResponse} from '../../src/services/api/types';
import {createFakeServices, type FakeServices} from '../fakes/createFakeServices';
import {buildSession, buildSnapshot} from './builders';
import {createStubServer, type StubServer} from './createStubServer';

export interface TestAppOptions {
  /** The server's workspace. The default is an empty free one. */
  records?: Partial<SyncResponse>;
  /** Null stays signed out. The default is the owner's session. */
  session?: Session | null;
  services?: FakeServices;
}

export interface TestApp extends StubServer {
  runtime: Runtime;
  store: Runtime['store'];
  services: FakeServices;
}

const runtimes: Runtime[] = [];

afterEach(() => {
  runtimes.splice(0).forEach(runtime => runtime.stop());
});

/** The real store and sync engine over fake services and a stub server, not started yet. */
export function createTestApp({
  records,
  services = createFakeServices(),
}: TestAppOptions = {}): TestApp {
  const server = createStubServer(
    buildSnapshot(records),
    () => runtime.store.getState().queue.accepted,
  );
  const runtime: Runtime = createRuntime(services, () => server.api);
  runtimes.push(runtime);
  return {...server, runtime, store: runtime.store, services};
}

/** Resolves once the app is signed in and has pulled `records`. */
export async function startTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const {session = buildSession()} = options;
  const app = createTestApp(options);
  await app.runtime.start();
  if (session) {
    await app.runtime.sync.beginSession(session);
    await app.runtime.sync.syncNow();
  }
  return app;
}
