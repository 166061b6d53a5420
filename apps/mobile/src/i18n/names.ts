import type { LanguageCode } from '@toran/design';

import { i18n } from '.';
import type { Category, MusicTrack } from '../api/types';

/** Returns the name of a category or an occasion in the interface language. */
export function getLocalName({ name }: Pick<Category, 'name'>): string {
  return name[i18n.language] ?? name.en;
}

/** Returns undefined while `items` has not loaded, or if none has `id`. */
export function findLocalName(
  items: Pick<Category, 'id' | 'name'>[] | undefined,
  id: string | null | undefined,
): string | undefined {
  const item = items?.find((candidate) => candidate.id === id);
  return item && getLocalName(item);
}

export function getLanguageName(language: LanguageCode): string {
  return i18n.t(`language.names.${language}`);
}

/** A newer server can send a track that this version has no translation for. */
export function getTrackTitle({ id, title }: Pick<MusicTrack, 'id' | 'title'>): string {
  return i18n.t(`musicTitles.${id}`, { defaultValue: title });
}
