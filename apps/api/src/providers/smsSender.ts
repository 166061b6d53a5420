import type { CodeSender } from './codeSender';
import { postToHook, type HookOptions } from './signedHook';

export function createSmsHookSender(options: HookOptions): CodeSender {
  return {
    async sendCode(phone, code, purpose) {
      await postToHook(options, { phone, code, purpose });
    },
  };
}
