import { createHash } from 'node:crypto';

/** Returns `values` in an order that depends on `seed`. */
export function rotate<TValue>(values: TValue[], seed: string): TValue[] {
  const offset = createHash('sha256').update(seed).digest().readUInt16BE() % (values.length || 1);
  return [...values.slice(offset), ...values.slice(0, offset)];
}

export function selectCyclically<TValue>(values: TValue[], index: number): TValue | undefined {
  return values[index % values.length];
}
