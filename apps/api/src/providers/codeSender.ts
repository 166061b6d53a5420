import type { CodePurpose } from '../schemas/auth';

export type CodeSender = {
  /**
   * `destination` is a phone number or an e-mail address. Rejects when the message was not accepted
   * for delivery.
   */
  sendCode: (destination: string, code: string, purpose: CodePurpose) => Promise<void>;
};
