import { loadContent } from '../../src/catalog/content/loadContent';
import { createCopyComposer } from '../../src/generation/copies/createCopyComposer';
import { migrateDatabase } from '../../src/persistence/migrations';
import { loadMusicLibrary } from '../../src/providers/musicLibrary';
import { seedCatalog } from '../../src/services/catalogSeeding';
import { loadPartialCatalog } from '../partialCatalog';
import { createTestContext } from '../testContext';
import { restoreRelease, runSql } from './releaseFixture';

/**
 * Restores the fixture of `version`, and does what `npm run migrate` does. `preparationSql` runs
 * in between, on the schema of that release.
 */
export async function upgradeRelease(version, preparationSql = '') {
  const context = await createTestContext();
  const { config, database, logger } = context;
  const catalog = loadPartialCatalog(['hi'], ['4:5']);
  await restoreRelease(version, config);
  await runSql(config.DATABASE_URL, preparationSql);
  await migrateDatabase(database, logger);
  await seedCatalog(database, catalog);

  const dependencies = {
    ...context.dependencies,
    catalog,
    musicLibrary: loadMusicLibrary(),
    copyComposer: createCopyComposer(loadContent()),
  };
  const client = context.createClient(dependencies);

  /** Sends a request in the session that `user` opened before the upgrade. */
  async function sendRequest({ refreshToken }, method, path, body = undefined, headers = {}) {
    const session = await client.post('/auth/refresh').send({ refreshToken }).expect(200);
    const { accessToken } = session.body;
    return client[method](path).auth(accessToken, { type: 'bearer' }).set(headers).send(body);
  }

  return { database, dependencies, client, sendRequest };
}
