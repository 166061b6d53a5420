import { buildCaption, getCanvasSize, getMediaPath } from '@toran/design';
import { randomUUID } from 'expo-crypto';

import type { Export, User, VideoExportInput } from '../../src/api/types';
import { getBalance } from './creditHandlers';
import { insertExport, removeExport, toExport } from './exportRecords';
import { HttpError, listChanges, listOwned, requireRecord, type Handlers } from './handler';
import { insertLedgerEntry, type Records } from './records';

const EXPORT_PAGE_SIZE = 100;
const HD_VIDEO_COST = 2;
const VIDEO_WIDTHS = { standard: 720, hd: 1080 };

function requireDesign(records: Records, user: User, designId: string): Records['designs'][number] {
  const design = listOwned(records.designs, user).find(({ id }) => id === designId);
  if (!design) {
    throw new HttpError(422, 'design_not_found');
  }
  if (design.deletedAt) {
    throw new HttpError(409, 'design_deleted');
  }
  return design;
}

function queueRender(
  records: Records,
  user: User,
  { designId, quality, expectedUpdatedAt }: VideoExportInput,
  idempotencyKey: string | null,
): Export {
  const { updatedAt, title, layersJson, brandKitId } = requireDesign(records, user, designId);
  if (updatedAt !== expectedUpdatedAt) {
    throw new HttpError(409, 'design_stale');
  }
  if (!layersJson?.video) {
    throw new HttpError(422, 'video_invalid');
  }
  const id = randomUUID();
  const creditsCharged = quality === 'hd' && !user.isPremium ? HD_VIDEO_COST : 0;
  if (creditsCharged > 0) {
    const charge = { delta: -creditsCharged, refId: id, description: title };
    insertLedgerEntry(records, user, { ...charge, reason: 'hd_export' });
  }
  const canvasSize = getCanvasSize(layersJson.aspect);
  const width = VIDEO_WIDTHS[quality];
  return insertExport(records, user, {
    id,
    designId,
    format: 'mp4',
    quality,
    status: 'queued',
    width,
    height: (width * canvasSize.height) / canvasSize.width,
    durationSec: layersJson.scenes.reduce((sum, scene) => sum + (scene.durationSec ?? 0), 0),
    brandKitId,
    caption: buildCaption(
      layersJson,
      records.brandKits.find((kit) => kit.id === brandKitId) ?? null,
    ),
    creditsCharged,
    idempotencyKey,
  });
}

/**
 * A render stays queued until a test calls `advanceRender`. These handlers check no balance, tier
 * or limit: a test refuses with `failNextCall`.
 */
export const exportHandlers: Handlers = {
  createExport: {
    route: 'post /exports',
    handleRequest: ({ records, requireUser, body, idempotencyKey }) => {
      const user = requireUser();
      const firstExport = listOwned(records.exports, user).find((stored) =>
        body.format === 'mp4'
          ? idempotencyKey !== null && stored.idempotencyKey === idempotencyKey
          : stored.id === body.id,
      );
      if (firstExport) {
        return { ...toExport(firstExport), balance: getBalance(records, user) };
      }
      if (body.format === 'mp4') {
        const render = queueRender(records, user, body, idempotencyKey);
        return { ...render, balance: getBalance(records, user) };
      }
      const { mediaId, ...fields } = body;
      requireDesign(records, user, body.designId);
      if (!listOwned(records.media, user).some(({ id }) => id === mediaId)) {
        throw new HttpError(422, 'media_not_found');
      }
      const poster = insertExport(records, user, { ...fields, fileUrl: getMediaPath(mediaId) });
      return { ...poster, balance: getBalance(records, user) };
    },
  },
  listExports: {
    route: 'get /exports',
    handleRequest: ({ records, requireUser, query: { cursor, designId } }) => {
      const matches = listOwned(records.exports, requireUser()).filter(
        (stored) => !designId || stored.designId === designId,
      );
      const page = listChanges(matches, cursor, EXPORT_PAGE_SIZE);
      return { ...page, items: page.items.map(toExport) };
    },
  },
  getExport: {
    route: 'get /exports/{id}',
    handleRequest: ({ records, requireUser, path }) => {
      const ownExports = listOwned(records.exports, requireUser());
      return toExport(
        requireRecord(ownExports.find(({ id, deletedAt }) => id === path.id && !deletedAt)),
      );
    },
  },
  deleteExport: {
    route: 'delete /exports/{id}',
    handleRequest: ({ records, requireUser, path }) => {
      if (listOwned(records.exports, requireUser()).some(({ id }) => id === path.id)) {
        removeExport(records, path.id);
      }
    },
  },
};
