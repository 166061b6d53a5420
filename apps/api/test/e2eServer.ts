// Runs the dev server on a new, empty database and media directory, for browser tests.
// The job of FAILING_PROMPT goes to the failing fake, and every other to the built-in generator.
import { rm } from 'node:fs/promises';
import {
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
  runServerStatement,
} from '../dev/localPostgres';
import { startDevServer } from '../dev/startDevServer';
import { resolvePackagePath } from '../src/packagePaths';
import { createFakePosterGenerator } from './fakePosterGenerator';

const DATABASE_NAME = 'toran_disposable';

const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
const mediaDirectory = resolvePackagePath('dev/storage/disposable');
await runServerStatement(serverUrl, `drop database if exists ${DATABASE_NAME} with (force)`);
await rm(mediaDirectory, { recursive: true, force: true });

const environment = {
  ...process.env,
  DATABASE_URL: replaceDatabaseName(serverUrl, DATABASE_NAME),
  MEDIA_DIRECTORY: mediaDirectory,
};
const failingGenerator = createFakePosterGenerator('failed');

await startDevServer(environment, (builtInGenerator) => ({
  generatePosters: (input) =>
    input.prompt === process.env.FAILING_PROMPT
      ? failingGenerator.generatePosters(input)
      : builtInGenerator.generatePosters(input),
}));
