import type { EncodeQrCode } from '@toran/design';
import { encode } from 'uqr';

/** Uses the fewest modules, and the strongest error correction that fits in them. */
export const encodeQrCode: EncodeQrCode = (payload) =>
  encode(payload, { boostEcc: true, border: 0 }).data;
