import type { Page, Request, Route } from '@playwright/test';

import type { ErrorBody } from '../../apps/mobile/src/api/types';
import { API_URL } from '../support/addresses';

/** A method and a path, as a pattern in which `*` matches any text: `GET /(music|media/*)`. */
type Operation = string;
type RouteHandler = (route: Route) => Promise<void> | void;

/** Each call replaces the earlier rule for its operation. */
export type Network = {
  /** Leaves the requests without a response until the rule is replaced or removed. */
  hold: (operation: Operation) => void;
  fail: (operation: Operation, status?: number, code?: ErrorBody['error']['code']) => void;
  /** Sends the requests to the server, and replaces these fields of each response. */
  override: (operation: Operation, fields: object) => void;
  restore: (operation: Operation) => void;
  /** Unlike `context.setOffline`, this keeps the assets that a phone has in its bundle. */
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Held requests do not count. */
  hasPendingRequests: () => boolean;
  hasHeldRequests: () => boolean;
};

/** The server refuses it, so a list with this `nextCursor` fails to load its next page. */
export const INVALID_CURSOR = 'invalid';

/** Runs in the page. NetInfo listens to `navigator.connection` where the browser has it. */
function reportConnection(isOnline: boolean): void {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  const { connection } = navigator as Navigator & { connection: EventTarget };
  connection.dispatchEvent(new Event('change'));
}

function matchesOperation(request: Request, operation: Operation): boolean {
  const pattern = new RegExp(`^${operation.replaceAll('*', '.*')}$`);
  return pattern.test(`${request.method()} ${new URL(request.url()).pathname}`);
}

export async function interceptNetwork(page: Page): Promise<Network> {
  const handlers = new Map<Operation, RouteHandler>();
  const pendingRequests = new Set<Request>();
  const heldRoutes = new Set<Route>();
  let isOnline = true;

  async function handleRoute(route: Route): Promise<void> {
    const rule = [...handlers].find(([operation]) => matchesOperation(route.request(), operation));
    if (!isOnline) {
      return route.abort();
    }
    return rule ? rule[1](route) : route.continue();
  }

  function setHandler(operation: Operation, handler: RouteHandler): void {
    handlers.set(operation, handler);
    for (const route of [...heldRoutes]) {
      if (matchesOperation(route.request(), operation)) {
        heldRoutes.delete(route);
        pendingRequests.add(route.request());
        void handleRoute(route);
      }
    }
  }

  function holdRoute(route: Route): void {
    heldRoutes.add(route);
    pendingRequests.delete(route.request());
  }

  async function overrideFields(route: Route, fields: object): Promise<void> {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  }

  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('framenavigated', () => pendingRequests.clear());
  await page.route(`${API_URL}/**`, handleRoute);
  // A development server would reload the page when a file is saved.
  await page.routeWebSocket(/.*/, () => {});

  return {
    hold: (operation) => setHandler(operation, holdRoute),
    fail: (operation, status = 500, code = 'internal_error') =>
      setHandler(operation, (route) =>
        route.fulfill({ status, json: { error: { code, message: code } } }),
      ),
    override: (operation, fields) =>
      setHandler(operation, (route) => overrideFields(route, fields)),
    restore(operation) {
      setHandler(operation, (route) => route.continue());
      handlers.delete(operation);
    },
    async setOnline(value) {
      isOnline = value;
      await page.addInitScript(reportConnection, value);
      await page.evaluate(reportConnection, value);
    },
    // The app can abort a held request, which `setHandler` then adds again.
    hasPendingRequests: () => [...pendingRequests].some((request) => request.failure() === null),
    hasHeldRequests: () => heldRoutes.size > 0,
  };
}
