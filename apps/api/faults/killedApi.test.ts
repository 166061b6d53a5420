import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { sumMediaByteLength } from '../src/persistence/media';
import { createImage, createMedia, getBalance, uploadFile } from '../test/fixtures';
import { CHARGE_NAMES, prepareCharge } from './support/charges';
import { createClient, createDeployment, INITIAL_BALANCE } from './support/deployment';
import { pauseInserts } from './support/pauseInserts';

const deployment = await createDeployment();
const { database, mediaDirectory, signIn, startApi, startWorker, listFileNames, runTask } =
  deployment;
const file = await createImage(64, 64).png().toBuffer();

/** Sends each request to a new API process, and kills that process when all are at `pause`. */
async function killDuringRequests(pause, requests) {
  const api = await startApi();
  const failures = requests.map(({ session, sendRequest }) =>
    sendRequest(createClient(api, session)).catch((error) => error.code),
  );
  await pause.waitUntilPaused(requests.length);
  await api.stop('SIGKILL');
  expect(await Promise.all(failures)).toEqual(requests.map(() => 'ECONNRESET'));
}

/** Kills the API during one charge of each kind, each for a user of its own. */
async function killDuringCharges(moment) {
  const charges = [];
  for (const name of CHARGE_NAMES) {
    const session = await signIn();
    charges.push({ name, session, ...(await prepareCharge(name, session.client)) });
  }
  const pause = await pauseInserts(deployment, 'credit_ledger', moment);
  await killDuringRequests(pause, charges);
  await pause.resume();
  return charges;
}

test('a charge that is killed before its commit is made by the retry', async () => {
  for (const { name, session, sendRequest, delta } of await killDuringCharges('beforeCommit')) {
    expect(await getBalance(session.client), name).toBe(INITIAL_BALANCE);

    await sendRequest(session.client).expect(200);

    expect(await getBalance(session.client), name).toBe(INITIAL_BALANCE + delta);
  }
});

test('a charge that commits without a response is not made again by the retry', async () => {
  for (const { name, session, sendRequest, delta } of await killDuringCharges('duringCommit')) {
    expect(await getBalance(session.client), name).toBe(INITIAL_BALANCE + delta);

    await sendRequest(session.client).expect(200);

    expect(await getBalance(session.client), name).toBe(INITIAL_BALANCE + delta);
  }
});

test('the worker deletes the half of an upload that a killed API had received', async () => {
  const { accessToken } = await signIn();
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
  upload.write(file.subarray(0, file.length / 2));
  await expect.poll(() => listFileNames('uploads')).toHaveLength(1);
  await api.stop('SIGKILL');
  await failure;
  const [fileName] = await listFileNames('uploads');
  await startWorker();

  await runTask('purgeOrphanedFiles');
  expect(await listFileNames('uploads'), 'while it may be in progress').toEqual([fileName]);
  await utimes(join(mediaDirectory, 'uploads', fileName), new Date(0), new Date(0));
  await runTask('purgeOrphanedFiles');

  expect(await listFileNames('uploads')).toEqual([]);
});

test('an upload that commits without a response is stored and counted once', async () => {
  const session = await signIn();
  const id = randomUUID();
  const sendRequest = (client) => uploadFile(client, file, { id });
  const pause = await pauseInserts(deployment, 'media', 'duringCommit');
  await killDuringRequests(pause, [{ session, sendRequest }]);
  await pause.resume();

  const { body: media } = await sendRequest(session.client).expect(200);

  expect(await listFileNames('users', session.user.id)).toEqual([id]);
  expect(await sumMediaByteLength(database, session.user.id)).toBe(media.byteLength);
});

test('the worker deletes the file of an upload that was killed and rolled back', async () => {
  const session = await signIn();
  const storedMedia = await createMedia(session.client);
  const pause = await pauseInserts(deployment, 'media', 'duringCommit');
  await killDuringRequests(pause, [{ session, sendRequest: (client) => uploadFile(client, file) }]);
  await pause.disconnect();
  await pause.resume();
  expect(await listFileNames('users', session.user.id)).toHaveLength(2);
  await startWorker();

  await runTask('purgeOrphanedFiles');

  expect(await listFileNames('users', session.user.id)).toEqual([storedMedia.id]);
  expect(await sumMediaByteLength(database, session.user.id)).toBe(storedMedia.byteLength);
});
