import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import { z } from 'zod';
import { artworkManifestSchema, type Artwork } from './artworkManifest';
import {
  artworkSetSchema,
  categorySchema,
  languageFileSchema,
  messageSchema,
  occasionSchema,
  paletteSchema,
  type ArtworkSet,
  type Copy,
  type LanguageFile,
  type Message,
  type Palette,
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
  /** `YYYY-MM-DD`, ascending. Empty if `fixedDate` is set. */
  dates: string[];
};

export type Content = {
  categories: CatalogCategory[];
  occasions: CatalogOccasion[];
  artwork: Record<string, Artwork>;
  artworkSets: Record<string, ArtworkSet>;
  palettes: Record<string, Palette>;
  messages: Record<string, Message>;
  languageFiles: Record<LanguageCode, LanguageFile>;
};

// The subpath import resolves to the same file from src/ and from the bundle in dist/.
const PACKAGE_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('#package.json'));

export function getArtworkPath(artworkId: string): string {
  return path.join(PACKAGE_DIRECTORY, 'assets/artwork/webp', `${artworkId}.webp`);
}

/** Returns `records[id]`. `description` names the record in the error for an unknown `id`. */
export function getRecord<TRecord>(
  records: Record<string, TRecord>,
  id: string,
  description: string,
): TRecord {
  const record = records[id];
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

function readDataFile<TData>(relativePath: string, schema: z.ZodType<TData>): TData {
  const json = readFileSync(path.join(PACKAGE_DIRECTORY, relativePath), 'utf8');
  const result = schema.safeParse(JSON.parse(json));
  if (!result.success) {
    throw new Error(`${relativePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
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

export function loadContent(): Content {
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
      dates: occasion.dates.map(({ date }) => date),
    })),
    artwork: indexById(readDataFile('assets/artwork/manifest.json', artworkManifestSchema)),
    artworkSets: indexById(readDataFile('content/artworkSets.json', artworkSetSchema.array())),
    palettes: indexById(readDataFile('content/palettes.json', paletteSchema.array())),
    messages: indexById(readDataFile('content/messages.json', messageSchema.array())),
    languageFiles,
  };
}
