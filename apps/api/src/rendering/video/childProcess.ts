import type { ChildProcess } from 'node:child_process';

const MAX_STDERR_LENGTH = 2000;

/**
 * Resolves when `child` has ended and every process that shares its standard error has closed it.
 * The result is null after exit code 0, and otherwise an error with the end of that output.
 */
export function waitForFailure(child: ChildProcess, name: string): Promise<Error | null> {
  let output = '';
  function appendOutput(text: string): void {
    output = (output + text).slice(-MAX_STDERR_LENGTH);
  }
  child.stderr?.setEncoding('utf8').on('data', appendOutput);
  child.on('error', (error) => appendOutput(error.message));
  return new Promise((resolve) => {
    child.on('close', (exitCode, signal) => {
      const cause = signal ?? `exit code ${exitCode}`;
      resolve(exitCode === 0 ? null : new Error(`${name} ended with ${cause}. ${output}`.trim()));
    });
  });
}
