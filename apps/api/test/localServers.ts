import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import express from 'express';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts an HTTP server that runs until `stop` is called. `request.body` is the raw text. */
export async function createHookServer(handleRequest, path = '/hook') {
  const server = express()
    .post(path, express.text({ type: 'application/json' }), handleRequest)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}${path}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Returns the URL of a hook server that runs until the test ends. */
export async function startHookServer(handleRequest, path = undefined) {
  const { url, stop } = await createHookServer(handleRequest, path);
  onTestFinished(stop);
  return url;
}

/** Starts an SMTP server that runs until the test ends, and collects what it receives in `messages`. */
export async function startSmtpServer(options = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope, user }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ recipients, user, source: await text(stream) });
      callback();
    },
    ...options,
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { url: `smtp://127.0.0.1:${server.address().port}`, messages };
}
