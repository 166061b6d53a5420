import { runAiJob } from '../src/services/aiJobRuns';
import { createFakePosterGenerator } from './fakePosterGenerator';

export const AI_JOB_INPUT = {
  prompt: 'Pongal special: filter coffee at Rs 20',
  categoryId: 'restaurant',
  language: 'en',
  style: 'festive',
  aspect: '4:5',
};

export function requestAiJob(client, overrides = {}) {
  return client.post('/ai/jobs').send({ ...AI_JOB_INPUT, ...overrides });
}

export async function getAiJob(client, { id }) {
  return (await client.get(`/ai/jobs/${id}`).expect(200)).body;
}

/** Creates a job and runs it as the worker would. The user needs 4 credits. */
export async function createFinishedAiJob(
  dependencies,
  client,
  overrides = {},
  posterGenerator = createFakePosterGenerator(),
) {
  const { body: job } = await requestAiJob(client, overrides).expect(200);
  await runAiJob({ ...dependencies, posterGenerator }, job);
  return getAiJob(client, job);
}

export function sendChatMessage(client, overrides = {}) {
  return client
    .post('/assistant/messages')
    .send({ text: 'What do I post this week?', ...overrides });
}
