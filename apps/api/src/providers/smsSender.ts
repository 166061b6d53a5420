import { createHmac } from 'node:crypto';

export type SmsSender = {
  /** Rejects when the message was not accepted for delivery. */
  sendCode: (phone: string, code: string) => Promise<void>;
};

type SmsHookOptions = { url: string; secret: string; timeoutMs?: number };

/** Posts `{ phone, code }` to the operator's hook, signed as docs/configuration.md describes. */
export function createSmsHookSender({ url, secret, timeoutMs = 8000 }: SmsHookOptions): SmsSender {
  return {
    async sendCode(phone, code) {
      const body = JSON.stringify({ phone, code });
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
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`SMS_HOOK_URL responded with status ${response.status}`);
      }
    },
  };
}
