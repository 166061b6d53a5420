import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a form without nested fields, and reports the first issue of each field. Metro resolves
 * `@hookform/resolvers` to CommonJS, which bundles a second copy of both libraries.
 */
export function createResolver<TValues extends FieldValues, TOutput>(
  schema: v.GenericSchema<TValues, TOutput>,
): Resolver<TValues, unknown, TOutput> {
  return (values) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) {
      return { values: result.output, errors: {} };
    }
    const errors = result.issues.map((issue) => [
      v.getDotPath(issue),
      { type: issue.type, message: issue.message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<TValues> };
  };
}
