import { ApiError } from '../errors';
import { hasBlockedWord } from '../generation/moderation/hasBlockedWord';

export function assertNoBlockedWord(text: string): void {
  if (hasBlockedWord(text)) {
    throw new ApiError('prompt_blocked', "This prompt can't be used");
  }
}
