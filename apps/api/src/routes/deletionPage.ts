import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError, ERROR_STATUSES, type ErrorCode } from '../errors';
import { getClientAddress } from '../middleware/clientAddress';
import { readFormBody } from '../middleware/requestBody';
import {
  DELETION_PAGE_PATH,
  renderCodeStep,
  renderDoneStep,
  renderRecipientStep,
} from '../pages/deleteAccount';
import type { Recipient } from '../schemas/auth';
import { parseTypedCode, parseTypedRecipient } from '../schemas/typedInput';
import { deleteAccountWithCode } from '../services/accountDeletion';
import { getDestination, sendCode } from '../services/codes';

type PageResponse = { status: number; html: string };

const formSchema = z
  .object({ recipient: z.string(), code: z.string().optional() })
  .catch({ recipient: '' });

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  code_invalid: 'That code is not right. Check it and try again.',
  code_expired: 'That code has expired or was already used. Send a new code.',
  code_attempts_exceeded: 'Too many wrong codes. Send a new code.',
  code_delivery_failed: 'We could not send the code. Try again in a moment.',
  rate_limited: 'Too many tries. Try again in an hour.',
};

function describeFailure(
  { logger }: Dependencies,
  error: unknown,
): { status: number; message: string } {
  const code = error instanceof ApiError ? error.code : 'internal_error';
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    logger.error({ error, path: DELETION_PAGE_PATH }, 'The form submission failed');
  }
  return { status, message: ERROR_MESSAGES[code] ?? 'Something went wrong. Try again.' };
}

async function submitRecipient(
  dependencies: Dependencies,
  recipient: Recipient,
  ipAddress: string,
): Promise<PageResponse> {
  const destination = getDestination(recipient);
  try {
    await sendCode(dependencies, recipient, 'account-deletion', ipAddress);
    return { status: 200, html: renderCodeStep(destination) };
  } catch (error) {
    const { status, message } = describeFailure(dependencies, error);
    return { status, html: renderRecipientStep(destination, message) };
  }
}

async function submitCode(
  dependencies: Dependencies,
  recipient: Recipient,
  typedCode: string,
  ipAddress: string,
): Promise<PageResponse> {
  const destination = getDestination(recipient);
  const code = parseTypedCode(typedCode);
  if (!code) {
    return { status: 422, html: renderCodeStep(destination, 'Enter the 6 digits of the code.') };
  }
  try {
    await deleteAccountWithCode(dependencies, recipient, code, ipAddress);
    return { status: 200, html: renderDoneStep(destination) };
  } catch (error) {
    const { status, message } = describeFailure(dependencies, error);
    return { status, html: renderCodeStep(destination, message) };
  }
}

async function submitForm(
  dependencies: Dependencies,
  form: z.output<typeof formSchema>,
  ipAddress: string,
): Promise<PageResponse> {
  const recipient = parseTypedRecipient(form.recipient);
  if (!recipient) {
    const message = 'Enter a complete mobile number or e-mail address.';
    return { status: 422, html: renderRecipientStep(form.recipient, message) };
  }
  return form.code === undefined
    ? submitRecipient(dependencies, recipient, ipAddress)
    : submitCode(dependencies, recipient, form.code, ipAddress);
}

/** Plain HTML forms without scripts or cookies. The code is the only credential. */
export function createDeletionPageRouter(dependencies: Dependencies): Router {
  return Router()
    .get(DELETION_PAGE_PATH, (_request, response) => {
      response.send(renderRecipientStep());
    })
    .post(DELETION_PAGE_PATH, async (request, response) => {
      const form = formSchema.parse(await readFormBody(request, response));
      const { status, html } = await submitForm(dependencies, form, getClientAddress(request));
      response.status(status).set('Cache-Control', 'no-store').send(html);
    });
}
