import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { listCreditChanges } from '../test/exportFixtures';
import { buildDesign, getBalance, getOutcome } from '../test/fixtures';
import { CHARGE_NAMES, prepareCharge } from './support/charges';
import { createDeployment, INITIAL_BALANCE } from './support/deployment';
import {
  queueAiJob,
  queueRender,
  waitForAiJob,
  waitForEmptyQueue,
  waitForRender,
} from './support/jobs';
import { pauseInserts } from './support/pauseInserts';

const deployment = await createDeployment();
const { cluster, database, signIn, startWorker, listFileNames } = deployment;
const UNAVAILABLE = '503 database_unavailable';

/** Repeats a request that the outage refuses, as the app does. Adds each outcome to `outcomes`. */
async function sendUntilAnswered(sendRequest, outcomes) {
  async function attemptRequest() {
    const outcome = getOutcome(await sendRequest());
    outcomes.push(outcome);
    return outcome;
  }
  await expect.poll(attemptRequest).not.toBe(UNAVAILABLE);
}

test('a charge that a shutdown interrupts gives 503, and its retry charges once', async () => {
  const { client } = await signIn();
  const { sendRequest, delta } = await prepareCharge('an unlock', client);
  const pause = await pauseInserts(deployment, 'credit_ledger', 'beforeCommit');
  const outcome = sendRequest(client).then(getOutcome);
  await pause.waitUntilPaused();

  await cluster.stop('fast');
  await cluster.start();
  await sendRequest(client).expect(200);

  expect(await outcome).toBe(UNAVAILABLE);
  expect(await listCreditChanges(client)).toEqual([delta]);
});

test('an AI job whose results a shutdown interrupts succeeds in the same worker', async () => {
  const { client } = await signIn();
  await startWorker();
  const pause = await pauseInserts(deployment, 'ai_results', 'beforeCommit');
  const job = await queueAiJob(client);
  await pause.waitUntilPaused();

  await cluster.stop('fast');
  await cluster.start();

  expect(await waitForAiJob(client, job)).toMatchObject({ status: 'succeeded' });
  expect(await listCreditChanges(client)).toEqual([-4]);
});

test('a render whose result a crash interrupts becomes ready in the same worker', async () => {
  const { client } = await signIn();
  await startWorker();
  const pause = await pauseInserts(deployment, 'media', 'beforeCommit');
  const render = await queueRender(client);
  await pause.waitUntilPaused();

  await cluster.stop('immediate');
  await cluster.start();

  expect(await waitForRender(client, render)).toMatchObject({ status: 'ready' });
  expect(await listCreditChanges(client)).toEqual([-2]);
  await expect.poll(() => listFileNames('renders')).toEqual([]);
});

test('an AI job that loses only its own connection is retried', async () => {
  const { client } = await signIn();
  await startWorker();
  const pause = await pauseInserts(deployment, 'ai_results', 'duringCommit');
  const job = await queueAiJob(client);
  await pause.waitUntilPaused();

  await pause.disconnect();
  await pause.resume();

  expect(await waitForAiJob(client, job)).toMatchObject({ status: 'succeeded' });
  await waitForEmptyQueue(database, 'runAiJob');
});

test('a worker that waits for the database exits with 0 on SIGTERM', async () => {
  const { client } = await signIn();
  const worker = await startWorker();
  const pause = await pauseInserts(deployment, 'ai_results', 'beforeCommit');
  await queueAiJob(client);
  await pause.waitUntilPaused();
  await cluster.stop('fast');

  const exitCode = await worker
    .waitForLog('Restarting a job runner failed')
    .then(() => worker.stop('SIGTERM'))
    .finally(cluster.start);

  expect(exitCode).toBe(0);
});

test.each(['fast', 'immediate'])(
  'a restart in mode %s under load loses and doubles no charge and no design',
  async (mode) => {
    await startWorker();
    const outcomes = [];
    let isRestarted = false;

    async function simulateUser(chargeName) {
      const { client } = await signIn();
      const { sendRequest, delta } = await prepareCharge(chargeName, client);
      const designIds = [];
      async function saveDesigns() {
        while (!isRestarted) {
          const [design, key] = [buildDesign(), randomUUID()];
          const saveDesign = () => client.put('/designs').set('Idempotency-Key', key).send(design);
          await sendUntilAnswered(saveDesign, outcomes);
          designIds.push(design.id);
        }
      }
      const charge = () => sendUntilAnswered(() => sendRequest(client), outcomes);
      return { client, delta, designIds, saveDesigns, charge };
    }
    const users = await Promise.all([...CHARGE_NAMES, ...CHARGE_NAMES].map(simulateUser));
    const saves = users.map((user) => user.saveDesigns());
    await expect.poll(() => outcomes.length).toBeGreaterThan(users.length);

    const charges = users.map((user) => user.charge());
    await cluster.stop(mode);
    await expect.poll(() => outcomes).toContain(UNAVAILABLE);
    await cluster.start();
    isRestarted = true;
    await Promise.all([...saves, ...charges]);

    expect(new Set(outcomes)).toEqual(new Set(['200', UNAVAILABLE]));
    for (const { client, delta, designIds } of users) {
      const { rowCount } = await database.$client.query('select from designs where id = any($1)', [
        designIds,
      ]);
      expect(rowCount).toBe(designIds.length);
      expect(await getBalance(client)).toBe(INITIAL_BALANCE + delta);
    }
  },
);
