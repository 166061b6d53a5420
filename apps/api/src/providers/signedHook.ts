import { createHmac } from 'node:crypto';

export type HookOptions = { url: string; secret: string; timeoutMs?: number };

/**
 * Posts `payload` to an endpoint of the operator, signed as docs/configuration.md describes.
 * Returns the body of a 2xx response, and rejects otherwise.
 */
export async function postToHook(
  { url, secret, timeoutMs = 8000 }: HookOptions,
  payload: object,
): Promise<string> {
  const body = JSON.stringify(payload);
  const timestamp = String(Math.floor(Date.now() / 1000));
  const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Toran-Timestamp': timestamp,
      'Toran-Signature': signature,
    },
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseBody = await response.text();
  if (!response.ok) {
    throw new Error(`The hook at ${new URL(url).host} responded with status ${response.status}`);
  }
  return responseBody;
}
