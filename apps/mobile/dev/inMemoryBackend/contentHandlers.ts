import { getMediaPath } from '@toran/design';
import { randomUUID } from 'expo-crypto';

import { removeDesignExports } from './exportRecords';
import { createFileBytes, listChanges, listOwned, requireRecord, type Handlers } from './handler';
import { storeBrandKit, storeDesign, storeTombstone } from './records';

const DESIGN_PAGE_SIZE = 50;

export const contentHandlers: Handlers = {
  listBrandKits: {
    route: 'get /brand-kits',
    handleRequest: ({ records, requireUser }) => ({
      items: listOwned(records.brandKits, requireUser()),
      nextCursor: null,
    }),
  },
  saveBrandKit: {
    route: 'put /brand-kits',
    handleRequest: ({ records, requireUser, body }) => storeBrandKit(records, requireUser(), body),
  },
  deleteBrandKit: {
    route: 'delete /brand-kits/{id}',
    handleRequest: ({ records, requireUser, path }) => {
      const brandKits = listOwned(records.brandKits, requireUser());
      const deletedKit = requireRecord(brandKits.find(({ id }) => id === path.id));
      records.brandKits = records.brandKits.filter((brandKit) => brandKit !== deletedKit);
    },
  },
  uploadMedia: {
    route: 'post /media',
    handleRequest: ({ records, requireUser, body: { id = randomUUID(), purpose = 'photo' } }) => {
      const media = {
        id,
        url: getMediaPath(id),
        contentType: 'image/png',
        width: 640,
        height: 640,
        byteLength: createFileBytes().byteLength,
      };
      const otherMedia = records.media.filter((stored) => stored.id !== id);
      records.media = [...otherMedia, { ...media, purpose, userId: requireUser().id }];
      return media;
    },
  },
  downloadMedia: {
    route: 'get /media/{id}',
    handleRequest: ({ records, requireUser, path }) => {
      requireRecord(listOwned(records.media, requireUser()).find(({ id }) => id === path.id));
      return createFileBytes();
    },
  },
  listDesigns: {
    route: 'get /designs',
    handleRequest: ({ records, requireUser, query: { cursor } }) => {
      const page = listChanges(listOwned(records.designs, requireUser()), cursor, DESIGN_PAGE_SIZE);
      return { ...page, items: page.items.map(({ changeSequence, ...design }) => design) };
    },
  },
  saveDesign: {
    route: 'put /designs',
    handleRequest: ({ records, requireUser, body }) => {
      const user = requireUser();
      const stored = listOwned(records.designs, user).find(({ id }) => id === body.id);
      return stored && (stored.deletedAt !== null || stored.updatedAt >= body.updatedAt)
        ? stored
        : storeDesign(records, user, body);
    },
  },
  deleteDesign: {
    route: 'delete /designs/{id}',
    handleRequest: ({ records, requireUser, path }) => {
      const user = requireUser();
      removeDesignExports(records, path.id);
      storeTombstone(records, user, path.id);
    },
  },
};
