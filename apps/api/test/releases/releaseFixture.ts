import { existsSync } from 'node:fs';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { resolvePackagePath } from '../../src/packagePaths';
import { runFile } from '../production/installRelease';

/** Comments, psql commands, and session settings, some of which older PostgreSQL versions refuse. */
const BOILERPLATE = /^(--|\\(un)?restrict |SET \w+ = ).*\n+/gm;

export function getFixtureDirectory(version) {
  return resolvePackagePath(`test/releases/${version}`);
}

/** Uses a connection of its own, because a dump changes the session's `search_path`. */
export async function runSql(databaseUrl, statements) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(statements).finally(() => client.end());
}

/** Writes the schema and the rows of every table, including those of the job queue. */
export async function dumpDatabase(databaseUrl, directory) {
  const options = ['--column-inserts', '--rows-per-insert=100', '--no-owner', '--no-privileges'];
  const { stdout } = await runFile('pg_dump', [...options, databaseUrl], { maxBuffer: 10_000_000 });
  await writeFile(join(directory, 'database.sql'), stdout.replace(BOILERPLATE, ''));
}

/** Replaces the database and the media of a test context with those that `version` wrote. */
export async function restoreRelease(version, { DATABASE_URL, MEDIA_DIRECTORY }) {
  const directory = getFixtureDirectory(version);
  await runSql(
    DATABASE_URL,
    `drop schema public, drizzle, graphile_worker cascade;
    create schema public;
    set check_function_bodies = false;
    ${await readFile(join(directory, 'database.sql'), 'utf8')}`,
  );
  if (existsSync(join(directory, 'users'))) {
    await cp(join(directory, 'users'), join(MEDIA_DIRECTORY, 'users'), { recursive: true });
  }
}
