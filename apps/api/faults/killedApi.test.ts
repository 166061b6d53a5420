import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { sumMediaByteLength } from '../src/persistence/media';
import { createImage, createMedia, getBalance, uploadFile } from '../test/fixtures';
import { CHARGE_NAMES, prepareCharge } from './support/charges';
import { createClient, createDeployment, INITIAL_BALANCE } from './support/deployment';
import { waitForEmptyQueue } from './support/jobs';
import { pauseInserts } from './support/pauseInserts';

const deployment = await createDeployment();
const { database, signIn, startApi, startWorker, listFileNames, enqueueTask } = deployment;
const file = await createImage(64, 64).png().toBuffer();

/** Sends a request to a new API process, and kills that process when the request is at `pause`. */
async function killDuringRequest(session, pause, sendRequest) {
  const api = await startApi();
  const response = sendRequest(createClient(api, session)).catch((error) => error);
  await pause.waitUntilPaused();
  await api.stop('SIGKILL');
  expect(await response).toMatchObject({ code: 'ECONNRESET' });
}

test.each(CHARGE_NAMES)(
  '%s that is killed before its commit is made by the retry',
  async (name) => {
    const session = await signIn();
    const { sendRequest, delta } = await prepareCharge(name, session.client);
    const pause = await pauseInserts(deployment, 'credit_ledger', 'beforeCommit');

    await killDuringRequest(session, pause, sendRequest);
    await pause.resume();
    expect(await getBalance(session.client)).toBe(INITIAL_BALANCE);
    await sendRequest(session.client).expect(200);

    expect(await getBalance(session.client)).toBe(INITIAL_BALANCE + delta);
  },
);

test.each(CHARGE_NAMES)('%s that commits without a response is not made again', async (name) => {
  const session = await signIn();
  const { sendRequest, delta } = await prepareCharge(name, session.client);
  const pause = await pauseInserts(deployment, 'credit_ledger', 'duringCommit');

  await killDuringRequest(session, pause, sendRequest);
  await pause.resume();
  expect(await getBalance(session.client)).toBe(INITIAL_BALANCE + delta);
  await sendRequest(session.client).expect(200);

  expect(await getBalance(session.client)).toBe(INITIAL_BALANCE + delta);
});

test('an upload that is killed with half of its body sent stores nothing', async () => {
  const { accessToken, user } = await signIn();
  const api = await startApi();
  const upload = request(`${api.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=part',
    },
  });
  const failure = once(upload, 'error');
  upload.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n');
  // The socket buffers hold less than this, so the write ends only when the API reads the body.
  await new Promise((resolve) => upload.write(Buffer.alloc(14 * 1024 * 1024), resolve));

  await api.stop('SIGKILL');
  await failure;

  expect(await listFileNames('users', user.id)).toEqual([]);
  expect(await sumMediaByteLength(database, user.id)).toBe(0);
});

test('an upload that commits without a response is stored and counted once', async () => {
  const session = await signIn();
  const id = randomUUID();
  const pause = await pauseInserts(deployment, 'media', 'duringCommit');

  await killDuringRequest(session, pause, (client) => uploadFile(client, file, { id }));
  await pause.resume();
  const { body: media } = await uploadFile(session.client, file, { id }).expect(200);

  expect(await listFileNames('users', session.user.id)).toEqual([id]);
  expect(await sumMediaByteLength(database, session.user.id)).toBe(media.byteLength);
});

test('the worker deletes the file of an upload that was killed and rolled back', async () => {
  const session = await signIn();
  const storedMedia = await createMedia(session.client);
  const pause = await pauseInserts(deployment, 'media', 'duringCommit');
  await killDuringRequest(session, pause, (client) => uploadFile(client, file));
  await pause.disconnect();
  await pause.resume();
  expect(await listFileNames('users', session.user.id)).toHaveLength(2);

  await enqueueTask('purgeOrphanedFiles');
  await startWorker();
  await waitForEmptyQueue(database, 'purgeOrphanedFiles');

  expect(await listFileNames('users', session.user.id)).toEqual([storedMedia.id]);
});
