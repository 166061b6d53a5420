import { onlineManager } from '@tanstack/react-query';

import { createInMemoryBackend } from '../../../dev/inMemoryBackend';
import { buildDesign } from '../../../test/fixtures';
import { signInOnNewDevice } from '../../../test/openSession';
import { startSyncSchedule } from './syncSchedule';

const EDIT_DELAY_MS = 1500;
const UNAVAILABLE = { status: 503, code: 'not_ready' };

let backend, account, stopSchedule;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  onlineManager.setOnline(true);
  backend = createInMemoryBackend();
  ({ account } = await signInOnNewDevice(backend));
  stopSchedule = startSyncSchedule(account);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopSchedule();
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

async function saveAndSend(fields) {
  await account.drafts.getState().saveDraft(buildDesign(fields));
  await jest.advanceTimersByTimeAsync(EDIT_DELAY_MS);
}

/** Returns the seconds, from now, at which a design is sent. */
async function listAttemptSeconds(durationSec) {
  const seconds = [];
  for (let second = 1; second <= durationSec; second++) {
    const requestCount = backend.listRequests('saveDesign').length;
    await jest.advanceTimersByTimeAsync(1000);
    if (backend.listRequests('saveDesign').length > requestCount) {
      seconds.push(second);
    }
  }
  return seconds;
}

test.each([
  ['the server is unavailable', UNAVAILABLE],
  ['one record fails with status 500', { status: 500, code: 'internal_error' }],
])('the delay doubles with each attempt while %s', async (_, failure) => {
  Array.from({ length: 4 }, () => backend.failNextCall('saveDesign', failure));

  await saveAndSend();

  expect(await listAttemptSeconds(100)).toEqual([2, 6, 14, 30]);
});

test('a retry waits for Retry-After', async () => {
  backend.failNextCall('saveDesign', { status: 429, code: 'rate_limited', retryAfterSec: 20 });

  await saveAndSend();

  expect(await listAttemptSeconds(30)).toEqual([20]);
});

test('a reconnect ends the backoff', async () => {
  backend.failNextCall('saveDesign', UNAVAILABLE);
  await saveAndSend();

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.records.designs).toHaveLength(1);
});

test('a refused record is not sent again with the edits of others', async () => {
  backend.failNextCall('saveDesign', { status: 422, code: 'invalid_request' });
  await saveAndSend({ title: 'Refused' });

  await saveAndSend({ title: 'Accepted' });

  expect(backend.records.designs).toMatchObject([{ title: 'Accepted' }]);
});

test('a refused record is sent again once it is edited', async () => {
  backend.failNextCall('saveDesign', { status: 422, code: 'invalid_request' });
  await saveAndSend({ id: 'design' });

  await saveAndSend({ id: 'design', title: 'Corrected' });

  expect(backend.records.designs).toMatchObject([{ title: 'Corrected' }]);
});

test('an idle app sends no request', async () => {
  await saveAndSend();
  await jest.advanceTimersByTimeAsync(0);
  const requestCount = backend.listRequests().length;

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(backend.listRequests()).toHaveLength(requestCount);
});
