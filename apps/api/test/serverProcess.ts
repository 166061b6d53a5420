import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';

type Environment = Record<string, string | undefined>;
type LogEntry = { msg: string; [field: string]: unknown };

type ServerProcess = {
  pid: number;
  isRunning: () => boolean;
  logEntries: LogEntry[];
  /** Resolves with the first entry, past or future, with `message`. Rejects if the process exits. */
  waitForLog: (message: string) => Promise<LogEntry>;
  /** Sends `signal`, and resolves with the exit code, which is null if the signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Runs a built entry point with plain Node and no other variables than `environment`. */
export function startProcess(entryPath: string, environment: Environment): ServerProcess {
  const child = spawn(process.execPath, [entryPath], {
    cwd: dirname(entryPath),
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const lines = createInterface(child.stdout);
  const logEntries: LogEntry[] = [];
  lines.on('line', (line) => logEntries.push(JSON.parse(line)));
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function waitForLog(message: string): Promise<LogEntry> {
    for (;;) {
      const logEntry = logEntries.find(({ msg }) => msg === message);
      if (logEntry) {
        return logEntry;
      }
      if (!isRunning()) {
        throw new Error(`${entryPath} exited before it logged "${message}"`);
      }
      await Promise.race([once(lines, 'line'), exit]);
    }
  }

  return {
    pid: child.pid!,
    isRunning,
    logEntries,
    waitForLog,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}

/** Runs the built API on a free port, and resolves when it listens. */
export async function startApiProcess(
  entryPath: string,
  environment: Environment,
): Promise<ServerProcess & { port: number; url: string }> {
  const apiProcess = startProcess(entryPath, { ...environment, PORT: '0' });
  const port = Number((await apiProcess.waitForLog('Listening')).port);
  return { ...apiProcess, port, url: `http://127.0.0.1:${port}` };
}
