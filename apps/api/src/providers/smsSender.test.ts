import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { startHookServer } from '../../test/localServers';
import { createSmsHookSender } from './smsSender';

const SECRET = 's'.repeat(32);

async function sendCodeToHook(handleRequest, options = {}) {
  const url = await startHookServer(handleRequest);
  await createSmsHookSender({ url, secret: SECRET, ...options }).sendCode(
    '+919000000012',
    '042000',
    'sign-in',
  );
}

async function captureHookRequest() {
  const requests = [];
  await sendCodeToHook((request, response) => {
    requests.push(request);
    response.sendStatus(204);
  });
  return requests[0];
}

test('the hook receives the phone, the code and its purpose', async () => {
  const { body } = await captureHookRequest();

  expect(JSON.parse(body)).toEqual({ phone: '+919000000012', code: '042000', purpose: 'sign-in' });
});

test('the signature covers the timestamp and the body', async () => {
  const { body, headers } = await captureHookRequest();

  const signedText = `${headers['toran-timestamp']}.${body}`;
  expect(headers['toran-signature']).toBe(
    createHmac('sha256', SECRET).update(signedText).digest('hex'),
  );
});

test('an error status from the hook rejects', async () => {
  const delivery = sendCodeToHook((_request, response) => response.sendStatus(502));

  await expect(delivery).rejects.toThrow('502');
});

test('a hook that never responds times out', async () => {
  const delivery = sendCodeToHook(() => {}, { timeoutMs: 20 });

  await expect(delivery).rejects.toMatchObject({ name: 'TimeoutError' });
});
