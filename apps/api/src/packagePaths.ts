import { fileURLToPath } from 'node:url';

/** This module is one directory below the package root both in src/ and when bundled into dist/. */
export function resolvePackagePath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
