import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { resolvePackagePath } from '../../src/packagePaths';

/** The migrator skips every migration whose `when` is not later than the last applied one. */
const JOURNAL = { entries: [{ tag: '0000_create_initial_schema', when: 1799622969598 }] };

async function applyInitialMigration(database) {
  const directory = await mkdtemp(join(tmpdir(), 'toran-migrations-'));
  await cp(resolvePackagePath('migrations'), directory, { recursive: true });
  await writeFile(join(directory, 'meta/_journal.json'), JSON.stringify(JOURNAL));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

/** Replaces the tables of `database` with the schema and the rows of release 1.0.0. */
export async function restoreRelease1(database) {
  await database.$client.query('drop schema public, drizzle cascade; create schema public');
  await applyInitialMigration(database);
  await database.$client.query(await readFile(new URL('rows.sql', import.meta.url), 'utf8'));
}
