import { vi } from 'vitest';

/** Polls the job or export at `path`, and returns it when it has `status`. */
export function waitForStatus(client, path, status) {
  async function getIfFinished() {
    const { body } = await client.get(path).expect(200);
    return body.status === status && body;
  }
  return vi.waitUntil(getIfFinished, { interval: 250, timeout: 100_000 });
}
