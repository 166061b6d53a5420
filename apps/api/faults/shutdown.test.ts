import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { expect, test } from 'vitest';
import { getAiJob } from '../test/aiFixtures';
import { getExport, listCreditChanges } from '../test/exportFixtures';
import { getOutcome } from '../test/fixtures';
import { prepareCharge } from './support/charges';
import { createClient, createDeployment } from './support/deployment';
import {
  queueAiJob,
  queueRender,
  waitForEncoder,
  waitForEncoderExit,
  waitForRender,
} from './support/jobs';
import { pauseInserts } from './support/pauseInserts';

const deployment = await createDeployment();
const { signIn, startApi, startWorker, listFileNames } = deployment;

/** Sends SIGTERM while a transaction is at `pause`, lets it continue, and returns the exit code. */
async function terminateWhilePaused(serverProcess, pause) {
  await pause.waitUntilPaused();
  const exitCode = serverProcess.stop('SIGTERM');
  await serverProcess.waitForLog('Shutting down');
  await pause.resume();
  return exitCode;
}

test('the API answers a charge in progress before it exits', async () => {
  const session = await signIn();
  const { sendRequest } = await prepareCharge('an unlock', session.client);
  const api = await startApi();
  const pause = await pauseInserts(deployment, 'credit_ledger', 'beforeCommit');
  const outcome = sendRequest(createClient(api, session)).then(getOutcome);

  expect(await terminateWhilePaused(api, pause)).toBe(0);
  expect(await outcome).toBe('200');
});

test('the API exits although a proxy keeps sending on an open connection', async () => {
  const session = await signIn();
  const { sendRequest } = await prepareCharge('an unlock', session.client);
  const api = await startApi();
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const pause = await pauseInserts(deployment, 'credit_ledger', 'beforeCommit');
  async function sendUntilDisconnected() {
    await sendRequest(createClient(api, session)).agent(agent);
    for (;;) {
      const [response] = await once(get(`${api.url}/health`, { agent }), 'response');
      response.resume();
    }
  }
  const disconnection = sendUntilDisconnected().catch((error) => error);

  expect(await terminateWhilePaused(api, pause)).toBe(0);
  expect((await disconnection).code).toMatch(/ECONNRESET|ECONNREFUSED|EPIPE/);
});

test('the worker finishes an AI job in progress before it exits', async () => {
  const { client } = await signIn();
  const worker = await startWorker();
  const pause = await pauseInserts(deployment, 'ai_results', 'beforeCommit');
  const job = await queueAiJob(client);

  expect(await terminateWhilePaused(worker, pause)).toBe(0);
  expect(await getAiJob(client, job)).toMatchObject({ status: 'succeeded' });
});

test('the worker returns an unfinished render to the queue, and the next finishes it', async () => {
  const { client } = await signIn();
  const worker = await startWorker();
  const render = await queueRender(client);
  const encoder = await waitForEncoder(worker);
  // A suspended ffmpeg keeps the render from finishing, however fast the machine is.
  process.kill(encoder.ffmpegPid, 'SIGSTOP');

  expect(await worker.stop('SIGTERM')).toBe(0);
  await waitForEncoderExit(encoder);
  expect(await getExport(client, render)).toMatchObject({ status: 'queued' });
  expect(await listFileNames('renders')).toEqual([]);
  await startWorker();

  expect(await waitForRender(client, render)).toMatchObject({ status: 'ready' });
  expect(await listCreditChanges(client)).toEqual([-2]);
});
