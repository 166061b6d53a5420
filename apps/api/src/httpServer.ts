import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import type { Express } from 'express';

type HttpServer = {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have finished. */
  stop: () => Promise<void>;
};

/**
 * Longer than the 60 s of common proxies and load balancers. With Node's 5 s, a request that is
 * sent while the server closes its connection fails.
 */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
/** The app allows an upload this long. Node's default would end it after half the time. */
const REQUEST_TIMEOUT_MS = 600_000;
/** Beyond Node's 511 waiting connections, a client retries only after a second or more. */
const CONNECTION_BACKLOG = 4096;

/** Listens on all interfaces. */
export async function startHttpServer(app: Express, port: number): Promise<HttpServer> {
  const timeouts = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS };
  const server = createServer(timeouts, app).listen({ port, backlog: CONNECTION_BACKLOG });
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    stop() {
      // `close` ends only the idle connections, and waits for the others to time out.
      server.keepAliveTimeout = 1;
      // A proxy that keeps sending on a connection would never let it time out.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      return promisify(server.close.bind(server))();
    },
  };
}
