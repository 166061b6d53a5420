// Interrupts renders of the real renderer. Each test signals only processes that it started.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { findRowsContaining } from '../../test/databaseScan';
import { getExport, listCreditChanges } from '../../test/exportFixtures';
import { buyProduct } from '../../test/fixtures';
import { listDescendants, listRunningProcesses } from '../../test/processTree';
import { createRealRendering } from '../../test/realRendering';
import { createTestContext } from '../../test/testContext';
import { createRender, createVideoDesign } from '../../test/videoFixtures';
import { resolvePackagePath } from '../packagePaths';
import { designExports } from '../persistence/tables/exports';
import { purgeAccount } from '../services/accountDeletion';
import { startRenderWorker } from './startRenderWorker';
import { startWorker } from './startWorker';

const { config, database, dependencies, signIn } = await createTestContext();
const rendering = createRealRendering();
const WAIT_OPTIONS = { interval: 100, timeout: 25_000 };

/** The video is the longest allowed, so that no render ends before it is interrupted. */
async function queueRender() {
  const { client, user } = await signIn();
  await buyProduct(client, 'credits-20');
  const design = await createVideoDesign(client, { durationsSec: [10, 10, 10] });
  return { client, user, design, render: await createRender(client, design) };
}

/** Returns the ids of the ffmpeg process below `workerPid`, and of its parent, which draws. */
function waitForFfmpeg(workerPid) {
  return vi.waitUntil(async () => {
    const descendants = listDescendants(await listRunningProcesses(), workerPid);
    const ffmpeg = descendants.find(({ command }) => command.endsWith('ffmpeg'));
    const isEncoder = ffmpeg && ffmpeg.parentPid !== workerPid;
    return isEncoder && { ffmpegPid: ffmpeg.pid, videoPid: ffmpeg.parentPid };
  }, WAIT_OPTIONS);
}

async function startRenderInThisProcess() {
  const queuedRender = await queueRender();
  const worker = await startRenderWorker({ ...dependencies, ...rendering }, 1);
  onTestFinished(() => worker.stop());
  return { ...queuedRender, pids: await waitForFfmpeg(process.pid) };
}

async function waitForCleanUp({ ffmpegPid, videoPid }) {
  async function listLeftovers() {
    const processes = await listRunningProcesses();
    return [
      ...processes.filter(({ pid }) => pid === ffmpegPid || pid === videoPid),
      ...(await dependencies.mediaStorage.listRenderDirectories()),
    ];
  }
  await expect.poll(listLeftovers, WAIT_OPTIONS).toEqual([]);
}

test('killing ffmpeg fails the render, refunds once and leaves no file or process', async () => {
  const { client, render, pids } = await startRenderInThisProcess();

  process.kill(pids.ffmpegPid, 'SIGKILL');
  await waitForCleanUp(pids);

  expect(await getExport(client, render)).toMatchObject({
    status: 'failed',
    error: 'render_failed',
  });
  expect(await listCreditChanges(client)).toEqual([-2, 2]);
});

test('deleting the design ends the render, refunds once and leaves no file or process', async () => {
  const { client, user, design, pids } = await startRenderInThisProcess();

  await client.delete(`/designs/${design.id}`).expect(204);
  await waitForCleanUp(pids);

  expect(await listCreditChanges(client)).toEqual([-2, 2]);
  expect(existsSync(join(config.MEDIA_DIRECTORY, 'users', user.id))).toBe(false);
});

test('deleting the account ends the render, and leaves no row, file or process', async () => {
  const { client, user, render, pids } = await startRenderInThisProcess();

  await client.delete('/account').expect(204);
  await purgeAccount(dependencies, user.id);
  await waitForCleanUp(pids);

  await expect.poll(() => findRowsContaining(database, [render.id]), WAIT_OPTIONS).toEqual([]);
  expect(existsSync(join(config.MEDIA_DIRECTORY, 'users', user.id))).toBe(false);
});

test("the sweep fails a killed worker's render, refunds once and leaves no file or process", async () => {
  const { client, render } = await queueRender();
  const { DATABASE_URL, MEDIA_DIRECTORY } = config;
  const child = spawn(process.execPath, ['--import', 'tsx', 'test/renderWorkerProcess.ts'], {
    cwd: resolvePackagePath(''),
    env: { ...process.env, DATABASE_URL, MEDIA_DIRECTORY },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const pids = await waitForFfmpeg(child.pid);

  child.kill('SIGKILL');
  await once(child, 'exit');
  const startedAt = new Date(Date.now() - 6 * 60_000).toISOString();
  await database.update(designExports).set({ startedAt }).where(eq(designExports.id, render.id));
  const worker = await startWorker(dependencies);
  onTestFinished(() => worker.stop());
  await worker.addJob('sweepRenders', {});
  await waitForCleanUp(pids);

  // The ledger is read first, because reading the export would also fail it.
  expect(await listCreditChanges(client)).toEqual([-2, 2]);
  expect(await getExport(client, render)).toMatchObject({
    status: 'failed',
    error: 'render_timeout',
  });
});
