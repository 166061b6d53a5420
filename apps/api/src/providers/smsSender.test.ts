import { createHmac } from 'node:crypto';
import express from 'express';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { createSmsHookSender } from './smsSender';

const SECRET = 's'.repeat(32);

async function sendCodeToHook(handleRequest, options = {}) {
  const server = express()
    .post('/hook', express.text({ type: 'application/json' }), handleRequest)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}/hook`;
  await createSmsHookSender({ url, secret: SECRET, ...options }).sendCode(
    '+919000000012',
    '042000',
  );
}

test('the hook receives the phone and the code, signed with a timestamp', async () => {
  const requests = [];

  await sendCodeToHook((request, response) => {
    requests.push(request);
    response.sendStatus(204);
  });

  const [{ body, headers }] = requests;
  const signedText = `${headers['toran-timestamp']}.${body}`;
  expect(JSON.parse(body)).toEqual({ phone: '+919000000012', code: '042000' });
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
