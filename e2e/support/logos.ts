import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { TestAccount } from './account';

const LOGO_SIDE = 512;

/** Uploads a square of `color`, and returns its `logoPath`. */
export async function uploadLogo(account: TestAccount, color: string): Promise<string> {
  const create = { width: LOGO_SIDE, height: LOGO_SIDE, channels: 3, background: color } as const;
  const image = await sharp({ create }).png().toBuffer();
  const form = new FormData();
  form.append('id', randomUUID());
  form.append('purpose', 'logo');
  form.append('file', new Blob([new Uint8Array(image)], { type: 'image/png' }), 'logo.png');
  // A `Response` encodes the form, and names its boundary in the content type.
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const headers = { 'content-type': encodedForm.headers.get('content-type')! };
  return (await account.callApi<{ url: string }>('POST', '/media', body, headers)).url;
}
