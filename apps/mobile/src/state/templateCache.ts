import AsyncStorage from '@react-native-async-storage/async-storage';
import { listImageSources, migrateDocument, type ImageSource } from '@toran/design';

import type { Template } from '../api/types';
import { serializeCalls } from '../services/serializeCalls';
import { createRecordStorage, type RecordFormat } from './records/recordStorage';
import { getAccountStorageKey } from './storageKeys';

type TemplateRecord = { template: Template };

type IndexEntry = { id: string; sources: ImageSource[] };

/** The templates last viewed, one stored value each. Nothing is read at launch. */
export type TemplateCache = {
  /** Resolves with null if the template is not stored, or is unreadable. */
  readTemplate: (id: string) => Promise<Template | null>;
  /** Stores `template` as the most recently viewed, and evicts the least recently viewed. */
  storeTemplate: (template: Template) => Promise<void>;
  removeTemplate: (id: string) => Promise<void>;
  /** Returns the images of the stored templates, most recently viewed first. */
  listImageSources: () => Promise<ImageSource[]>;
  clear: () => Promise<void>;
};

const MAX_CACHED_TEMPLATE_COUNT = 300;

function createIndexEntry({ id, layersJson }: Template): IndexEntry {
  const layers = migrateDocument(layersJson).scenes.flatMap((scene) => scene.layers);
  return { id, sources: listImageSources(layers) };
}

const TEMPLATE_FORMAT: RecordFormat<TemplateRecord> = {
  keyName: 'template',
  getId: (record) => record.template.id,
  parseRecord(record) {
    // Throws unless the document can be read.
    createIndexEntry(record.template);
    return record;
  },
};

export function createTemplateCache(userId: string): TemplateCache {
  const storage = createRecordStorage(userId, TEMPLATE_FORMAT);
  const indexKey = getAccountStorageKey(userId, 'templateIndex');

  /** Most recently viewed first. An unreadable index is rebuilt from the templates. */
  async function readIndex(): Promise<IndexEntry[]> {
    try {
      const entries: IndexEntry[] = JSON.parse((await AsyncStorage.getItem(indexKey)) ?? '[]');
      return entries.map(({ id, sources }) => ({ id, sources: [...sources] }));
    } catch {
      const { records } = await storage.readRecords();
      return records.map(({ template }) => createIndexEntry(template));
    }
  }

  /** Updates never overlap, because each reads the index and writes it back. */
  const updateIndex = serializeCalls(async (update: (entries: IndexEntry[]) => IndexEntry[]) => {
    const previousEntries = await readIndex();
    const entries = update(previousEntries).slice(0, MAX_CACHED_TEMPLATE_COUNT);
    const keptIds = new Set(entries.map(({ id }) => id));
    const evictedEntries = previousEntries.filter(({ id }) => !keptIds.has(id));
    await Promise.all(evictedEntries.map(({ id }) => storage.removeRecord(id)));
    await AsyncStorage.setItem(indexKey, JSON.stringify(entries));
  });

  return {
    readTemplate: async (id) => (await storage.readRecord(id))?.template ?? null,
    async storeTemplate(template) {
      const entry = createIndexEntry(template);
      // The index is written first, so that no stored template escapes eviction.
      await updateIndex((entries) => [entry, ...entries.filter(({ id }) => id !== template.id)]);
      await storage.writeRecord({ template });
    },
    removeTemplate: (removedId) =>
      updateIndex((entries) => entries.filter(({ id }) => id !== removedId)),
    listImageSources: async () => (await readIndex()).flatMap((entry) => entry.sources),
    clear: () => updateIndex(() => []),
  };
}
