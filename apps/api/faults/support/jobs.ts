import { expect, vi } from 'vitest';
import { getAiJob, requestAiJob } from '../../test/aiFixtures';
import { getExport } from '../../test/exportFixtures';
import { findEncoder, listRunningProcesses } from '../../test/processTree';
import { createRender, createVideoDesign } from '../../test/videoFixtures';
import { WAIT_TIMEOUT_MS } from './timeouts';

export async function queueAiJob(client) {
  return (await requestAiJob(client).expect(200)).body;
}

/** Costs 2 credits. */
export async function queueRender(client, documentOptions = {}) {
  return createRender(client, await createVideoDesign(client, documentOptions));
}

/** Returns the job once it has succeeded or failed. */
export async function waitForAiJob(client, job) {
  await expect.poll(async () => (await getAiJob(client, job)).status).toMatch(/succeeded|failed/);
  return getAiJob(client, job);
}

/** Returns the export once it is ready or has failed. */
export async function waitForRender(client, render) {
  await expect.poll(async () => (await getExport(client, render)).status).toMatch(/ready|failed/);
  return getExport(client, render);
}

export function waitForEncoder(worker) {
  return vi.waitUntil(() => findEncoder(worker.pid), { interval: 100, timeout: WAIT_TIMEOUT_MS });
}

export async function waitForEncoderExit({ ffmpegPid, videoPid }) {
  async function listEncoderProcesses() {
    return (await listRunningProcesses()).filter(({ pid }) => [ffmpegPid, videoPid].includes(pid));
  }
  await expect.poll(listEncoderProcesses).toEqual([]);
}

/** Resolves when the queue holds no job of `taskName`, whether waiting, running or locked. */
export async function waitForEmptyQueue(database, taskName) {
  const query = 'select id from graphile_worker.jobs where task_identifier = $1';
  await expect.poll(async () => (await database.$client.query(query, [taskName])).rows).toEqual([]);
}
