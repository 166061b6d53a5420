import { existsSync } from 'node:fs';
import { afterAll, expect, test, vi } from 'vitest';
import { startRenderWorker } from '../../src/jobs/startRenderWorker';
import { startWorker } from '../../src/jobs/startWorker';
import { findRowsContaining } from '../databaseScan';
import { createFakeRendering } from '../fakeVideoRenderer';
import release from './1.1.0/responses.json';
import { upgradeRelease } from './upgradeRelease';

const POLL_OPTIONS = { timeout: 20_000 };

// The upgrade happens just after the requests, so that no job is overdue.
const { database, dependencies, sendRequest } = await upgradeRelease(
  '1.1.0',
  `update ai_jobs set created_at = now();
  update exports set created_at = now();
  update graphile_worker._private_jobs set run_at = now()`,
);
const { queuedJobs } = release;
const rendering = createFakeRendering();
const workers = [
  await startWorker(dependencies),
  await startRenderWorker({ ...dependencies, ...rendering }, 1),
];
afterAll(() => Promise.all(workers.map((worker) => worker.stop())));

async function getStatus(path) {
  return (await sendRequest(queuedJobs, 'get', path)).body.status;
}

test('a queued AI job succeeds', async () => {
  await expect
    .poll(() => getStatus(`/ai/jobs/${queuedJobs.aiJobId}`), POLL_OPTIONS)
    .toBe('succeeded');
});

test('a queued render gets its brand, music and files, and finishes', async () => {
  const { job, finish } = await vi.waitUntil(() => rendering.calls[0], POLL_OPTIONS);
  finish();

  expect(job.brand).toMatchObject({ name: 'शर्मा मिष्ठान', upiId: 'sharma@okbank' });
  expect([job.musicPath, ...Object.values(job.mediaPaths)].filter(existsSync)).toHaveLength(3);
  await expect.poll(() => getStatus(`/exports/${queuedJobs.exportId}`), POLL_OPTIONS).toBe('ready');
});

test('a deleted account is purged', async () => {
  await expect
    .poll(() => findRowsContaining(database, [queuedJobs.deletedUserId]), POLL_OPTIONS)
    .toEqual([]);
});

test('the file of a deleted export is removed', async () => {
  const { userId, mediaId } = queuedJobs.deletedFile;
  const filePath = dependencies.mediaStorage.getFilePath(userId, mediaId);
  await expect.poll(() => existsSync(filePath), POLL_OPTIONS).toBe(false);
});
