import { z } from 'zod';

import { i18n } from '../../i18n';

/** In Unicode code points, as the server counts them. */
const MAX_TITLE_LENGTH = 80;

export const renameFormSchema = z.object({
  title: z
    .string()
    .overwrite((title) => title.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .min(1, { error: () => i18n.t('myDesigns.rename.required') })
    .refine((title) => [...title].length <= MAX_TITLE_LENGTH, {
      error: () => i18n.t('myDesigns.rename.tooLong', { maxLength: MAX_TITLE_LENGTH }),
    }),
});

export function truncateTitle(title: string): string {
  return [...title].slice(0, MAX_TITLE_LENGTH).join('').trim();
}

export function createCopyTitle(title: string): string {
  return truncateTitle(i18n.t('myDesigns.copyTitle', { title }));
}
