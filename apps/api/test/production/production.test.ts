import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import packageJson from '../../package.json';
import { requestAiJob } from '../aiFixtures';
import { buildPurchase, getBalance, getOutcome } from '../fixtures';
import { createTemplateDesign } from '../releases/sampleAccounts';
import { generatePhone } from '../testContext';
import { createRender } from '../videoFixtures';
import { waitForStatus } from '../waitForStatus';
import { createEmptyDatabase, createInstallation } from './createInstallation';
import { runFile } from './installRelease';

const { directory, environment, hooks, runScript, startApi, startWorker, payForProduct } =
  await createInstallation();
const unmigratedDatabaseUrl = await createEmptyDatabase();
await runScript('migrate');
const worker = startWorker();
const api = await startApi();

async function signInWithCredits() {
  const session = await api.signIn(generatePhone());
  await session.client.post('/purchases/verify').send(payForProduct('credits-20')).expect(200);
  return session;
}

function expectRefusal(scriptName, overrides, message) {
  return expect(runScript(scriptName, overrides)).rejects.toMatchObject({
    code: 1,
    stderr: typeof message === 'string' ? `${message}\n` : expect.stringMatching(message),
  });
}

async function probeVideo(bytes) {
  const filePath = join(directory, 'export.mp4');
  await writeFile(filePath, bytes);
  const options = ['-v', 'error', '-count_packets', '-show_streams', '-of', 'json'];
  return JSON.parse((await runFile('ffprobe', [...options, filePath])).stdout).streams;
}

test('the installation has no development package', () => {
  const installedNames = Object.keys(packageJson.devDependencies)
    // Production packages depend on these themselves.
    .filter((name) => name !== 'typescript' && !name.startsWith('@types/'))
    .filter((name) => existsSync(join(directory, 'node_modules', name)));

  expect(installedNames).toEqual([]);
});

test.each(['start', 'start:worker'])('%s refuses a database that is not migrated', (scriptName) =>
  expectRefusal(
    scriptName,
    { DATABASE_URL: unmigratedDatabaseUrl },
    'The database lacks migrations of this build. Run npm run migrate.',
  ),
);

test('start names each missing or weak setting, without its value', () =>
  expectRefusal(
    'start',
    { AUTH_SECRET: 'password', SMS_HOOK_URL: '' },
    'Invalid configuration. AUTH_SECRET: Expected at least 32 characters (openssl rand -hex 32); SMS_HOOK_URL: Required',
  ));

test('migrate names a database that does not exist', () =>
  expectRefusal(
    'migrate',
    { DATABASE_URL: `${unmigratedDatabaseUrl}_missing` },
    /^Cannot connect to DATABASE_URL: .*_missing.*\n$/,
  ));

test('start:worker refuses a media directory that cannot be created', () =>
  expectRefusal(
    'start:worker',
    { MEDIA_DIRECTORY: join(directory, 'package.json', 'media') },
    /^Cannot write to MEDIA_DIRECTORY: .*\n$/,
  ));

test.each([
  ['start', 'Listening'],
  ['start:worker', 'Waiting for jobs'],
])('a SIGTERM to npm run %s shuts the process down', async (scriptName, readyMessage) => {
  const script = runScript(scriptName);
  script.child.stdout.on('data', (text) => text.includes(readyMessage) && script.child.kill());

  expect((await script).stdout).toContain('Shutting down');
});

test('the API is ready after the migration', async () => {
  expect(getOutcome(await api.anonymousClient.get('/ready'))).toBe('200');
});

test('the code that the SMS hook received in a signed request signs in', async () => {
  const phone = generatePhone();

  const { client } = await api.signIn(phone);

  expect((await client.get('/profile')).body).toMatchObject({ phone });
});

test("a test login's fixed code is refused", async () => {
  const phone = '+919000000001';
  await api.anonymousClient.post('/auth/code').send({ phone }).expect(200);

  const response = await api.anonymousClient.post('/auth/verify').send({ phone, code: '123456' });

  expect(getOutcome(response)).toBe('422 code_invalid');
});

test('a verified purchase that is sent twice is credited once', async () => {
  const { client } = await api.signIn(generatePhone());
  const purchase = payForProduct('credits-20');

  await client.post('/purchases/verify').send(purchase).expect(200);
  await client.post('/purchases/verify').send(purchase).expect(200);

  expect(await getBalance(client)).toBe(20);
});

test('a sandbox transaction is refused', async () => {
  const { client } = await api.signIn(generatePhone());

  const response = await client.post('/purchases/verify').send(buildPurchase());

  expect([getOutcome(response), await getBalance(client)]).toEqual(['422 purchase_rejected', 0]);
});

test('a template preview is served', async () => {
  const { client } = await api.signIn(generatePhone());
  const [template] = (await client.get('/templates').expect(200)).body.items;

  await api.anonymousClient.get(template.previewUrl).expect(200);
});

test('artwork is served', async () => {
  await api.anonymousClient.get('/artwork/single-diya.webp').expect(200);
});

test('a music track is served', async () => {
  const { client } = await api.signIn(generatePhone());
  const [track] = (await client.get('/music').expect(200)).body.items;

  await api.anonymousClient.get(track.url).expect(200);
});

test('the deletion page is served with its stylesheet', async () => {
  const page = await api.anonymousClient.get('/delete-account').expect(200);
  const [stylesheetUrl] = page.text.match(/\/static\/[\w.-]+\.css/);

  await api.anonymousClient.get(stylesheetUrl).expect(200);
});

test('a design is laid out in another aspect', async () => {
  const { client } = await api.signIn(generatePhone());
  const { templateId, layersJson } = await createTemplateDesign(client, {
    type: 'poster',
    tier: 'free',
  });

  const input = { templateId, layersJson, aspect: '9:16', language: 'hi' };
  const { body } = await client.post('/design-copies').send(input).expect(200);

  expect(body.layersJson.aspect).toBe('9:16');
});

test('an AI job gives four different previews', async () => {
  const { client } = await signInWithCredits();
  const { body } = await requestAiJob(client).expect(200);

  const { resultUrls } = await waitForStatus(client, `/ai/jobs/${body.id}`, 'succeeded');

  const previews = new Set();
  for (const url of resultUrls) {
    const { body: bytes } = await client.get(url).expect(200).expect('Content-Type', 'image/webp');
    previews.add((await sharp(bytes).resize(16).raw().toBuffer()).toString('hex'));
  }
  expect(previews.size).toBe(4);
});

test('a video template renders to an MP4 file with every frame and its music', async () => {
  const { client } = await api.signIn(generatePhone());
  const design = await createTemplateDesign(client, { type: 'video', tier: 'free' });
  const { id, durationSec } = await createRender(client, design, { quality: 'standard' });

  const { fileUrl } = await waitForStatus(client, `/exports/${id}`, 'ready');

  expect(await probeVideo((await client.get(fileUrl).expect(200)).body)).toMatchObject([
    { codec_name: 'h264', width: 720, height: 900, nb_read_packets: String(durationSec * 30) },
    { codec_name: 'aac' },
  ]);
});

test('the debug logs hold no secret, phone number, code or token', async () => {
  const { client, user, accessToken, refreshToken } = await signInWithCredits();
  const { body: job } = await requestAiJob(client).expect(200);
  await waitForStatus(client, `/ai/jobs/${job.id}`, 'succeeded');
  await api.anonymousClient.post('/auth/refresh').send({ refreshToken }).expect(200);
  await expect.poll(() => JSON.stringify(api.logEntries)).toContain('/auth/refresh');

  const log = JSON.stringify([api.logEntries, worker.logEntries]);

  const { AUTH_SECRET, SMS_HOOK_SECRET, PURCHASE_VERIFY_SECRET, DATABASE_URL } = environment;
  const secrets = [AUTH_SECRET, SMS_HOOK_SECRET, PURCHASE_VERIFY_SECRET, DATABASE_URL];
  const privateValues = [...secrets, accessToken, refreshToken, user.phone];
  expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
  expect(log).not.toMatch(new RegExp(`\\b${hooks.codesByPhone.get(user.phone)}\\b`));
});
