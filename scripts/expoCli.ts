import { execFileSync } from 'node:child_process';

/** Lets the Expo CLI run with no internet connection and no TTY. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function runExpo(args: string[], cwd: string, env: NodeJS.ProcessEnv = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...env },
    stdio: 'inherit',
  });
}
