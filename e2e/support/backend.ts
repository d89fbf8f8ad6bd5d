import {randomBytes} from 'node:crypto';
import {grantPro, inviteMember, signIn} from '../../dev/api/accounts';
import type {Account, SignInTarget} from '../../dev/api/accounts';
import {startSmtpSink} from '../../dev/mail/smtpSink';
import {resolveDevServerBinary} from '../../dev/server/cargo';
import {createTestDatabase, type TestDatabase} from '../../dev/server/database';
import {startServer, type ServerOptions, type ServerProcess} from '../../dev/server/serverProcess';

export type BackendOptions = Partial<ServerOptions>;

/** A server process with a database and an SMTP sink of its own, all on ephemeral ports. */
export interface Backend extends SignInTarget {
  server: ServerProcess;
  database: TestDatabase;
  /** Signs in through the API. The address defaults to a unique one. */
  createAccount(options?: {email?: string; isPro?: boolean}): Promise<Account>;
  /** Invites the address and signs it in, which joins the owner's workspace. */
  createMember(owner: Account, email?: string): Promise<Account>;
  /** Starts another instance on the same database and sink. `stop` also ends it. */
  startInstance(options?: BackendOptions): Promise<ServerProcess>;
  stop(): Promise<void>;
}

export function createEmail(prefix = 'user'): string {
  return `${prefix}-${randomBytes(3).toString('hex')}@example.com`;
}

export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const binaryPath = options.binaryPath ?? resolveDevServerBinary();
  const database = await createTestDatabase();
  const inbox = await startSmtpSink();
  const instances: ServerProcess[] = [];

  async function startInstance(overrides: BackendOptions = {}): Promise<ServerProcess> {
    const defaults = {binaryPath, databaseUrl: database.url, smtpUrl: inbox.url};
    const instance = await startServer({...defaults, ...options, ...overrides});
    instances.push(instance);
    return instance;
  }

  async function stop(): Promise<void> {
    await Promise.all(instances.map(instance => instance.stop()));
    await Promise.all([inbox.stop(), database.drop()]);
  }

  const server = await startInstance().catch(async error => {
    await stop();
    throw error;
  });
  const target = {serverUrl: server.url, inbox};
  return {
    ...target,
    server,
    database,
    startInstance,
    stop,
    async createAccount({email = createEmail('owner'), isPro = false} = {}) {
      const account = await signIn(target, email);
      if (isPro) {
        await grantPro(account);
      }
      return account;
    },
    async createMember(owner, email = createEmail('member')) {
      await inviteMember(owner, email);
      return signIn(target, email);
    },
  };
}
