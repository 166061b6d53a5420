import { existsSync } from 'node:fs';
import { parseMediaPath } from '@toran/design';
import { eq } from 'drizzle-orm';
import { addJobAdhoc } from 'graphile-worker';
import { expect, onTestFinished, test } from 'vitest';
import { createPosterExport } from '../../test/exportFixtures';
import {
  buildDocument,
  buildPhotoLayer,
  createBrandKit,
  createDesign,
  createMedia,
} from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { createRender, createVideoDesign } from '../../test/videoFixtures';
import { startWorker } from '../jobs/startWorker';
import { media } from '../persistence/tables/userContent';
import { DAY_MS, getTimestampBefore } from '../time';
import { deleteMediaFiles, purgeUnusedMedia } from './mediaDeletion';

const { database, dependencies, signIn } = await createTestContext();
const { client, user } = await signIn();

function backdateMedia(dayCount) {
  const createdAt = getTimestampBefore(dayCount * DAY_MS);
  return database.update(media).set({ createdAt }).where(eq(media.userId, user.id));
}

function hasFile(url) {
  return existsSync(dependencies.mediaStorage.getFilePath(user.id, parseMediaPath(url).mediaId));
}

async function startTestWorker() {
  const worker = await startWorker(dependencies);
  onTestFinished(() => worker.stop());
}

async function getStatusAfterPurge(url, dayCount = 31) {
  await backdateMedia(dayCount);
  await purgeUnusedMedia(database);
  return (await client.get(url)).status;
}

test('the worker deletes unused media that is older than 30 days, with its file', async () => {
  const { url } = await createMedia(client);
  await backdateMedia(31);

  await startTestWorker();
  await addJobAdhoc({ pgPool: database.$client }, 'purgeUnusedMedia', {});

  await expect.poll(() => hasFile(url), { timeout: 10_000 }).toBe(false);
  expect(await database.$count(media)).toBe(0);
});

test('unused media of 29 days is kept', async () => {
  const { url } = await createMedia(client);

  expect(await getStatusAfterPurge(url, 29)).toBe(200);
});

test('the photo of a design is kept', async () => {
  const { id, url } = await createMedia(client);
  await createDesign(client, { layersJson: buildDocument([buildPhotoLayer(id)]) });

  expect(await getStatusAfterPurge(url)).toBe(200);
});

test('the photo of a deleted design is deleted', async () => {
  const { id, url } = await createMedia(client);
  const design = await createDesign(client, { layersJson: buildDocument([buildPhotoLayer(id)]) });
  await client.delete(`/designs/${design.id}`).expect(204);

  expect(await getStatusAfterPurge(url)).toBe(404);
});

test('the logo of a brand kit is kept', async () => {
  const { url } = await createMedia(client, { purpose: 'logo' });
  await createBrandKit(client, { logoPath: url });

  expect(await getStatusAfterPurge(url)).toBe(200);
});

test.each(['fileUrl', 'thumbnailUrl'])('the %s of an export is kept', async (fieldName) => {
  const posterExport = await createPosterExport(client, await createDesign(client));

  expect(await getStatusAfterPurge(posterExport[fieldName])).toBe(200);
});

test('a photo that only a render in progress names is kept', async () => {
  const { id, url } = await createMedia(client);
  const design = await createVideoDesign(client, { layers: [buildPhotoLayer(id)] });
  await createRender(client, design, { quality: 'standard' });
  await createVideoDesign(client, {}, { id: design.id, updatedAt: '2021-01-01T00:00:00Z' });

  expect(await getStatusAfterPurge(url)).toBe(200);
});

test('media that is uploaded again before its file is deleted keeps the file', async () => {
  const { id, url } = await createMedia(client);
  await getStatusAfterPurge(url);
  await createMedia(client, { id });

  await deleteMediaFiles(dependencies, user.id, [id]);

  expect(hasFile(url)).toBe(true);
});

test("the worker deletes the files of a deleted design's export", async () => {
  const design = await createDesign(client);
  const { fileUrl, thumbnailUrl } = await createPosterExport(client, design);
  await client.delete(`/designs/${design.id}`).expect(204);

  await startTestWorker();

  await expect.poll(() => [fileUrl, thumbnailUrl].filter(hasFile), { timeout: 10_000 }).toEqual([]);
});
