import { z } from 'zod';

import { i18n } from '../../i18n';
import { MAX_TITLE_LENGTH, truncateTitle } from '../../validation/designTitle';

export const renameFormSchema = z.object({
  title: z
    .string()
    .overwrite((title) => title.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .min(1, { error: () => i18n.t('myDesigns.rename.required') })
    .refine((title) => [...title].length <= MAX_TITLE_LENGTH, {
      error: () => i18n.t('myDesigns.rename.tooLong', { maxLength: MAX_TITLE_LENGTH }),
    }),
});

export function createCopyTitle(title: string): string {
  return truncateTitle(i18n.t('myDesigns.copyTitle', { title }));
}
