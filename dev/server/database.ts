import {randomBytes} from 'node:crypto';
import {createConnection, type Connection} from 'mysql2/promise';
import {settings} from '../settings';

export interface TestDatabase {
  url: string;
  /** Runs SQL, to arrange what the API cannot, such as an expired sign-in code. */
  query<Row = Record<string, unknown>>(sql: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

/** Connects to the database server of `databaseUrl` without selecting a database. */
async function connectToServer(databaseUrl: string): Promise<Connection> {
  if (!URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form mysql://USER:PASSWORD@HOST:PORT/DATABASE.');
  }
  const url = new URL(databaseUrl);
  url.pathname = '';
  url.search = '';
  try {
    return await createConnection({uri: url.href, connectTimeout: 5_000, timezone: 'Z'});
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to MySQL at ${url.host} as "${url.username}" (${message || code}). ` +
        'Start MySQL, or copy .env.example to .env and set DATABASE_URL.',
    );
  }
}

export async function checkDatabaseServer(databaseUrl: string): Promise<void> {
  const connection = await connectToServer(databaseUrl);
  await connection.end();
}

/** Creates an empty database with a random name. The server migrates it when it starts. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `tonerly_e2e_${randomBytes(8).toString('hex')}`;
  const connection = await connectToServer(settings.testDatabaseUrl);
  await connection.query('CREATE DATABASE ?? CHARACTER SET utf8mb4', [name]);
  await connection.query('USE ??', [name]);
  const url = new URL(settings.testDatabaseUrl);
  url.pathname = name;
  return {
    url: url.href,
    async query<Row>(sql: string, values: unknown[] = []) {
      const [rows] = await connection.query(sql, values);
      return rows as Row[];
    },
    async drop() {
      await connection.query('DROP DATABASE ??', [name]);
      await connection.end();
    },
  };
}
