import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { replaceDatabaseName, runServerStatement } from '../dev/localPostgres';
import { createSandboxPurchaseVerifier } from '../dev/sandboxPurchaseVerifier';
import { createApp } from '../src/app';
import { appConfigSchema, parseConfig } from '../src/config/config';
import { createLogger } from '../src/logger';
import { createDatabase } from '../src/persistence/database';
import { createDirectoryMediaStorage } from '../src/providers/mediaStorage';
import { createDirectoryPreviewCache } from '../src/providers/previewCache';
import { seedCatalog } from '../src/services/catalogSeeding';
import { generateRandomCode } from '../src/services/codes';
import { createFakeCatalog } from './fakeCatalog';
import { createFakePosterGenerator } from './fakePosterGenerator';
import { buyProduct } from './fixtures';
import { TEST_MUSIC_LIBRARY } from './videoFixtures';

let nextPhoneNumber = 9_000_000_000 + randomInt(1_000_000);

export function generateEmail() {
  return `owner-${randomBytes(6).toString('hex')}@example.com`;
}

export function generatePhone() {
  return `+91${nextPhoneNumber++}`;
}

function toRecipient(destination) {
  return destination.includes('@') ? { email: destination } : { phone: destination };
}

/** Creates a database and a media directory, which are removed after the calling test file. */
export async function createTestContext(catalog = createFakeCatalog()) {
  const { serverUrl, templateName } = inject('postgres');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await runServerStatement(serverUrl, `create database ${databaseName} template ${templateName}`);

  const config = parseConfig(appConfigSchema, {
    DATABASE_URL: replaceDatabaseName(serverUrl, databaseName),
    AUTH_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'toran-media-')),
    CODES_PER_ADDRESS_PER_HOUR: '10000',
    VERIFICATIONS_PER_ADDRESS_PER_HOUR: '10000',
  });
  const logger = createLogger('silent');
  const database = createDatabase(config.DATABASE_URL, logger);
  afterAll(async () => {
    await database.$client.end();
    await runServerStatement(serverUrl, `drop database ${databaseName} with (force)`);
    await rm(config.MEDIA_DIRECTORY, { recursive: true });
  });
  await seedCatalog(database, catalog);

  const sentCodes = new Map();
  const codeSender = {
    sendCode: async (destination, code) => void sentCodes.set(destination, code),
  };
  const dependencies = {
    config,
    logger,
    database,
    catalog,
    mediaStorage: createDirectoryMediaStorage(config.MEDIA_DIRECTORY),
    musicLibrary: TEST_MUSIC_LIBRARY,
    isRenderingAvailable: true,
    previewCache: createDirectoryPreviewCache(config, logger),
    previewRenderer: { render: async () => Buffer.from('preview'), stop: async () => {} },
    copyComposer: {
      composeCopy: async ({ document, aspect, language }) => ({
        layersJson: { ...document, aspect, language },
        keptTexts: [],
      }),
    },
    posterGenerator: createFakePosterGenerator(),
    smsSender: codeSender,
    emailSender: codeSender,
    purchaseVerifier: createSandboxPurchaseVerifier(database),
    generateSignInCode: generateRandomCode,
  };
  const server = createApp(dependencies).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => void server.close());
  const anonymousClient = supertest(server);

  /** An anonymous client of another app instance on the same database. */
  function createClient(overrides) {
    const mergedConfig = { ...config, ...overrides.config };
    return supertest(createApp({ ...dependencies, ...overrides, config: mergedConfig }));
  }

  /** `destination` is a phone number or an e-mail address. */
  async function requestCode(destination) {
    await anonymousClient.post('/auth/code').send(toRecipient(destination)).expect(200);
    return sentCodes.get(destination);
  }

  /** Returns the session, with a `client` that sends its access token. */
  async function signIn(destination = generatePhone(), password = undefined) {
    const code = await requestCode(destination);
    const { body } = await anonymousClient
      .post('/auth/verify')
      .send({ ...toRecipient(destination), code, password })
      .expect(200);
    return { ...body, client: supertest.agent(server).auth(body.accessToken, { type: 'bearer' }) };
  }

  async function signInWithProduct(productId = 'credits-20') {
    const session = await signIn();
    await buyProduct(session.client, productId);
    return session;
  }

  return {
    config,
    database,
    logger,
    dependencies,
    server,
    sentCodes,
    anonymousClient,
    createClient,
    requestCode,
    signIn,
    signInWithProduct,
  };
}
