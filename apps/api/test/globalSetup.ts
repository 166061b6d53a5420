import type { TestProject } from 'vitest/node';
import {
  DEFAULT_DATABASE_URL,
  describeConnectionFailure,
  replaceDatabaseName,
  runServerStatement,
} from '../dev/localPostgres';
import { createLogger } from '../src/logger';
import { createDatabase } from '../src/persistence/database';
import { migrateDatabase } from '../src/persistence/migrations';

declare module 'vitest' {
  interface ProvidedContext {
    postgres: { serverUrl: string; templateName: string };
  }
}

/** Migrates one template database, which each test file clones. */
export default async function setUpTemplateDatabase(project: TestProject) {
  const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const templateName = `toran_test_${process.pid}`;
  await runServerStatement(serverUrl, `create database ${templateName}`).catch((error) => {
    throw new Error(describeConnectionFailure(serverUrl, error));
  });

  const logger = createLogger('silent');
  const database = createDatabase(replaceDatabaseName(serverUrl, templateName), logger);
  await migrateDatabase(database, logger);
  await database.$client.end();
  project.provide('postgres', { serverUrl, templateName });

  return () => runServerStatement(serverUrl, `drop database ${templateName} with (force)`);
}
