import type { Aspect } from '@toran/design';

/** The translation key of each aspect, because a key cannot contain a colon. */
export const ASPECT_KEYS = {
  '1:1': 'square',
  '4:5': 'portrait',
  '9:16': 'story',
} as const satisfies Record<Aspect, string>;
