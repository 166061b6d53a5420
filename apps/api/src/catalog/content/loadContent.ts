import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import { artworkSchema, type Artwork } from './artworkManifest';
import { readDataDirectory, readDataFile } from './dataFiles';
import {
  artworkSetSchema,
  categorySchema,
  languageFileSchema,
  messageSchema,
  occasionSchema,
  paletteSchema,
  videoCopySchema,
  type ArtworkSet,
  type Copy,
  type LanguageFile,
  type Message,
  type Palette,
  type VideoCopy,
} from './schemas';

export type LocalizedName = Record<LanguageCode, string>;

export type CatalogCategory = { id: string; icon: string; name: LocalizedName };

export type CatalogOccasion = {
  id: string;
  name: LocalizedName;
  /** True if the occasion falls on `fixedDate` every year. */
  recurring: boolean;
  languages: LanguageCode[];
  /** `MM-DD`, or null if the occasion moves. */
  fixedDate: string | null;
  /**
   * `YYYY-MM-DD`, ascending. Empty if `fixedDate` is set, and for a season. An approximate date is
   * disputed between calendars, or depends on sighting the moon.
   */
  dates: { date: string; isApproximate: boolean }[];
};

export type Content = {
  categories: CatalogCategory[];
  occasions: CatalogOccasion[];
  artwork: Record<string, Artwork>;
  artworkSets: Record<string, ArtworkSet>;
  palettes: Record<string, Palette>;
  messages: Record<string, Message>;
  languageFiles: Record<LanguageCode, LanguageFile>;
  videoCopy: VideoCopy;
};

/** Returns `records[id]`. `description` names the record in the error for an unknown `id`. */
export function getRecord<TRecord>(
  records: Record<string, TRecord>,
  id: string,
  description: string,
): TRecord {
  const record = Object.hasOwn(records, id) ? records[id] : undefined;
  if (record === undefined) {
    throw new Error(`The catalog has no ${description} with id "${id}"`);
  }
  return record;
}

export function getCopy(content: Content, messageId: string, language: LanguageCode): Copy {
  const { offer, itemPrices } = getRecord(content.messages, messageId, 'message');
  const words = getRecord(content.languageFiles[language].messages, messageId, `${language} copy`);
  return { ...words, offer, itemPrices };
}

export function readArtworkManifest(): Artwork[] {
  return readDataDirectory('assets/artwork/manifest', artworkSchema);
}

function indexById<TRecord extends { id: string }>(records: TRecord[]): Record<string, TRecord> {
  const index: Record<string, TRecord> = {};
  for (const record of records) {
    if (Object.hasOwn(index, record.id)) {
      throw new Error(`The catalog id "${record.id}" is defined twice`);
    }
    index[record.id] = record;
  }
  return index;
}

function mapLanguages<TValue>(
  getValue: (language: LanguageCode) => TValue,
): Record<LanguageCode, TValue> {
  const entries = LANGUAGE_CODES.map((language) => [language, getValue(language)]);
  return Object.fromEntries(entries) as Record<LanguageCode, TValue>;
}

function readContent(): Content {
  const languageFiles = mapLanguages((language) =>
    readDataFile(`content/copy/${language}.json`, languageFileSchema),
  );

  function getName(section: 'categories' | 'occasions', id: string): LocalizedName {
    return mapLanguages((language) =>
      getRecord(languageFiles[language][section], id, `${language} name in ${section}`),
    );
  }

  return {
    categories: readDataFile('content/categories.json', categorySchema.array()).map((category) => ({
      ...category,
      name: getName('categories', category.id),
    })),
    occasions: readDataFile('content/occasions.json', occasionSchema.array()).map((occasion) => ({
      id: occasion.id,
      name: getName('occasions', occasion.id),
      recurring: occasion.fixed !== undefined,
      languages: occasion.languages,
      fixedDate: occasion.fixed?.date ?? null,
      dates: occasion.dates.map(({ date, confidence, source }) => ({
        date,
        isApproximate: confidence === 'moon-sighting' || source.includes('disputed:'),
      })),
    })),
    artwork: indexById(readArtworkManifest()),
    artworkSets: indexById(readDataDirectory('content/artworkSets', artworkSetSchema)),
    palettes: indexById(readDataFile('content/palettes.json', paletteSchema.array())),
    messages: indexById(readDataFile('content/messages.json', messageSchema.array())),
    languageFiles,
    videoCopy: readDataFile('content/video/copy.json', videoCopySchema),
  };
}

let cachedContent: Content | undefined;

/** Reads the files once per thread. All callers share the result, so none may mutate it. */
export function loadContent(): Content {
  cachedContent ??= readContent();
  return cachedContent;
}
