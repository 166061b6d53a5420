// Interrupts renders of the real renderer. Each test signals only processes that it started.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { findRowsContaining } from '../../test/databaseScan';
import { getExport, listCreditChanges } from '../../test/exportFixtures';
import { findEncoder, listRunningProcesses } from '../../test/processTree';
import { createRealRendering } from '../../test/realRendering';
import { createTestContext } from '../../test/testContext';
import { createRender, createVideoDesign } from '../../test/videoFixtures';
import { purgeAccount } from '../services/accountDeletion';
import { startRenderWorker } from './startRenderWorker';

const { config, database, dependencies, signInWithProduct } = await createTestContext();
const rendering = createRealRendering();
const WAIT_OPTIONS = { interval: 100, timeout: 25_000 };

/** The video is the longest allowed, so that no render ends before it is interrupted. */
async function queueRender() {
  const { client, user } = await signInWithProduct();
  const design = await createVideoDesign(client, { durationsSec: [10, 10, 10] });
  return { client, user, design, render: await createRender(client, design) };
}

async function startRender() {
  const queuedRender = await queueRender();
  const worker = await startRenderWorker({ ...dependencies, ...rendering }, 1);
  onTestFinished(() => worker.stop());
  const pids = await vi.waitUntil(() => findEncoder(process.pid), WAIT_OPTIONS);
  return { ...queuedRender, pids };
}

async function waitForCleanUp({ ffmpegPid, videoPid }) {
  async function listRemainingResources() {
    const processes = await listRunningProcesses();
    return [
      ...processes.filter(({ pid }) => pid === ffmpegPid || pid === videoPid),
      ...(await dependencies.mediaStorage.listRenderDirectories()),
    ];
  }
  await expect.poll(listRemainingResources, WAIT_OPTIONS).toEqual([]);
}

test('killing ffmpeg fails the render, refunds once and leaves no file or process', async () => {
  const { client, render, pids } = await startRender();

  process.kill(pids.ffmpegPid, 'SIGKILL');
  await waitForCleanUp(pids);

  expect(await getExport(client, render)).toMatchObject({
    status: 'failed',
    error: 'render_failed',
  });
  expect(await listCreditChanges(client)).toEqual([-2, 2]);
});

test('deleting the design ends the render, refunds once and leaves no file or process', async () => {
  const { client, user, design, pids } = await startRender();

  await client.delete(`/designs/${design.id}`).expect(204);
  await waitForCleanUp(pids);

  expect(await listCreditChanges(client)).toEqual([-2, 2]);
  expect(existsSync(join(config.MEDIA_DIRECTORY, 'users', user.id))).toBe(false);
});

test('deleting the account ends the render, and leaves no row, file or process', async () => {
  const { client, user, render, pids } = await startRender();

  await client.delete('/account').expect(204);
  await purgeAccount(dependencies, user.id);
  await waitForCleanUp(pids);

  await expect.poll(() => findRowsContaining(database, [render.id]), WAIT_OPTIONS).toEqual([]);
  expect(existsSync(join(config.MEDIA_DIRECTORY, 'users', user.id))).toBe(false);
});
