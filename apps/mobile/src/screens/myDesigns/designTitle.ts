import { i18n } from '../../i18n';
import type { FormSchema } from '../../validation/createResolver';
import { MAX_TITLE_LENGTH, truncateTitle } from '../../validation/designTitle';
import { normalizeLine } from '../../validation/text';

function getTitleError(title: string): string | undefined {
  const length = [...normalizeLine(title)].length;
  if (length === 0) {
    return i18n.t('myDesigns.rename.required');
  }
  return length > MAX_TITLE_LENGTH
    ? i18n.t('myDesigns.rename.tooLong', { maxLength: MAX_TITLE_LENGTH })
    : undefined;
}

export const renameFormSchema: FormSchema<{ title: string }> = {
  validateValues: ({ title }) => ({ title: getTitleError(title) }),
  normalizeValues: ({ title }) => ({ title: normalizeLine(title) }),
};

export function createCopyTitle(title: string): string {
  return truncateTitle(i18n.t('myDesigns.copyTitle', { title }));
}
