// Runs the dev server on a new, empty database and media directory, for browser tests.
import { rm } from 'node:fs/promises';
import { resolvePackagePath } from '../src/packagePaths';
import { DEFAULT_DATABASE_URL, replaceDatabaseName, runServerStatement } from './localPostgres';

const DATABASE_NAME = 'toran_disposable';

const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
const mediaDirectory = resolvePackagePath('dev/storage/disposable');
await runServerStatement(serverUrl, `drop database if exists ${DATABASE_NAME} with (force)`);
await rm(mediaDirectory, { recursive: true, force: true });

process.env.DATABASE_URL = replaceDatabaseName(serverUrl, DATABASE_NAME);
process.env.MEDIA_DIRECTORY = mediaDirectory;
await import('./main');
