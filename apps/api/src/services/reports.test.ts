import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createFinishedAiJob, requestAiJob, sendChatMessage } from '../../test/aiFixtures';
import { getOutcome } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { reports } from '../persistence/tables/generation';

const { database, dependencies, signInWithProduct } = await createTestContext();
const { client } = await signInWithProduct();

function sendReport(target, overrides = {}) {
  return client.post('/reports').send({ target, reason: 'offensive', ...overrides });
}

function listReports(targetId) {
  return database.select().from(reports).where(eq(reports.targetId, targetId));
}

test("a result's report holds the prompt and the poster's words", async () => {
  const job = await createFinishedAiJob(dependencies, client, { prompt: 'Weekend thali' });

  await sendReport({ kind: 'aiResult', jobId: job.id, resultIndex: 2 }, { comment: 'Rude' });

  expect(await listReports(job.id)).toMatchObject([
    { comment: 'Rude', requestText: 'Weekend thali', reportedText: 'Weekend thali (3)' },
  ]);
});

test('each result is reported once', async () => {
  const job = await createFinishedAiJob(dependencies, client);

  for (const resultIndex of [0, 1, 0]) {
    await sendReport({ kind: 'aiResult', jobId: job.id, resultIndex }).expect(204);
  }

  expect(await listReports(job.id)).toHaveLength(2);
});

test("a reply's report outlives the chat", async () => {
  const { message, reply } = (await sendChatMessage(client)).body;
  await sendReport({ kind: 'assistantReply', messageId: reply.id }).expect(204);

  await client.delete('/assistant/messages').expect(204);

  expect(await listReports(reply.id)).toMatchObject([
    { requestText: message.text, reportedText: expect.stringContaining(reply.text) },
  ]);
});

test('a job without results cannot be reported', async () => {
  const { body: job } = await requestAiJob(client);

  const response = await sendReport({ kind: 'aiResult', jobId: job.id, resultIndex: 0 });

  expect(getOutcome(response)).toBe('404 not_found');
});

test("the user's own message cannot be reported", async () => {
  const { message } = (await sendChatMessage(client)).body;

  const response = await sendReport({ kind: 'assistantReply', messageId: message.id });

  expect(getOutcome(response)).toBe('404 not_found');
});
