import { encode } from 'uqr';

/** Every thumbnail and export with one kit has the same few payloads. */
const modulesByPayload = new Map<string, boolean[][]>();

/** Uses the fewest modules, and the strongest error correction that fits in them. */
export function encodeQrCode(payload: string): boolean[][] {
  const modules =
    modulesByPayload.get(payload) ?? encode(payload, { boostEcc: true, border: 0 }).data;
  modulesByPayload.set(payload, modules);
  return modules;
}
