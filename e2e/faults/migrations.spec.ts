import {readdirSync} from 'node:fs';
import path from 'node:path';
import {getSnapshot} from '../../dev/api/accounts';
import {SERVER_DIRECTORY} from '../../dev/paths';
import {createTestDatabase} from '../../dev/server/database';
import {expect, test} from './support/fixtures';
import {createWorkspace} from './support/writes';

const MIGRATION_COUNT = readdirSync(path.join(SERVER_DIRECTORY, 'migrations')).length;

test('two instances that start on an empty database apply each migration once', async ({
  backend,
}) => {
  const database = await createTestDatabase();
  const options = {databaseUrl: database.url, env: {RUST_LOG: 'info'}};
  try {
    const instances = await Promise.all([options, options].map(backend.startInstance));

    const appliedCounts = instances.map(instance =>
      Number(instance.getOutput().match(/"applied_migration_count":(\d+)/)[1]),
    );
    expect(appliedCounts.sort()).toEqual([0, MIGRATION_COUNT]);
  } finally {
    await database.drop();
  }
});

// MySQL commits DDL at once, so a crash can separate a migration from the row that records it.
test('a migration that ran without being recorded runs again and keeps the data', async ({
  backend,
}) => {
  const {owner, cartridgeId} = await createWorkspace(backend);
  await backend.database.query('DELETE FROM __diesel_schema_migrations');

  await backend.server.restart();

  expect((await getSnapshot(owner)).cartridges).toMatchObject([{id: cartridgeId}]);
});
