import { expect, test } from 'vitest';
import { requestAiJob } from '../test/aiFixtures';
import { listCreditChanges } from '../test/exportFixtures';
import { buildDesign, getBalance, getOutcome } from '../test/fixtures';
import { startHookServer } from '../test/localServers';
import { CHARGE_NAMES, prepareCharge } from './support/charges';
import { createClient, createDeployment, INITIAL_BALANCE } from './support/deployment';
import { queueAiJob, queueRender, waitForEmptyQueue, waitForRender } from './support/jobs';

const { apis, database, signIn, startWorker, listFileNames } = await createDeployment({
  apiCount: 2,
});

/** Returns the session of a new user, with one client for each API process. */
async function signInToBoth() {
  const session = await signIn();
  return { ...session, clients: apis.map((api) => createClient(api, session)) };
}

/** Sends `countPerClient` requests through each client, all at once. */
function sendConcurrently(clients, countPerClient, sendRequest) {
  const sendRequests = (client) =>
    Array.from({ length: countPerClient }, () => sendRequest(client));
  return Promise.all(clients.flatMap(sendRequests));
}

function countOutcomes(responses) {
  const counts = {};
  for (const outcome of responses.map(getOutcome)) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

function refreshSession(client, { refreshToken }) {
  return client.post('/auth/refresh').send({ refreshToken });
}

test('two workers run each job once', async () => {
  const { client, user } = await signIn();
  let generationCount = 0;
  // Each run of an AI job calls the language model once. The built-in writer answers in its place.
  const completionUrl = await startHookServer((_request, response) => {
    generationCount += 1;
    response.sendStatus(503);
  }, '/v1/chat/completions');
  const environment = { LANGUAGE_MODEL_URL: new URL(completionUrl).origin };
  await Promise.all([startWorker(environment), startWorker(environment)]);

  const render = await queueRender(client);
  await sendConcurrently([client], 4, queueAiJob);
  await waitForEmptyQueue(database, 'runAiJob');
  await waitForRender(client, render);

  expect(generationCount).toBe(4);
  expect(await listCreditChanges(client)).toEqual([-2, -4, -4, -4, -4]);
  // A video, its thumbnail, and four previews for each AI job.
  expect(await listFileNames('users', user.id)).toHaveLength(2 + 4 * 4);
});

test('concurrent charges never overdraw', async () => {
  const { client, clients } = await signInToBoth();

  const responses = await sendConcurrently(clients, 8, requestAiJob);

  expect(countOutcomes(responses)).toEqual({ 200: 5, '402 insufficient_credits': 11 });
  expect(await getBalance(client)).toBe(0);
});

test.each(CHARGE_NAMES)('%s that is sent to both processes at once is made once', async (name) => {
  const { client, clients } = await signInToBoth();
  const { sendRequest, delta } = await prepareCharge(name, client);

  const responses = await sendConcurrently(clients, 4, sendRequest);

  expect(countOutcomes(responses)).toEqual({ 200: 8 });
  expect(await getBalance(client)).toBe(INITIAL_BALANCE + delta);
});

test('a late retry of a save on the other process does not undo the next edit', async () => {
  const { clients } = await signInToBoth();
  // The server replaces a future time with its own, so only the key identifies the retry.
  const design = buildDesign({ updatedAt: '2999-01-01T00:00:00.000Z' });
  const saveDesign = (client, title) =>
    client
      .put('/designs')
      .set('Idempotency-Key', `edit-${title}`)
      .send({ ...design, title })
      .expect(200);
  await saveDesign(clients[0], 'First');
  await saveDesign(clients[0], 'Second');

  const { body } = await saveDesign(clients[1], 'First');

  expect(body.title).toBe('Second');
});

test('both processes count towards one rate limit', async () => {
  const { clients } = await signInToBoth();

  const responses = await sendConcurrently(clients, 4, (client) =>
    client.post('/auth/code').send({ phone: '+919000000050' }),
  );

  expect(countOutcomes(responses)).toEqual({ 200: 5, '429 rate_limited': 3 });
});

test('a sign-out on one process ends the session on the other', async () => {
  const { clients, refreshToken } = await signInToBoth();
  await clients[1].get('/profile').expect(200);

  await clients[0].post('/auth/sign-out').send({ refreshToken }).expect(204);

  expect(getOutcome(await clients[1].get('/profile'))).toBe('401 unauthorized');
});

test('an account that is deleted while the other process charges it leaves no job', async () => {
  const { clients, user } = await signInToBoth();

  const [responses] = await Promise.all([
    sendConcurrently([clients[1]], 4, requestAiJob),
    clients[0].delete('/account').expect(204),
  ]);
  await startWorker();
  await waitForEmptyQueue(database, 'purgeAccount');

  expect(responses.filter(({ status }) => status !== 200 && status !== 401)).toEqual([]);
  expect(getOutcome(await clients[1].get('/profile'))).toBe('401 unauthorized');
  const jobs = await database.$client.query('select from ai_jobs where user_id = $1', [user.id]);
  expect(jobs.rowCount).toBe(0);
  expect(await listFileNames('users', user.id)).toEqual([]);
});

test('a refresh that reaches both processes at once keeps the session', async () => {
  const session = await signInToBoth();

  const responses = await sendConcurrently(session.clients, 2, (client) =>
    refreshSession(client, session),
  );

  expect(countOutcomes(responses)).toEqual({ 200: 4 });
  expect(getOutcome(await refreshSession(session.clients[0], responses[3].body))).toBe('200');
});
