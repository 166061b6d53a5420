import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { deleteUserSessions } from '../persistence/sessions';
import {
  findOrCreateUser,
  findUserByRecipient,
  lockUserIfActive,
  updateUser,
} from '../persistence/users';
import type { CodeVerification, Credentials, Session } from '../schemas/auth';
import { getDestination, redeemCode } from './codes';
import { hashPassword, verifyPassword } from './passwords';
import { consumeRateLimit, resetRateLimit } from './rateLimits';
import { createSession } from './sessions';

const FAILED_LOGIN_LIMIT = 'FAILED_LOGINS_PER_RECIPIENT_PER_HOUR';

function createCredentialsError(): ApiError {
  return new ApiError('credentials_invalid', 'email or password is incorrect');
}

/** With a password, this is both sign-up and reset. Failed logins never block it. */
export async function signInWithCode(
  dependencies: Dependencies,
  input: CodeVerification,
  ipAddress: string,
): Promise<Session> {
  const recipient = 'phone' in input ? { phone: input.phone } : { email: input.email };
  const password = 'password' in input ? input.password : undefined;

  const session = await redeemCode(
    dependencies,
    { recipient, purpose: 'sign-in', code: input.code },
    ipAddress,
    async (transaction) => {
      const user = await findOrCreateUser(transaction, recipient);
      if (password) {
        await updateUser(transaction, user.id, { passwordHash: await hashPassword(password) });
        await deleteUserSessions(transaction, user.id);
      }
      return createSession(transaction, dependencies.config.AUTH_SECRET, user.id);
    },
  );
  if (password) {
    await resetRateLimit(dependencies, FAILED_LOGIN_LIMIT, getDestination(recipient));
  }
  return session;
}

export async function signInWithPassword(
  dependencies: Dependencies,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<Session> {
  const { config, database } = dependencies;
  await consumeRateLimit(dependencies, 'VERIFICATIONS_PER_ADDRESS_PER_HOUR', ipAddress);
  // Counted first and refunded on success, so that concurrent guesses cannot exceed the limit.
  const usage = await consumeRateLimit(dependencies, FAILED_LOGIN_LIMIT, email);

  const user = await findUserByRecipient(database, { email });
  const isPasswordCorrect = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isPasswordCorrect) {
    throw createCredentialsError();
  }
  await usage.refund();

  return database.transaction(async (transaction) => {
    // A reset or a deletion may have committed while the password was being verified.
    const lockedUser = await lockUserIfActive(transaction, user.id);
    if (lockedUser?.passwordHash !== user.passwordHash) {
      throw createCredentialsError();
    }
    return createSession(transaction, config.AUTH_SECRET, user.id);
  });
}
