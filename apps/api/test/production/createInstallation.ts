import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import {
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
  runServerStatement,
} from '../../dev/localPostgres';
import packageJson from '../../package.json';
import { startApiProcess, startProcess } from '../serverProcess';
import { installRelease, runFile } from './installRelease';
import { generateSecret, startOperatorHooks } from './operatorHooks';

/** Returns the URL of an empty database, which is dropped after the calling test file. */
export async function createEmptyDatabase() {
  const serverUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  const databaseName = `toran_test_production_${randomBytes(4).toString('hex')}`;
  await runServerStatement(serverUrl, `create database ${databaseName}`);
  afterAll(() => runServerStatement(serverUrl, `drop database ${databaseName} with (force)`));
  return replaceDatabaseName(serverUrl, databaseName);
}

/** Installs the production build outside the checkout, with an empty database and local hooks. */
export async function createInstallation() {
  const directory = await mkdtemp(join(tmpdir(), 'toran-production-'));
  afterAll(() => rm(directory, { recursive: true }));
  await installRelease(directory);

  const hooks = await startOperatorHooks();
  const environment = {
    ...hooks.environment,
    PATH: process.env.PATH,
    PORT: '0',
    LOG_LEVEL: 'debug',
    DATABASE_URL: await createEmptyDatabase(),
    MEDIA_DIRECTORY: join(directory, 'media'),
    AUTH_SECRET: generateSecret(),
    // Required, and contacted only for a code by e-mail.
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'codes@toran.example',
  };
  const processes = [];
  afterAll(() => Promise.all(processes.map(({ stop }) => stop('SIGKILL'))));

  function getEntryPath(scriptName) {
    return join(directory, packageJson.scripts[scriptName].split(' ').at(-1));
  }

  /** Resolves when the script succeeds, and rejects with its `code` and `stderr` otherwise. */
  function runScript(scriptName, overrides = {}) {
    const options = { cwd: directory, env: { ...environment, ...overrides }, timeout: 240_000 };
    return runFile('npm', ['run', '--silent', scriptName], options);
  }

  function startWorker(overrides = {}) {
    const worker = startProcess(getEntryPath('start:worker'), { ...environment, ...overrides });
    processes.push(worker);
    return worker;
  }

  async function startApi(overrides = {}) {
    const api = await startApiProcess(getEntryPath('start'), { ...environment, ...overrides });
    processes.push(api);
    const anonymousClient = supertest(api.url);

    /** Returns the session, with a `client` that sends its access token. */
    async function verifyCode(input) {
      const { body } = await anonymousClient.post('/auth/verify').send(input).expect(200);
      return {
        ...body,
        client: supertest.agent(api.url).auth(body.accessToken, { type: 'bearer' }),
      };
    }

    async function signIn(phone) {
      await anonymousClient.post('/auth/code').send({ phone }).expect(200);
      return verifyCode({ phone, code: hooks.codesByPhone.get(phone) });
    }

    return { ...api, anonymousClient, verifyCode, signIn };
  }

  /** Pays in the store, and returns the body for `POST /purchases/verify`. */
  function payForProduct(productId, expiresAt = undefined) {
    const storeTransactionId = `GPA.${randomUUID()}`;
    hooks.storeTransactions.set(storeTransactionId, { productId, expiresAt });
    return { productId, storeTransactionId };
  }

  return { directory, environment, hooks, runScript, startApi, startWorker, payForProduct };
}
