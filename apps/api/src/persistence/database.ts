import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or one of its transactions. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/**
 * Drizzle's transaction on a pool never releases a client whose `begin` fails, so restarts of
 * PostgreSQL would exhaust the pool. This runs Drizzle's transaction on a client that it releases.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (runStatements, config) => {
    const client = await pool.connect();
    try {
      const database = databasesByClient.get(client) ?? drizzle({ ...DRIZZLE_OPTIONS, client });
      databasesByClient.set(client, database);
      return await database.transaction(runStatements, config);
    } finally {
      client.release();
    }
  };
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  // Without these listeners, a dropped connection would end the process.
  function logConnectionError(error: Error): void {
    logger.error({ error }, 'A database connection failed');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const database = drizzle({ ...DRIZZLE_OPTIONS, client: pool });
  database.transaction = createTransactionRunner(pool);
  return database;
}

/** For statements that always return a row, such as an aggregate or an unconditional insert. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
