import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import journal from '../../migrations/meta/_journal.json';
import { createWorkerLogger } from '../logger';
import { resolvePackagePath } from '../packagePaths';
import { getOnlyRow, type Database } from './database';

export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  await migrate(database, { migrationsFolder: resolvePackagePath('migrations') });
  await runMigrations({ pgPool: database.$client, logger: createWorkerLogger(logger) });
}

async function hasMigrationsTable(database: Database): Promise<boolean> {
  const { rows } = await database.execute<{ name: string | null }>(
    sql`select to_regclass('drizzle.__drizzle_migrations') as name`,
  );
  return getOnlyRow(rows).name !== null;
}

export async function hasPendingMigrations(database: Database): Promise<boolean> {
  if (!(await hasMigrationsTable(database))) {
    return true;
  }
  const { rows } = await database.execute<{ count: number }>(
    sql`select count(*)::integer from drizzle.__drizzle_migrations`,
  );
  return getOnlyRow(rows).count < journal.entries.length;
}
