import { expect, test } from 'vitest';
import { getExport, listCreditChanges } from '../test/exportFixtures';
import { createDeployment } from './support/deployment';
import {
  queueAiJob,
  queueRender,
  waitForAiJob,
  waitForEncoder,
  waitForEncoderExit,
} from './support/jobs';
import { pauseInserts } from './support/pauseInserts';

const deployment = await createDeployment();
const { database, signIn, startWorker, listFileNames, runTask } = deployment;

/** Moves the timestamp in `columnName` to before the 5-minute timeout. */
async function backdateRow(tableName, columnName, { id }) {
  await database.$client.query(
    `update ${tableName} set ${columnName} = now() - interval '6 minutes' where id = $1`,
    [id],
  );
}

/** Kills a worker that has written the previews of a new job, and has not committed its results. */
async function killDuringAiJob(client) {
  const worker = await startWorker();
  const pause = await pauseInserts(deployment, 'ai_results', 'duringCommit');
  const job = await queueAiJob(client);
  await pause.waitUntilPaused();
  await worker.stop('SIGKILL');
  return { job, pause };
}

test('an AI job whose worker is killed is refunded once, and its previews are deleted', async () => {
  const { client, user } = await signIn();
  const { job, pause } = await killDuringAiJob(client);
  await pause.disconnect();
  await pause.resume();
  expect(await listFileNames('users', user.id)).toHaveLength(4);

  await backdateRow('ai_jobs', 'created_at', job);
  await startWorker();
  await runTask('failOverdueAiJobs');
  await runTask('purgeOrphanedFiles');

  // The ledger is read first, because reading the job would also fail it.
  expect(await listCreditChanges(client)).toEqual([-4, 4]);
  expect(await waitForAiJob(client, job)).toMatchObject({ status: 'failed' });
  expect(await listFileNames('users', user.id)).toEqual([]);
});

test('an AI job that commits while its worker is killed keeps its charge and previews', async () => {
  const { client } = await signIn();
  const { job, pause } = await killDuringAiJob(client);
  await pause.resume();

  await backdateRow('ai_jobs', 'created_at', job);
  await startWorker();
  await runTask('failOverdueAiJobs');
  await runTask('purgeOrphanedFiles');

  const { resultUrls } = await waitForAiJob(client, job);
  const responses = await Promise.all(resultUrls.map((url) => client.get(url)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(await listCreditChanges(client)).toEqual([-4]);
});

test('a render whose worker is killed is refunded once, and leaves no file or process', async () => {
  const { client, user } = await signIn();
  const worker = await startWorker();
  const render = await queueRender(client, { durationsSec: [10, 10, 10] });
  const encoder = await waitForEncoder(worker);

  await worker.stop('SIGKILL');
  await waitForEncoderExit(encoder);
  await backdateRow('exports', 'started_at', render);
  await startWorker();
  await runTask('sweepRenders');

  // The ledger is read first, because reading the export would also fail it.
  expect(await listCreditChanges(client)).toEqual([-2, 2]);
  expect(await getExport(client, render)).toMatchObject({ error: 'render_timeout' });
  expect(await listFileNames('renders')).toEqual([]);
  expect(await listFileNames('users', user.id)).toEqual([]);
});
