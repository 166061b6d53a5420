import { createTransport } from 'nodemailer';
import type { CodePurpose } from '../schemas/auth';
import type { CodeSender } from './codeSender';

type SmtpOptions = { url: string; fromAddress: string; timeoutMs?: number };

const MESSAGES: Record<CodePurpose, { subject: string; instruction: string }> = {
  'sign-in': {
    subject: 'Your Toran code',
    instruction: 'Enter this code in the Toran app to sign up or to set a new password:',
  },
  'account-deletion': {
    subject: 'Your code to delete your Toran account',
    instruction: 'Enter this code to permanently delete your Toran account:',
  },
};

const SECURITY_NOTICE =
  'It works once, for 10 minutes. Never share it with anyone.\nIf you did not ask for it, you can ignore this e-mail.';

export function createSmtpSender({ url, fromAddress, timeoutMs = 8000 }: SmtpOptions): CodeSender {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendCode(address, code, purpose) {
      const { subject, instruction } = MESSAGES[purpose];
      try {
        await transport.sendMail({
          from: { name: 'Toran', address: fromAddress },
          to: { name: '', address },
          subject,
          text: `${instruction}\n\n${code}\n\n${SECURITY_NOTICE}\n`,
        });
      } catch (error) {
        // The original message may quote the recipient's address, which must not reach the log.
        const failure = error as { code?: string; responseCode?: number };
        throw new Error(
          `SMTP failed with ${failure.code}, response code ${failure.responseCode ?? 'none'}`,
        );
      }
    },
  };
}
