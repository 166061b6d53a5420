import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { getExport } from '../test/exportFixtures';
import { buildPurchase, createMedia, getOutcome } from '../test/fixtures';
import { startHookServer, startSmtpServer } from '../test/localServers';
import { startProcess } from '../test/serverProcess';
import { createTestContext, generateEmail, generatePhone } from '../test/testContext';
import { createRender, createVideoDesign, requestRender } from '../test/videoFixtures';
import { resolvePackagePath } from './packagePaths';

const { config, dependencies, signIn } = await createTestContext();
const runFile = promisify(execFile);
const SERVER_PATH = resolvePackagePath('dist/server.js');

beforeAll(() => runFile('npm', ['run', 'build'], { cwd: resolvePackagePath('') }), 120_000);

/** Returns a complete production environment, whose SMS hook and SMTP server are local. */
async function createEnvironment() {
  const smsMessages = [];
  const smtpServer = await startSmtpServer();
  const environment = {
    PORT: '0',
    DATABASE_URL: config.DATABASE_URL,
    MEDIA_DIRECTORY: config.MEDIA_DIRECTORY,
    AUTH_SECRET: config.AUTH_SECRET,
    SMS_HOOK_SECRET: 's'.repeat(32),
    SMS_HOOK_URL: await startHookServer((request, response) => {
      smsMessages.push(JSON.parse(request.body));
      response.sendStatus(204);
    }),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'codes@toran.example',
  };
  return { environment, smsMessages, emailMessages: smtpServer.messages };
}

async function startBuiltServer(overrides = {}) {
  const { environment, ...messages } = await createEnvironment();
  const api = startProcess(SERVER_PATH, { ...environment, ...overrides });
  onTestFinished(() => api.stop());
  const { port } = await api.waitForLog('Listening');
  return { ...messages, client: supertest(`http://127.0.0.1:${port}`) };
}

function startBuiltWorker() {
  const { DATABASE_URL, MEDIA_DIRECTORY } = config;
  const environment = { DATABASE_URL, MEDIA_DIRECTORY, PATH: process.env.PATH };
  const worker = startProcess(resolvePackagePath('dist/worker.js'), environment);
  onTestFinished(() => worker.stop());
}

async function postPurchase(client, purchase) {
  const { accessToken } = await signIn();
  return client.post('/purchases/verify').auth(accessToken, { type: 'bearer' }).send(purchase);
}

test('the built server refuses to start without its secrets, and names them', async () => {
  const { AUTH_SECRET, SMS_HOOK_SECRET, SMTP_URL, ...environment } = (await createEnvironment())
    .environment;

  await expect(
    runFile(process.execPath, [SERVER_PATH], { env: environment }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/AUTH_SECRET.+SMS_HOOK_SECRET.+SMTP_URL/),
  });
});

test('the built server accepts the code that it sent', async () => {
  const { client, smsMessages } = await startBuiltServer();
  const phone = generatePhone();
  await client.post('/auth/code').send({ phone }).expect(200);

  const response = await client.post('/auth/verify').send({ phone, code: smsMessages[0].code });

  expect(getOutcome(response)).toBe('200');
});

test('the built server refuses the fixed development code', async () => {
  const { client } = await startBuiltServer();
  const phone = generatePhone();
  await client.post('/auth/code').send({ phone }).expect(200);

  const response = await client.post('/auth/verify').send({ phone, code: '123456' });

  expect(getOutcome(response)).toBe('422 code_invalid');
});

test('the built server sends an e-mail code through SMTP_URL', async () => {
  const { client, emailMessages } = await startBuiltServer();
  const email = generateEmail();

  await client.post('/auth/code').send({ email }).expect(200);

  expect(emailMessages).toMatchObject([{ recipients: [email] }]);
});

test('without PURCHASE_VERIFY_URL, the built server accepts no sandbox id', async () => {
  const { client } = await startBuiltServer();

  expect(getOutcome(await postPurchase(client, buildPurchase()))).toBe(
    '503 purchase_verification_failed',
  );
});

test('with PURCHASE_VERIFY_URL, the built server follows its verdict on a sandbox id', async () => {
  const { client } = await startBuiltServer({
    PURCHASE_VERIFY_URL: await startHookServer((_request, response) =>
      response.json({ status: 'rejected' }),
    ),
    PURCHASE_VERIFY_SECRET: 'p'.repeat(32),
  });

  expect(getOutcome(await postPurchase(client, buildPurchase()))).toBe('422 purchase_rejected');
});

test('the built server renders a picture in its threads', async () => {
  const { client } = await startBuiltServer();
  const { accessToken } = await signIn();
  const { body } = await client.get('/occasions').auth(accessToken, { type: 'bearer' });

  const response = await client.get(body.items.find(({ id }) => id === 'pongal').thumbnailUrl);

  expect([response.status, response.type]).toEqual([200, 'image/webp']);
});

test('the built worker removes the files of a deleted account', async () => {
  const { client, user } = await signIn();
  const filePath = dependencies.mediaStorage.getFilePath(user.id, (await createMedia(client)).id);
  await client.delete('/account').expect(204);
  startBuiltWorker();

  await expect.poll(() => existsSync(filePath), { timeout: 20_000 }).toBe(false);
});

test('the built worker renders a video', async () => {
  const { client } = await signIn();
  const render = await createRender(client, await createVideoDesign(client), {
    quality: 'standard',
  });
  startBuiltWorker();

  await expect
    .poll(() => getExport(client, render), { interval: 250, timeout: 25_000 })
    .toMatchObject({ status: 'ready', thumbnailUrl: expect.any(String) });
});

test('without ffmpeg, the built server starts and refuses a render', async () => {
  const { client } = await startBuiltServer({ PATH: config.MEDIA_DIRECTORY });
  const owner = await signIn();
  const design = await createVideoDesign(owner.client);

  const response = await requestRender(client, design).auth(owner.accessToken, { type: 'bearer' });

  expect(getOutcome(response)).toBe('503 rendering_unavailable');
});
