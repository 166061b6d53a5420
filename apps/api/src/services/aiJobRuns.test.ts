import { existsSync } from 'node:fs';
import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFinishedAiJob, getAiJob, requestAiJob } from '../../test/aiFixtures';
import { createFakePosterGenerator } from '../../test/fakePosterGenerator';
import { createBrandKit, getBalance } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { startWorker } from '../jobs/startWorker';
import { listAiResults } from '../persistence/aiResults';
import { aiJobs } from '../persistence/tables/generation';
import { purgeAccount } from './accountDeletion';
import { failOverdueAiJobs } from './aiJobFailures';
import { runAiJob } from './aiJobRuns';
import { getResultFileId } from './aiResults';

const { database, dependencies, signInWithProduct } = await createTestContext();

async function createPendingJob() {
  const { client } = await signInWithProduct();
  return { client, job: (await requestAiJob(client).expect(200)).body };
}

/** `changeGeneration` runs while the generator works, and may change its result. */
function runJobWith(job, changeGeneration) {
  async function generatePosters(input) {
    const generation = await createFakePosterGenerator().generatePosters(input);
    await changeGeneration(generation);
    return generation;
  }
  return runAiJob({ ...dependencies, posterGenerator: { generatePosters } }, job);
}

async function setJobAge({ id }, ageSec) {
  const createdAt = sql`now() - make_interval(secs => ${ageSec})`;
  await database.update(aiJobs).set({ createdAt }).where(eq(aiJobs.id, id));
}

function hasResultFile({ id, userId }) {
  return existsSync(dependencies.mediaStorage.getFilePath(userId, getResultFileId(id, 0)));
}

test('a job that succeeds has four results and keeps its charge', async () => {
  const { client } = await signInWithProduct();
  const job = await createFinishedAiJob(dependencies, client);

  expect(job).toMatchObject({ status: 'succeeded', contentType: 'offer', occasionId: 'pongal' });
  expect([job.resultUrls.length, job.resultDocuments.length, job.balance]).toEqual([4, 4, 16]);
});

test('the composition of each result is stored', async () => {
  const { client } = await signInWithProduct();
  const job = await createFinishedAiJob(dependencies, client);

  const [result] = await listAiResults(database, job.id);

  expect(result.composition).toEqual({ seed: job.id, index: 0 });
});

test('the generator receives the colour of the brand kit', async () => {
  const { client } = await signInWithProduct();
  const { id } = await createBrandKit(client, { primaryColor: '#123456' });
  const generator = createFakePosterGenerator();

  await createFinishedAiJob(dependencies, client, { brandKitId: id }, generator);

  expect(generator.inputs[0].brandColor).toBe('#123456');
});

test("a repeated prompt excludes only that user's earlier results for it", async () => {
  const { client } = await signInWithProduct();
  const firstJob = await createFinishedAiJob(dependencies, client);
  await createFinishedAiJob(dependencies, client, { prompt: 'Shop closed on Sunday' });
  const generator = createFakePosterGenerator();

  await createFinishedAiJob(dependencies, client, {}, generator);

  expect(generator.inputs[0].excludedCombinationKeys).toEqual(
    [0, 1, 2, 3].map((index) => `${firstJob.id}-${index}`),
  );
});

test('a job that fails writes one equal refund, however often it runs', async () => {
  const { client, job } = await createPendingJob();
  const failingDependencies = {
    ...dependencies,
    posterGenerator: createFakePosterGenerator('failed'),
  };

  await Promise.all([runAiJob(failingDependencies, job), runAiJob(failingDependencies, job)]);

  expect((await client.get('/credits')).body.items).toMatchObject([
    { delta: 4, reason: 'refund', refundedReason: 'ai_generate', refId: job.id },
    { delta: -4 },
    { delta: 20 },
  ]);
});

test.each([
  ['three posters', ({ posters }) => posters.pop()],
  ['an invalid document', ({ posters }) => (posters[2].document.scenes = [])],
  [
    'a file that cannot be written',
    () => vi.spyOn(dependencies.mediaStorage, 'saveFile').mockRejectedValueOnce(new Error('EIO')),
  ],
])('a generation with %s fails and is refunded', async (_description, changeGeneration) => {
  const { client, job } = await createPendingJob();

  await runJobWith(job, changeGeneration);

  expect(await getAiJob(client, job)).toMatchObject({
    status: 'failed',
    resultUrls: [],
    balance: 20,
  });
});

test('running a job that has succeeded changes nothing', async () => {
  const { client } = await signInWithProduct();
  const job = await createFinishedAiJob(dependencies, client);

  await runAiJob({ ...dependencies, posterGenerator: createFakePosterGenerator('failed') }, job);

  expect(await getAiJob(client, job)).toEqual(job);
});

test.each([
  [280, { status: 'pending', balance: 16 }],
  [301, { status: 'failed', balance: 20 }],
])('reading an unfinished job after %i s gives %o', async (ageSec, expectedJob) => {
  const { client, job } = await createPendingJob();
  await setJobAge(job, ageSec);

  expect(await getAiJob(client, job)).toMatchObject(expectedJob);
});

test('the sweep refunds a job whose worker was killed', async () => {
  const { client, job } = await createPendingJob();
  await database.update(aiJobs).set({ status: 'running' }).where(eq(aiJobs.id, job.id));
  await setJobAge(job, 301);

  await failOverdueAiJobs(database);

  expect(await getBalance(client)).toBe(20);
});

test('the sweep leaves an old job that has succeeded', async () => {
  const { client } = await signInWithProduct();
  await setJobAge(await createFinishedAiJob(dependencies, client), 301);

  await failOverdueAiJobs(database);

  expect(await getBalance(client)).toBe(16);
});

test('a result that arrives after the timeout is discarded', async () => {
  const { client, job } = await createPendingJob();

  await runJobWith(job, () => setJobAge(job, 301));

  expect(await getAiJob(client, job)).toMatchObject({ status: 'failed', balance: 20 });
  expect(hasResultFile(job)).toBe(false);
});

test('a result that arrives after its account was purged leaves no file', async () => {
  const { client, job } = await createPendingJob();

  await runJobWith(job, async () => {
    await client.delete('/account').expect(204);
    await purgeAccount(dependencies, job.userId);
  });

  expect(hasResultFile(job)).toBe(false);
});

test('the worker runs a queued job', async () => {
  const worker = await startWorker(dependencies);
  onTestFinished(() => worker.stop());

  const { client, job } = await createPendingJob();

  await expect
    .poll(() => getAiJob(client, job), { timeout: 10_000 })
    .toMatchObject({ status: 'succeeded' });
});
