import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdir, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { sumMediaByteLength } from '../src/persistence/media';
import { buildPosterExport, listCreditChanges } from '../test/exportFixtures';
import { createDesign, createImage, getOutcome, uploadFile } from '../test/fixtures';
import { createDeployment } from './support/deployment';
import { queueAiJob, queueRender, waitForAiJob, waitForRender } from './support/jobs';

const { apis, database, mediaDirectory, signIn, startWorker, listFileNames } =
  await createDeployment();
const [api] = apis;
const file = await createImage(64, 64).png().toBuffer();

/**
 * Filling a file system needs the right to mount one. With a file size limit, the kernel likewise
 * writes the first bytes of a file and then fails, for the process and for its new children.
 */
function limitFileSize({ pid }, limit) {
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${limit}:`]);
}

/** Returns a function that frees the disk. */
function fillDisk(serverProcess) {
  const freeDisk = () => limitFileSize(serverProcess, 'unlimited');
  limitFileSize(serverProcess, 16);
  onTestFinished(freeDisk);
  return freeDisk;
}

async function listPreviewUrls(client) {
  const { body } = await client.get('/templates').expect(200);
  return body.items.map(({ previewUrl }) => previewUrl);
}

test('an upload is refused and leaves no file or record', async () => {
  const { client, user } = await signIn();
  fillDisk(api);

  expect(getOutcome(await uploadFile(client, file))).toBe('500 storage_unavailable');
  expect(await listFileNames('users', user.id)).toEqual([]);
  await expect.poll(() => listFileNames('uploads')).toEqual([]);
  expect(await sumMediaByteLength(database, user.id)).toBe(0);
});

test('the retry of an upload succeeds once there is space', async () => {
  const { client } = await signIn();
  const id = randomUUID();
  const freeDisk = fillDisk(api);
  await uploadFile(client, file, { id }).expect(500);

  freeDisk();
  const { body: media } = await uploadFile(client, file, { id }).expect(200);

  expect((await client.get(media.url)).body).toHaveLength(media.byteLength);
});

test('a poster export whose thumbnail cannot be written is recorded by its retry', async () => {
  const { client, user } = await signIn();
  const posterExport = await buildPosterExport(client, await createDesign(client));
  const freeDisk = fillDisk(api);
  const refusal = await client.post('/exports').send(posterExport);

  freeDisk();
  await client.post('/exports').send(posterExport).expect(200);

  expect(getOutcome(refusal)).toBe('500 storage_unavailable');
  expect(await listFileNames('users', user.id)).toHaveLength(2);
});

test('a design is saved', async () => {
  const { client } = await signIn();
  fillDisk(api);

  const design = await createDesign(client);

  expect((await client.get('/designs')).body.items).toEqual([design]);
});

test('a preview that cannot be stored is served whole', async () => {
  const { client } = await signIn();
  fillDisk(api);
  const [previewUrl] = await listPreviewUrls(client);

  const { body } = await client.get(previewUrl).expect(200);

  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp' });
  expect(await listFileNames('previews')).toEqual([]);
});

test('a new preview is stored once there is space', async () => {
  const { client } = await signIn();
  const freeDisk = fillDisk(api);
  const [, firstUrl, secondUrl] = await listPreviewUrls(client);
  await client.get(firstUrl).expect(200);

  freeDisk();
  await client.get(secondUrl).expect(200);

  expect(await listFileNames('previews')).toHaveLength(1);
});

test('an AI job is refunded and leaves no file, and the next succeeds with space', async () => {
  const { client, user } = await signIn();
  const freeDisk = fillDisk(await startWorker());

  expect(await waitForAiJob(client, await queueAiJob(client))).toMatchObject({ status: 'failed' });
  expect(await listFileNames('users', user.id)).toEqual([]);
  freeDisk();
  const nextJob = await waitForAiJob(client, await queueAiJob(client));

  expect(nextJob).toMatchObject({ status: 'succeeded' });
  expect(await listCreditChanges(client)).toEqual([-4, 4, -4]);
});

test('a render is refunded and leaves no file, and the next succeeds with space', async () => {
  const { client, user } = await signIn();
  const freeDisk = fillDisk(await startWorker());

  const render = await waitForRender(client, await queueRender(client));
  expect(render).toMatchObject({ error: 'render_failed' });
  await expect.poll(() => listFileNames('renders')).toEqual([]);
  expect(await listFileNames('users', user.id)).toEqual([]);
  freeDisk();
  const nextRender = await waitForRender(client, await queueRender(client));

  expect(nextRender).toMatchObject({ status: 'ready' });
  expect(await listCreditChanges(client)).toEqual([-2, 2, -2]);
});

// The file size limit ends ffmpeg with a signal, whereas /dev/full lets it handle ENOSPC.
test('a render whose ffmpeg receives ENOSPC is refunded', async () => {
  const { client } = await signIn();
  const render = await queueRender(client);
  const renderDirectory = join(mediaDirectory, 'renders', render.id);
  await mkdir(renderDirectory, { recursive: true });
  await symlink('/dev/full', join(renderDirectory, 'video.mp4'));

  await startWorker();

  expect(await waitForRender(client, render)).toMatchObject({ error: 'render_failed' });
  expect(await listCreditChanges(client)).toEqual([-2, 2]);
});
