import { expect, test } from 'vitest';
import { startSmtpServer } from '../../test/localServers';
import { createSmtpSender } from './emailSender';

function sendCode(options, purpose = 'sign-in') {
  const sender = createSmtpSender({ fromAddress: 'codes@toran.example', ...options });
  return sender.sendCode('owner@example.com', '042000', purpose);
}

test('the message goes from Toran to the recipient, with the code', async () => {
  const { url, messages } = await startSmtpServer();

  await sendCode({ url });

  const [{ recipients, source }] = messages;
  expect(recipients).toEqual(['owner@example.com']);
  expect(source).toContain('From: Toran <codes@toran.example>');
  expect(source).toContain('042000');
});

test('a deletion code says what it is for', async () => {
  const { url, messages } = await startSmtpServer();

  await sendCode({ url }, 'account-deletion');

  expect(messages[0].source).toContain('Subject: Your code to delete your Toran account');
});

test('the credentials of the URL authenticate', async () => {
  const { url, messages } = await startSmtpServer({
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: `${username} ${password}` }),
  });

  await sendCode({ url: url.replace('//', '//toran:p%40ss@') });

  expect(messages[0].user).toBe('toran p@ss');
});

test('with requireTLS, nothing is sent to a server without STARTTLS', async () => {
  const { url } = await startSmtpServer();

  await expect(sendCode({ url: `${url}?requireTLS=true` })).rejects.toThrow('ETLS');
});

test('a refused recipient rejects without quoting the address', async () => {
  const { url } = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`Unknown user ${address}`)),
  });

  await expect(sendCode({ url })).rejects.toThrow(
    /^SMTP failed with EENVELOPE, response code 550$/,
  );
});

test.each(['onConnect', 'onRcptTo'])(
  'a server that stalls in %s times out',
  async (handlerName) => {
    const { url } = await startSmtpServer({ [handlerName]: () => {} });

    await expect(sendCode({ url, timeoutMs: 300 })).rejects.toThrow('ETIMEDOUT');
  },
  10_000,
);
