import type { AiJobInput } from '../api/types';

/** Without `categoryId` or `language`, the form follows the profile. */
export type AiForm = Pick<AiJobInput, 'prompt' | 'style' | 'aspect'> &
  Partial<Pick<AiJobInput, 'categoryId' | 'language'>>;

export type AiDeviceState = {
  aiForm: AiForm;
  /** The idempotency key of each job request whose result is unknown, by its serialized input. */
  pendingAiRequests: Record<string, string>;
  /** The unsent message to the Assistant. */
  chatDraft: string;
};

export const INITIAL_AI_STATE: AiDeviceState = {
  aiForm: { prompt: '', style: 'festive', aspect: '4:5' },
  pendingAiRequests: {},
  chatDraft: '',
};
