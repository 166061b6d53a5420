import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/toran_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export function runServerStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const missingDatabaseCode = '3D000';
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== missingDatabaseCode) {
      throw error;
    }
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runServerStatement(databaseUrl, `create database ${pg.escapeIdentifier(databaseName)}`);
  }
}

/** One line, without the password of `databaseUrl`. */
export function describeConnectionFailure(databaseUrl: string, error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/toran_dev.`;
}
