import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

const TRIGGER_TIMINGS = { beforeCommit: 'initially immediate', duringCommit: 'initially deferred' };
const PAUSED_BACKENDS = `from pg_locks where locktype = 'advisory' and objid = 1 and not granted`;

/**
 * Blocks each transaction that inserts into `tableName`, with a trigger that waits for a lock.
 * If its process dies meanwhile, a transaction that is paused `beforeCommit` rolls back, and one
 * that is paused `duringCommit` commits.
 */
export async function pauseInserts({ cluster, database }, tableName, moment) {
  const pool = database.$client;
  const lockHolder = new pg.Client(cluster.url);
  // A test may stop the server.
  lockHolder.on('error', () => {});
  await lockHolder.connect();
  await lockHolder.query('select pg_advisory_lock(1)');
  await pool.query(`
    create function wait_for_lock() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock_shared(1); return null; end';
    create constraint trigger pause after insert on ${tableName} ${TRIGGER_TIMINGS[moment]}
      for each row execute function wait_for_lock()`);

  /** Resolves when the paused transactions have ended, because dropping the trigger waits for them. */
  async function resume() {
    await lockHolder.end();
    await pool.query('drop function if exists wait_for_lock cascade');
  }
  onTestFinished(resume);

  const countPaused = async () => (await pool.query(`select pid ${PAUSED_BACKENDS}`)).rowCount;
  return {
    resume,
    waitUntilPaused: (count = 1) => expect.poll(countPaused).toBeGreaterThanOrEqual(count),
    /** Closes the connections of the paused transactions, which roll back at either moment. */
    disconnect: () => pool.query(`select pg_terminate_backend(pid, 60000) ${PAUSED_BACKENDS}`),
  };
}
