// Starts the dev API with its worker, and the dev app. When either exits, the other is stopped.
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { APP_DIRECTORY, REPOSITORY_DIRECTORY } from './directories';
import { EXPO_ENVIRONMENT } from './expoCli';

function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    console.error(`${variableName} must be a port from 1 to 65535, but is "${value}".`);
    process.exit(1);
  }
  return port;
}

function getLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

const apiPort = readPort('PORT', 4000);
const appPort = readPort('APP_PORT', 8081);
const phoneUrls = getLanAddresses().map((address) => `exp://${address}:${appPort}`);

console.log(`
Toran is starting. The API prints the test logins below. Ctrl-C stops everything.
  Phone (Expo Go, same network)  ${phoneUrls.join('  ') || 'This computer is on no network.'}
  Browser preview                http://localhost:${appPort}
  API                            http://localhost:${apiPort}
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'npm run dev --silent',
      cwd: path.join(REPOSITORY_DIRECTORY, 'apps/api'),
      env: { PORT: apiPort },
    },
    {
      name: 'app',
      command: `expo start --port ${appPort}`,
      // NativeWind finds the dev project's Tailwind configuration in the working directory.
      cwd: path.join(APP_DIRECTORY, 'dev'),
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  { prefix: 'name', killOthersOn: ['success', 'failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
