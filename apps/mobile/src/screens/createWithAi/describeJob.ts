import { LANGUAGES, type DesignDocument } from '@toran/design';

import type { AiJobSummary } from '../../api/types';
import { i18n } from '../../i18n';
import { normalizeLine } from '../../validation/text';
import { truncateTitle } from '../../validation/designTitle';

/** Returns, for example, "Festive · English · 4:5". */
export function describeParams({ style, language, aspect }: AiJobSummary['params']): string {
  return [i18n.t(`ai.styles.${style}`), LANGUAGES[language].nativeName, aspect].join(' · ');
}

/** Returns the headline of `document`, or `prompt` if it has none. */
export function getResultTitle(document: DesignDocument, prompt: string): string {
  const headline = document.scenes[0].layers
    .flatMap((layer) => (layer.kind === 'text' && layer.role === 'headline' ? layer.text : []))
    .join(' ');
  return truncateTitle(normalizeLine(headline) || normalizeLine(prompt));
}
