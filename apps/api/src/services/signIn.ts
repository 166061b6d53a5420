import { randomInt, timingSafeEqual } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { Executor } from '../persistence/database';
import { deleteSignInCode, lockSignInCode, upsertSignInCode } from '../persistence/signInCodes';
import { findOrCreateUserByPhone } from '../persistence/users';
import type { CodeDelivery, Session } from '../schemas/auth';
import { consumeRateLimit } from './rateLimits';
import { hashSignInValue } from './secrets';
import { createSession } from './sessions';

const CODE_LIFETIME_SEC = 600;
const RESEND_DELAY_SEC = 30;
const MAX_ATTEMPT_COUNT = 5;

type CodeHashes = { recipientHash: string; codeHash: string };

export function generateRandomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

function hashCode(authSecret: string, recipient: string, code: string): CodeHashes {
  return {
    recipientHash: hashSignInValue(authSecret, recipient),
    codeHash: hashSignInValue(authSecret, `${recipient}:${code}`),
  };
}

export async function sendSignInCode(
  dependencies: Dependencies,
  phone: string,
  ipAddress: string,
): Promise<CodeDelivery> {
  const { config, database, smsSender, generateSignInCode } = dependencies;
  await consumeRateLimit(dependencies, 'CODES_PER_ADDRESS_PER_HOUR', ipAddress);
  const usage = await consumeRateLimit(dependencies, 'CODES_PER_RECIPIENT_PER_HOUR', phone);

  // The code is stored after delivery, so that a failed resend leaves the previous code valid.
  const code = generateSignInCode();
  try {
    await smsSender.sendCode(phone, code);
  } catch (cause) {
    await usage.refund();
    throw new ApiError('code_delivery_failed', 'The code could not be sent. Retry.', { cause });
  }
  await upsertSignInCode(database, {
    ...hashCode(config.AUTH_SECRET, phone, code),
    failedAttemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_SEC * 1000).toISOString(),
  });
  return { expiresInSec: CODE_LIFETIME_SEC, resendAfterSec: RESEND_DELAY_SEC };
}

/** Returns the failure instead of throwing it, so that `transaction` commits the attempt count. */
async function redeemCode(
  transaction: Executor,
  { recipientHash, codeHash }: CodeHashes,
): Promise<ApiError | null> {
  const storedCode = await lockSignInCode(transaction, recipientHash);
  if (!storedCode || Date.parse(storedCode.expiresAt) <= Date.now()) {
    return new ApiError('code_expired', 'The code has expired or was already used');
  }
  if (storedCode.failedAttemptCount >= MAX_ATTEMPT_COUNT) {
    return new ApiError('code_attempts_exceeded', `A code allows ${MAX_ATTEMPT_COUNT} attempts`);
  }
  if (!timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash))) {
    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    await upsertSignInCode(transaction, { ...storedCode, failedAttemptCount });
    return new ApiError('code_invalid', 'The code is incorrect');
  }
  await deleteSignInCode(transaction, recipientHash);
  return null;
}

export async function signInWithCode(
  dependencies: Dependencies,
  { phone, code }: { phone: string; code: string },
  ipAddress: string,
): Promise<Session> {
  const { config, database } = dependencies;
  await consumeRateLimit(dependencies, 'VERIFICATIONS_PER_ADDRESS_PER_HOUR', ipAddress);

  const result = await database.transaction(async (transaction) => {
    const failure = await redeemCode(transaction, hashCode(config.AUTH_SECRET, phone, code));
    if (failure) {
      return failure;
    }
    const user = await findOrCreateUserByPhone(transaction, phone);
    return createSession(transaction, config.AUTH_SECRET, user.id);
  });
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
