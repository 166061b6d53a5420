import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../logger';
import { createDirectoryPreviewCache } from './previewCache';

const renderPreview = async () => Buffer.alloc(100);

async function createCache(maxByteLength) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'toran-previews-'));
  onTestFinished(() => rm(mediaDirectory, { recursive: true }));
  const directory = join(mediaDirectory, 'previews');
  await mkdir(directory);
  const config = { MEDIA_DIRECTORY: mediaDirectory, PREVIEW_CACHE_MAX_BYTES: maxByteLength };
  return { directory, cache: createDirectoryPreviewCache(config, createLogger('silent')) };
}

test('the cache shrinks to its limit', async () => {
  const { cache, directory } = await createCache(500);

  for (let index = 0; index < 20; index++) {
    await cache.getContent(`key-${index}`, renderPreview);
  }

  await expect.poll(async () => (await readdir(directory)).length).toBeLessThanOrEqual(5);
});

test('a file that an earlier process left is evicted first', async () => {
  const { cache, directory } = await createCache(150);
  const oldPath = join(directory, 'old-version.webp');
  await writeFile(oldPath, Buffer.alloc(100));
  await utimes(oldPath, new Date(0), new Date(0));

  await cache.getContent('current', renderPreview);

  await expect.poll(() => readdir(directory)).toEqual(['current.webp']);
});

test('a failed render is retried by the next request', async () => {
  const { cache, directory } = await createCache(500);
  await expect(
    cache.getContent('key', () => Promise.reject(new Error('Failed'))),
  ).rejects.toThrow();

  await cache.getContent('key', renderPreview);

  expect(await readdir(directory)).toEqual(['key.webp']);
});

test('a file that an earlier process stored is not rendered again', async () => {
  const { cache, directory } = await createCache(500);
  await writeFile(join(directory, 'key.webp'), 'stored');

  const content = await cache.getContent('key', renderPreview);

  expect(content.toString()).toBe('stored');
});
