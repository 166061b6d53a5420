export const API_PORT = 4600;
export const APP_PORT = 8600;

/** With both variables set, the tests use a running `npm run dev` and start no server. */
export const USES_RUNNING_SERVERS = Boolean(process.env.E2E_APP_URL && process.env.E2E_API_URL);

export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
