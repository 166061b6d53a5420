import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

/** The rules of a form without nested fields. */
export type FormSchema<TValues, TOutput = TValues> = {
  /** Returns the message of each invalid field. */
  validateValues: (values: TValues) => Partial<Record<keyof TValues, string>>;
  /** Converts valid values to what the form submits. */
  normalizeValues: (values: TValues) => TOutput;
};

export function createResolver<TValues extends FieldValues, TOutput>(
  schema: FormSchema<TValues, TOutput>,
): Resolver<TValues, unknown, TOutput> {
  return (values) => {
    const errors = Object.entries(schema.validateValues(values))
      .filter(([, message]) => message !== undefined)
      .map(([field, message]) => [field, { type: 'validate', message }]);
    return errors.length === 0
      ? { values: schema.normalizeValues(values), errors: {} }
      : { values: {}, errors: Object.fromEntries(errors) as FieldErrors<TValues> };
  };
}
