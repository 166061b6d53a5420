import { access, constants, mkdir } from 'node:fs/promises';
import type { z } from 'zod';
import { parseConfig } from './config/config';
import type { Database } from './persistence/database';
import { hasPendingMigrations } from './persistence/migrations';

/** The operator gets one line, because a stack trace adds nothing to a wrong setting. */
function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** A refused connection to a host with several addresses has a code and no message. */
function describeError(error: unknown): string | undefined {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code;
}

export function readConfigOrExit<Config>(schema: z.ZodType<Config>): Config {
  try {
    return parseConfig(schema, process.env);
  } catch (error) {
    return exitWithMessage((error as Error).message);
  }
}

export async function exitUnlessReachable(database: Database): Promise<void> {
  try {
    await database.$client.query('select 1');
  } catch (error) {
    exitWithMessage(`Cannot connect to DATABASE_URL: ${describeError(error)}`);
  }
}

export async function exitUnlessMigrated(database: Database): Promise<void> {
  await exitUnlessReachable(database);
  if (await hasPendingMigrations(database)) {
    exitWithMessage('The database lacks migrations of this build. Run npm run migrate.');
  }
}

/** Creates `mediaDirectory` if it is missing. */
export async function exitUnlessWritable(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    exitWithMessage(`Cannot write to MEDIA_DIRECTORY: ${describeError(error)}`);
  }
}
