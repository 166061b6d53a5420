import { ASPECTS, LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '@toran/design';

import type { DesignCopyInput } from '../../api/types';
import { i18n } from '../../i18n';
import type { DraftContent } from '../../state/draftStore';

/** What differs between a design and its copy. */
export const COPY_KINDS = ['aspect', 'language'] as const;
export type CopyKind = (typeof COPY_KINDS)[number];

export const COPY_ICONS = { aspect: 'crop', language: 'translate' } as const;

export type CopyOption = Pick<DesignCopyInput, 'aspect' | 'language'> & { label: string };

const ASPECT_NAMES = { '1:1': 'square', '4:5': 'post', '9:16': 'status' } as const;

/** The server lays a design out again from its template or its AI result. */
export function canComposeCopy({ templateId, layersJson }: DraftContent): boolean {
  return templateId !== null || layersJson.origin?.aiResult !== undefined;
}

/** Returns the other aspects, tallest first, or the other languages, `preferredLanguage` first. */
export function listCopyOptions(
  kind: CopyKind,
  { aspect, language }: DraftContent['layersJson'],
  preferredLanguage: LanguageCode,
): CopyOption[] {
  if (kind === 'language') {
    return [...new Set([preferredLanguage, ...LANGUAGE_CODES])]
      .filter((other) => other !== language)
      .map((other) => ({ aspect, language: other, label: LANGUAGES[other].nativeName }));
  }
  return ASPECTS.filter((other) => other !== aspect)
    .reverse()
    .map((other) => {
      const name = i18n.t(`ai.aspects.${ASPECT_NAMES[other]}`);
      const label = i18n.t('designCopy.aspectOption', { name, aspect: other });
      return { aspect: other, language, label };
    });
}
