import { randomInt, timingSafeEqual } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { Transaction } from '../persistence/database';
import { deleteSignInCode, lockSignInCode, upsertSignInCode } from '../persistence/signInCodes';
import type { CodeDelivery, CodePurpose, Recipient } from '../schemas/auth';
import { consumeRateLimit } from './rateLimits';
import { computeKeyedHash } from './secrets';

const CODE_LIFETIME_SEC = 600;
const RESEND_DELAY_SEC = 30;
const MAX_ATTEMPT_COUNT = 5;

type AddressedCode = { recipient: Recipient; purpose: CodePurpose; code: string };
type CodeHashes = { recipientHash: string; codeHash: string };

export function generateRandomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function getDestination(recipient: Recipient): string {
  return 'phone' in recipient ? recipient.phone : recipient.email;
}

/** Includes `purpose`, so that a sign-in code cannot delete an account, nor the reverse. */
function hashCode(authSecret: string, { recipient, purpose, code }: AddressedCode): CodeHashes {
  const scope = `${purpose}:${getDestination(recipient)}`;
  return {
    recipientHash: computeKeyedHash(authSecret, scope),
    codeHash: computeKeyedHash(authSecret, `${scope}:${code}`),
  };
}

/** Reads no account, so that neither the response nor its timing reveals whether one exists. */
export async function sendCode(
  dependencies: Dependencies,
  recipient: Recipient,
  purpose: CodePurpose,
  ipAddress: string,
): Promise<CodeDelivery> {
  const { config, database, smsSender, emailSender, generateSignInCode } = dependencies;
  const destination = getDestination(recipient);
  await consumeRateLimit(dependencies, 'CODES_PER_ADDRESS_PER_HOUR', ipAddress);
  const usage = await consumeRateLimit(dependencies, 'CODES_PER_RECIPIENT_PER_HOUR', destination);

  // The code is stored after delivery, so that a failed resend leaves the previous code valid.
  const code = generateSignInCode();
  const sender = 'phone' in recipient ? smsSender : emailSender;
  try {
    await sender.sendCode(destination, code, purpose);
  } catch (cause) {
    await usage.refund();
    throw new ApiError('code_delivery_failed', 'The code could not be sent. Retry.', { cause });
  }
  await upsertSignInCode(database, {
    ...hashCode(config.AUTH_SECRET, { recipient, purpose, code }),
    failedAttemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_SEC * 1000).toISOString(),
  });
  return { expiresInSec: CODE_LIFETIME_SEC, resendAfterSec: RESEND_DELAY_SEC };
}

/** Returns the failure instead of throwing it, so that `transaction` commits the attempt count. */
async function consumeCode(
  transaction: Transaction,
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

/** Runs `runAction` in the transaction that uses up the code, so the code survives its failure. */
export async function redeemCode<Result>(
  dependencies: Dependencies,
  addressedCode: AddressedCode,
  ipAddress: string,
  runAction: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { config, database } = dependencies;
  await consumeRateLimit(dependencies, 'VERIFICATIONS_PER_ADDRESS_PER_HOUR', ipAddress);

  const result = await database.transaction(async (transaction) => {
    const failure = await consumeCode(transaction, hashCode(config.AUTH_SECRET, addressedCode));
    return failure ?? runAction(transaction);
  });
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
