import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { getDesign, getExport, listCreditChanges } from '../../../test/exportFixtures';
import { createFakeRendering, FAKE_VIDEO } from '../../../test/fakeVideoRenderer';
import { buildPhotoLayer, createBrandKit, createMedia } from '../../../test/fixtures';
import { createTestContext } from '../../../test/testContext';
import { createRender, createVideoDesign, FREE_TRACK } from '../../../test/videoFixtures';
import { startRenderWorker } from '../../jobs/startRenderWorker';
import { designExports } from '../../persistence/tables/exports';
import { getTimestampBefore, MINUTE_MS } from '../../time';
import { runRender } from './renderJobs';
import { RENDER_TIMEOUT_MS, sweepRenders } from './renderTimeouts';

const { database, dependencies, signIn, signInWithProduct } = await createTestContext();
const { mediaStorage } = dependencies;
const LATER_TIME = '2021-01-01T10:00:00.000Z';

// Whether a queued render is overdue depends on the renders of all users.
beforeEach(async () => {
  await database.delete(designExports);
  await database.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
});

async function queueRender() {
  const { client } = await signInWithProduct();
  const design = await createVideoDesign(client);
  return { client, design, render: await createRender(client, design) };
}

/** Returns once the fake renderer was called. */
async function startJob(render, shutdownSignal = new AbortController().signal) {
  const rendering = createFakeRendering();
  const jobResult = runRender({ ...dependencies, ...rendering }, render.id, shutdownSignal);
  await expect.poll(() => rendering.calls, { interval: 5, timeout: 10_000 }).toHaveLength(1);
  return { ...rendering.calls[0], jobResult };
}

async function finishJob({ finish, jobResult }) {
  finish();
  await jobResult;
}

function backdateRender({ id }, columnName, minuteCount) {
  const timestamp = getTimestampBefore(minuteCount * MINUTE_MS);
  return database
    .update(designExports)
    .set({ [columnName]: timestamp })
    .where(eq(designExports.id, id));
}

test('a running render shows the progress of the renderer', async () => {
  const { client, render } = await queueRender();
  const job = await startJob(render);
  onTestFinished(() => finishJob(job));

  job.onProgress(0.4);

  await expect
    .poll(() => getExport(client, render), { timeout: 10_000 })
    .toMatchObject({ status: 'rendering', progress: 0.4 });
});

test('a finished render is ready with a thumbnail', async () => {
  const { client, render } = await queueRender();

  await finishJob(await startJob(render));

  const readyExport = await getExport(client, render);
  expect(readyExport).toMatchObject({
    status: 'ready',
    progress: 1,
    byteLength: FAKE_VIDEO.length,
  });
  expect((await client.get(readyExport.thumbnailUrl)).type).toBe('image/webp');
});

test('a finished render gives its design the status ready', async () => {
  const { client, design, render } = await queueRender();

  await finishJob(await startJob(render));

  expect((await getDesign(client, design)).status).toBe('ready');
});

test('the file is served as video/mp4, in ranges', async () => {
  const { client, render } = await queueRender();
  await finishJob(await startJob(render));
  const { fileUrl } = await getExport(client, render);

  const { status, type, body } = await client.get(fileUrl).set('Range', 'bytes=4-8');

  expect([status, type, body.toString()]).toEqual([206, 'video/mp4', 'bytes']);
});

test('the renderer receives the design and the kit as they were at the request', async () => {
  const { client, user } = await signIn();
  const [photo, logo] = [await createMedia(client), await createMedia(client)];
  const brandKit = await createBrandKit(client, {
    name: 'Old name',
    logoPath: logo.url,
    upiId: 'old@okbank',
  });
  const design = await createVideoDesign(
    client,
    { layers: [buildPhotoLayer(photo.id)], music: { trackId: FREE_TRACK.id, startSec: 3 } },
    { brandKitId: brandKit.id },
  );
  const render = await createRender(client, design, { quality: 'standard' });
  await createBrandKit(client, { id: brandKit.id, name: 'New name', updatedAt: LATER_TIME });
  await createVideoDesign(client, {}, { id: design.id, updatedAt: LATER_TIME });

  const runningJob = await startJob(render);
  await finishJob(runningJob);

  expect(runningJob.job).toMatchObject({
    document: design.layersJson,
    brand: { name: 'Old name', logoPath: logo.url, upiId: 'old@okbank' },
    outputWidth: 720,
    mediaPaths: {
      [photo.id]: mediaStorage.getFilePath(user.id, photo.id),
      [logo.id]: mediaStorage.getFilePath(user.id, logo.id),
    },
    musicPath: FREE_TRACK.path,
  });
});

test('a design that was edited during its render stays a draft', async () => {
  const { client, design, render } = await queueRender();
  const job = await startJob(render);
  await createVideoDesign(client, {}, { id: design.id, updatedAt: LATER_TIME });

  await finishJob(job);

  expect((await getDesign(client, design)).status).toBe('draft');
});

async function runFailingRender() {
  const queuedRender = await queueRender();
  const { fail, jobResult } = await startJob(queuedRender.render);
  fail(new Error('ffmpeg exited with code 1'));
  await jobResult;
  return queuedRender;
}

test('a renderer error fails the export', async () => {
  const { client, render } = await runFailingRender();

  expect(await getExport(client, render)).toMatchObject({
    status: 'failed',
    error: 'render_failed',
  });
});

test('a failed render gives its design the status failed', async () => {
  const { client, design } = await runFailingRender();

  expect((await getDesign(client, design)).status).toBe('failed');
});

test('a failed render is refunded', async () => {
  const { client } = await runFailingRender();

  expect(await listCreditChanges(client)).toEqual([-2, 2]);
});

test('a failed render leaves no temporary file', async () => {
  await runFailingRender();

  expect(await mediaStorage.listRenderDirectories()).toEqual([]);
});

test('a retry after a failure is charged again and becomes ready', async () => {
  const { client, design, render } = await queueRender();
  await backdateRender(render, 'createdAt', 6);

  await finishJob(await startJob(await createRender(client, design)));

  expect((await getDesign(client, design)).status).toBe('ready');
  expect(await listCreditChanges(client)).toEqual([-2, 2, -2]);
});

test('the worker aborts a render after 5 minutes, and refunds it', async () => {
  const { client, render } = await queueRender();
  const { jobResult } = await startJob(render);

  vi.setSystemTime(Date.now() + RENDER_TIMEOUT_MS);
  await jobResult.finally(() => vi.useRealTimers());

  expect(await getExport(client, render)).toMatchObject({
    status: 'failed',
    error: 'render_timeout',
  });
  expect(await listCreditChanges(client)).toEqual([-2, 2]);
});

test('concurrent reads of an overdue render refund it once', async () => {
  const { client, render } = await queueRender();
  await backdateRender(render, 'createdAt', 6);

  const results = await Promise.all([1, 2, 3].map(() => getExport(client, render)));

  expect(results.map(({ error }) => error)).toEqual(Array(3).fill('render_timeout'));
  expect(await listCreditChanges(client)).toEqual([-2, 2]);
});

test('a late finish leaves a timed-out render failed', async () => {
  const { client, render } = await queueRender();
  const job = await startJob(render);
  await backdateRender(render, 'startedAt', 6);
  await getExport(client, render);

  await finishJob(job);

  expect(await getExport(client, render)).toMatchObject({ status: 'failed', fileUrl: null });
  expect(await listCreditChanges(client)).toEqual([-2, 2]);
});

test.each([
  [10, 'queued'],
  [31, 'failed'],
])(
  'after %i minutes in a queue that advances, a render is %s',
  async (minuteCount, expectedStatus) => {
    const { client, render } = await queueRender();
    await finishJob(await startJob((await queueRender()).render));

    await backdateRender(render, 'createdAt', minuteCount);

    expect((await getExport(client, render)).status).toBe(expectedStatus);
  },
);

test('time in the queue does not count against a running render', async () => {
  const { client, render } = await queueRender();
  await backdateRender(render, 'createdAt', 10);
  const job = await startJob(render);

  await sweepRenders(dependencies);
  await finishJob(job);

  expect((await getExport(client, render)).status).toBe('ready');
});

test('deleting the export aborts its render, and refunds once', async () => {
  const { client, render } = await queueRender();
  const { jobResult, signal } = await startJob(render);

  await client.delete(`/exports/${render.id}`).expect(204);
  await jobResult;

  expect(signal.aborted).toBe(true);
  expect(await listCreditChanges(client)).toEqual([-2, 2]);
});

test('the job of a deleted export renders nothing', async () => {
  const { client, render } = await queueRender();
  await client.delete(`/exports/${render.id}`).expect(204);
  const rendering = createFakeRendering();

  await runRender({ ...dependencies, ...rendering }, render.id, new AbortController().signal);

  expect(rendering.calls).toEqual([]);
});

test('a shutdown returns the render to the queue, and a retry of the job finishes it', async () => {
  const { client, render } = await queueRender();
  const shutdown = new AbortController();
  const { jobResult } = await startJob(render, shutdown.signal);

  shutdown.abort();
  await expect(jobResult).rejects.toThrow('aborted');
  await finishJob(await startJob(render));

  expect((await getExport(client, render)).status).toBe('ready');
  expect(await listCreditChanges(client)).toEqual([-2]);
});

test("another user's first render starts before a user's second and third", async () => {
  const { client, design } = await queueRender();
  await createRender(client, design);
  await createRender(client, design);
  const otherUser = await queueRender();
  const rendering = createFakeRendering();
  const worker = await startRenderWorker({ ...dependencies, ...rendering }, 1);
  onTestFinished(() => worker.stop());

  for (const index of [0, 1, 2, 3]) {
    await expect.poll(() => rendering.calls[index], { timeout: 10_000 }).toBeDefined();
    rendering.calls[index].finish();
  }

  expect(rendering.calls[1].job.document).toEqual(otherUser.design.layersJson);
});
