import { readdirSync, readFileSync } from 'node:fs';
import { z } from 'zod';
import { resolvePackagePath } from '../../packagePaths';

export function readDataFile<TData>(relativePath: string, schema: z.ZodType<TData>): TData {
  const json = readFileSync(resolvePackagePath(relativePath), 'utf8');
  const result = schema.safeParse(JSON.parse(json));
  if (!result.success) {
    throw new Error(`${relativePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Returns the records of every file in `relativeDirectory`, in the order of the file names. */
export function readDataDirectory<TRecord>(
  relativeDirectory: string,
  schema: z.ZodType<TRecord>,
): TRecord[] {
  return readdirSync(resolvePackagePath(relativeDirectory))
    .sort()
    .flatMap((fileName) => readDataFile(`${relativeDirectory}/${fileName}`, schema.array()));
}
