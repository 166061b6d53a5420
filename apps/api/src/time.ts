export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const INDIA_UTC_OFFSET_MS = 5.5 * HOUR_MS;

export function getCurrentDateInIndia(): string {
  return new Date(Date.now() + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function getTimestampBefore(durationMs: number): string {
  return new Date(Date.now() - durationMs).toISOString();
}
