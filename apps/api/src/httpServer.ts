import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import type { Express } from 'express';

export type HttpServer = {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have finished. */
  stop: () => Promise<void>;
};

/** Listens on all interfaces. */
export async function startHttpServer(app: Express, port: number): Promise<HttpServer> {
  const server = createServer(app).listen(port);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stop: promisify(server.close.bind(server)),
  };
}
