// Drives the production build, and stores its database, media and responses under its version.
// Run by `npm run write:release-fixture`.
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import packageJson from '../../package.json';
import { requestAiJob } from '../aiFixtures';
import { createPosterExport } from '../exportFixtures';
import { createMedia } from '../fixtures';
import { startSmtpServer } from '../localServers';
import { createInstallation } from '../production/createInstallation';
import { createRender } from '../videoFixtures';
import { waitForStatus } from '../waitForStatus';
import { dumpDatabase, getFixtureDirectory, runSql } from './releaseFixture';
import {
  addAiContent,
  addBrandKits,
  addPosters,
  addRender,
  createShortVideo,
  createTemplateDesign,
} from './sampleAccounts';

const FAR_FUTURE = '2100-01-01T00:00:00.000Z';
const CREDENTIALS = { email: 'owner@example.com', password: 'marigold-2468' };
const RECORDED_PATHS = [
  '/profile',
  '/brand-kits',
  '/designs',
  '/exports',
  '/credits',
  '/ai/jobs',
  '/assistant/messages',
];

/** Keeps a few rows of each catalog table, under a version that the next migration replaces. */
const TRUNCATE_CATALOG_SQL = `
  delete from templates where id not in (select template_id from template_grants);
  delete from template_counts where ctid not in (select ctid from template_counts limit 2);
  delete from occasions where id <> 'diwali' and id not in (select coalesce(occasion_id, '') from templates);
  update catalog_versions set version = 'cut'`;

const LIST_EMPTY_TABLES_SQL = `
  analyze;
  select relname from pg_class
  where relkind = 'r' and relnamespace = 'public'::regnamespace and reltuples = 0`;

const installation = await createInstallation();
const { DATABASE_URL, MEDIA_DIRECTORY } = installation.environment;
await installation.runScript('migrate');

function buyProduct({ client }, productId, expiresAt = undefined) {
  const purchase = installation.payForProduct(productId, expiresAt);
  return client.post('/purchases/verify').send(purchase).expect(200);
}

async function createBuyer(api) {
  const buyer = await api.signIn('+919000000001');
  const { client } = buyer;
  await client.patch('/profile').send({ language: 'hi', categoryId: 'sweets-bakery' }).expect(200);
  await buyProduct(buyer, 'credits-50');
  const brandKitId = await addBrandKits(client);
  await addPosters(client, brandKitId);
  await createTemplateDesign(client, { type: 'video', tier: 'free' }, { brandKitId });
  const video = await createShortVideo(client, brandKitId);

  const { body: overdueJob } = await requestAiJob(client).expect(200);
  await runSql(DATABASE_URL, "update ai_jobs set created_at = now() - interval '1 hour'");
  const workerWithoutFfmpeg = installation.startWorker({ PATH: installation.directory });
  await waitForStatus(client, `/ai/jobs/${overdueJob.id}`, 'failed');
  await addRender(client, video, 'failed');
  await workerWithoutFfmpeg.stop();

  const worker = installation.startWorker();
  await addRender(client, video, 'ready');
  await addAiContent(client, brandKitId);
  await worker.stop();
  return buyer;
}

async function createSubscriber(api, emailMessages) {
  await api.anonymousClient.post('/auth/code').send({ email: CREDENTIALS.email }).expect(200);
  const [code] = emailMessages[0].source.match(/^\d{6}(?=\s)/m);
  const subscriber = await api.verifyCode({ ...CREDENTIALS, code });
  await buyProduct(subscriber, 'premium-monthly', FAR_FUTURE);
  await createTemplateDesign(subscriber.client, { type: 'video', tier: 'premium' });
  return subscriber;
}

/** Leaves a job of each kind in the queue. No worker may be running. */
async function createQueuedJobs(api) {
  const deletedUser = await api.signIn('+919000000003');
  await buyProduct(deletedUser, 'credits-20');
  await createMedia(deletedUser.client);
  await deletedUser.client.delete('/account').expect(204);

  const owner = await api.signIn('+919000000002');
  const { client, refreshToken } = owner;
  await buyProduct(owner, 'credits-20');
  const video = await createShortVideo(client, await addBrandKits(client));
  const poster = await createTemplateDesign(client, { type: 'poster', tier: 'free' });
  const deletedExport = await createPosterExport(client, poster);
  await client.delete(`/exports/${deletedExport.id}`).expect(204);
  return {
    refreshToken,
    deletedUserId: deletedUser.user.id,
    deletedFile: { userId: owner.user.id, mediaId: deletedExport.fileUrl.split('/').at(-1) },
    aiJobId: (await requestAiJob(client).expect(200)).body.id,
    exportId: (await createRender(client, video, { quality: 'standard' })).id,
  };
}

async function recordUser({ anonymousClient }, { client, refreshToken }) {
  const responses = {};
  for (const path of RECORDED_PATHS) {
    responses[path] = (await client.get(path).expect(200)).body;
  }
  for (const { id } of responses['/ai/jobs'].items) {
    responses[`/ai/jobs/${id}`] = (await client.get(`/ai/jobs/${id}`).expect(200)).body;
  }
  const session = await anonymousClient.post('/auth/refresh').send({ refreshToken }).expect(200);
  return { refreshToken: session.body.refreshToken, responses };
}

test(`writes the fixture of release ${packageJson.version}`, async () => {
  const smtpServer = await startSmtpServer();
  const api = await installation.startApi({ SMTP_URL: smtpServer.url });
  const users = {
    buyer: await recordUser(api, await createBuyer(api)),
    subscriber: await recordUser(api, await createSubscriber(api, smtpServer.messages)),
  };
  const queuedJobs = await createQueuedJobs(api);
  await api.anonymousClient.post('/auth/code').send({ phone: '+919000000004' }).expect(200);
  await api.stop();

  await runSql(
    DATABASE_URL,
    `${TRUNCATE_CATALOG_SQL}; update sessions set expires_at = '${FAR_FUTURE}'`,
  );
  const [, emptyTables] = await runSql(DATABASE_URL, LIST_EMPTY_TABLES_SQL);
  expect(emptyTables.rows, 'Each table needs a sample row').toEqual([]);

  const directory = getFixtureDirectory(packageJson.version);
  // Fails if the directory exists, because the fixture of a release never changes.
  await mkdir(directory);
  await dumpDatabase(DATABASE_URL, directory);
  await cp(join(MEDIA_DIRECTORY, 'users'), join(directory, 'users'), { recursive: true });
  await writeFile(join(directory, 'responses.json'), JSON.stringify({ users, queuedJobs }));
}, 300_000);
