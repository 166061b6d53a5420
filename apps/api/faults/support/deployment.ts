import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger';
import { resolvePackagePath } from '../../src/packagePaths';
import { createDatabase } from '../../src/persistence/database';
import { migrateDatabase } from '../../src/persistence/migrations';
import { findOrCreateUser } from '../../src/persistence/users';
import { seedCatalog } from '../../src/services/catalogSeeding';
import { createSession } from '../../src/services/sessions';
import { buyProduct } from '../../test/fixtures';
import { createHookServer } from '../../test/localServers';
import { loadPartialCatalog } from '../../test/partialCatalog';
import { startApiProcess, startProcess } from '../../test/serverProcess';
import { waitForEmptyQueue } from './jobs';
import { createPostgresCluster } from './postgresCluster';

const SECRET = randomBytes(32).toString('hex');
const API_PATH = resolvePackagePath('dist/server.js');
const WORKER_PATH = resolvePackagePath('dist/worker.js');

export const INITIAL_BALANCE = 20;

export function createClient(api, { accessToken }) {
  return supertest.agent(api.url).auth(accessToken, { type: 'bearer' });
}

/**
 * Creates a PostgreSQL server, a media directory and `apiCount` built API processes, all of which are
 * removed after the calling test file. Further processes are killed after the test that starts them.
 */
export async function createDeployment({ apiCount = 1 } = {}) {
  const cluster = await createPostgresCluster();
  afterAll(cluster.remove);
  const logger = createLogger('silent');
  const database = createDatabase(cluster.url, logger);
  afterAll(() => database.$client.end());
  await migrateDatabase(database, logger);
  await seedCatalog(database, loadPartialCatalog(['en'], ['4:5']));

  const mediaDirectory = await mkdtemp(join(tmpdir(), 'toran-faults-'));
  afterAll(() => rm(mediaDirectory, { recursive: true }));
  const smsHook = await createHookServer((_request, response) => response.sendStatus(204));
  afterAll(smsHook.stop);
  const purchaseHook = await createHookServer((request, response) =>
    response.json({ ...JSON.parse(request.body), status: 'verified' }),
  );
  afterAll(purchaseHook.stop);
  const environment = {
    PATH: process.env.PATH,
    DATABASE_URL: cluster.url,
    MEDIA_DIRECTORY: mediaDirectory,
    AUTH_SECRET: SECRET,
    SMS_HOOK_URL: smsHook.url,
    SMS_HOOK_SECRET: SECRET,
    PURCHASE_VERIFY_URL: purchaseHook.url,
    PURCHASE_VERIFY_SECRET: SECRET,
    // Required, but no test sends an e-mail.
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'codes@toran.example',
  };
  const apis = await Promise.all(
    Array.from({ length: apiCount }, () => startApiProcess(API_PATH, environment)),
  );
  afterAll(() => Promise.all(apis.map((api) => api.stop('SIGKILL'))));

  async function startApi() {
    const api = await startApiProcess(API_PATH, environment);
    onTestFinished(() => api.stop('SIGKILL'));
    return api;
  }

  async function startWorker(overrides = {}) {
    const worker = startProcess(WORKER_PATH, { ...environment, ...overrides });
    onTestFinished(() => worker.stop('SIGKILL'));
    await worker.waitForLog('Waiting for jobs');
    return worker;
  }

  /** Returns the session of a new user with `INITIAL_BALANCE` credits, and a `client` of `apis[0]`. */
  async function signIn() {
    const email = `${randomBytes(6).toString('hex')}@example.com`;
    const user = await findOrCreateUser(database, { email });
    const session = await createSession(database, SECRET, user.id);
    const client = createClient(apis[0], session);
    await buyProduct(client, `credits-${INITIAL_BALANCE}`);
    return { ...session, client };
  }

  /** `pathSegments` are relative to the media directory. */
  async function listFileNames(...pathSegments) {
    const directory = join(mediaDirectory, ...pathSegments);
    return existsSync(directory) ? readdir(directory) : [];
  }

  /** Has a running worker run a task of its crontab now. */
  async function runTask(taskName) {
    await database.$client.query('select graphile_worker.add_job($1)', [taskName]);
    await waitForEmptyQueue(database, taskName);
  }

  return {
    cluster,
    database,
    mediaDirectory,
    apis,
    startApi,
    startWorker,
    signIn,
    listFileNames,
    runTask,
  };
}
