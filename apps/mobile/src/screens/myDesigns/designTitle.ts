import * as v from 'valibot';

import { i18n } from '../../i18n';
import { MAX_TITLE_LENGTH, truncateTitle } from '../../validation/designTitle';

export const renameFormSchema = v.object({
  title: v.pipe(
    v.string(),
    v.transform((title) => title.replace(/[\s\p{Cc}]+/gu, ' ').trim()),
    v.nonEmpty(() => i18n.t('myDesigns.rename.required')),
    v.check(
      (title) => [...title].length <= MAX_TITLE_LENGTH,
      () => i18n.t('myDesigns.rename.tooLong', { maxLength: MAX_TITLE_LENGTH }),
    ),
  ),
});

export function createCopyTitle(title: string): string {
  return truncateTitle(i18n.t('myDesigns.copyTitle', { title }));
}
