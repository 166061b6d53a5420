import { createHmac, randomBytes } from 'node:crypto';
import { afterAll } from 'vitest';
import { createHookServer } from '../localServers';

const MAX_REQUEST_AGE_SEC = 300;

export function generateSecret() {
  return randomBytes(32).toString('hex');
}

function isAuthentic(request, secret) {
  const timestamp = request.get('Toran-Timestamp');
  const signature = createHmac('sha256', secret)
    .update(`${timestamp}.${request.body}`)
    .digest('hex');
  const ageSec = Math.abs(Date.now() / 1000 - Number(timestamp));
  return request.get('Toran-Signature') === signature && ageSec < MAX_REQUEST_AGE_SEC;
}

/** Answers 401 unless the request is signed as docs/configuration.md describes. */
async function startSignedHook(createResponse) {
  const secret = generateSecret();
  const { url, stop } = await createHookServer((request, response) =>
    isAuthentic(request, secret)
      ? response.json(createResponse(JSON.parse(request.body)))
      : response.sendStatus(401),
  );
  afterAll(stop);
  return { url, secret };
}

/** Starts an SMS hook and a purchase verifier, which run until the calling test file ends. */
export async function startOperatorHooks() {
  const codesByPhone = new Map();
  /** What the store has sold: `{ productId, expiresAt }` by transaction id. */
  const storeTransactions = new Map();

  const smsHook = await startSignedHook(({ phone, code }) => {
    codesByPhone.set(phone, code);
    return {};
  });
  const verifier = await startSignedHook(({ storeTransactionId }) =>
    storeTransactions.has(storeTransactionId)
      ? { status: 'verified', storeTransactionId, ...storeTransactions.get(storeTransactionId) }
      : { status: 'rejected' },
  );

  return {
    codesByPhone,
    storeTransactions,
    environment: {
      SMS_HOOK_URL: smsHook.url,
      SMS_HOOK_SECRET: smsHook.secret,
      PURCHASE_VERIFY_URL: verifier.url,
      PURCHASE_VERIFY_SECRET: verifier.secret,
    },
  };
}
