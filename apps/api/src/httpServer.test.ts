import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { text } from 'node:stream/consumers';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { startHttpServer } from './httpServer';

async function requestWithKeepAlive(port) {
  const agent = new Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());
  const [response] = await once(get({ host: '127.0.0.1', port, agent }), 'response');
  return { headers: response.headers, body: await text(response) };
}

test("an idle connection outlasts a load balancer's 60 seconds", async () => {
  const app = express().use((_request, response) => response.end());
  const server = await startHttpServer(app, 0);
  onTestFinished(server.stop);

  const { headers } = await requestWithKeepAlive(server.port);

  expect(headers['keep-alive']).toBe('timeout=75');
});

test('stopping answers a request in progress, and then closes its connection', async () => {
  let stopping;
  const app = express().use((_request, response) => {
    stopping = server.stop();
    response.end('answered');
  });
  const server = await startHttpServer(app, 0);

  const { body } = await requestWithKeepAlive(server.port);

  expect(body).toBe('answered');
  await expect(stopping).resolves.toBeUndefined();
});
