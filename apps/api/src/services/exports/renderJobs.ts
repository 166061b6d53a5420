import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { migrateDocument } from '@toran/design';
import type { Dependencies } from '../../dependencies';
import { isConnectionError } from '../../persistence/connectionErrors';
import type { Database } from '../../persistence/database';
import { findExport, type ExportRow } from '../../persistence/exports';
import { insertMedia } from '../../persistence/media';
import type { ReadFirstFrame } from '../../providers/firstFrame';
import type { VideoJob, VideoRenderer } from '../../rendering/video/videoJob';
import { createThumbnail } from '../imageProcessing';
import { storeThumbnail } from '../media';
import { changeExport, failRender, isInProgress } from './exportChanges';
import { getTrack } from './renderChecks';
import { startRenderMonitor } from './renderMonitor';
import { runIfUnchanged } from './runIfUnchanged';

export type RenderDependencies = Pick<
  Dependencies,
  'database' | 'logger' | 'mediaStorage' | 'musicLibrary'
> & { videoRenderer: VideoRenderer; readFirstFrame: ReadFirstFrame };

/**
 * Returns undefined when the export has ended. The queue hands a job to one worker at a time, so an
 * export that is already `rendering` belongs to an attempt that could not store its outcome.
 */
async function startRender(database: Database, exportId: string): Promise<ExportRow | undefined> {
  const row = await findExport(database, exportId);
  if (!row || !isInProgress(row)) {
    return undefined;
  }
  return runIfUnchanged(database, row, (transaction) =>
    changeExport(transaction, row, { status: 'rendering', startedAt: new Date().toISOString() }),
  );
}

function buildVideoJob(
  { mediaStorage, musicLibrary }: RenderDependencies,
  { id, userId, width, renderInput }: ExportRow,
  outputPath: string,
): VideoJob {
  if (!renderInput) {
    throw new Error(`Export ${id} has no renderInput`);
  }
  const document = migrateDocument(renderInput.document);
  const music = document.video?.music;
  return {
    document,
    brand: renderInput.brand,
    outputWidth: width,
    mediaPaths: Object.fromEntries(
      renderInput.mediaIds.map((mediaId) => [mediaId, mediaStorage.getFilePath(userId, mediaId)]),
    ),
    musicPath: music ? getTrack(musicLibrary, music.trackId).path : null,
    outputPath,
  };
}

/** Stores nothing when the export was failed or deleted in the meantime. */
async function finishRender(
  { database, mediaStorage }: RenderDependencies,
  row: ExportRow,
  outputPath: string,
  firstFrame: Buffer,
): Promise<void> {
  const { userId, width, height } = row;
  const { size: byteLength } = await stat(outputPath);
  const thumbnail = await createThumbnail(firstFrame);

  await runIfUnchanged(database, row, async (transaction) => {
    const mediaId = randomUUID();
    const video = { id: mediaId, userId, contentType: 'video/mp4', width, height, byteLength };
    await insertMedia(transaction, { ...video, purpose: 'export' });
    await changeExport(transaction, row, {
      status: 'ready',
      progress: 1,
      mediaId,
      thumbnailMediaId: await storeThumbnail(transaction, mediaStorage, userId, thumbnail),
      byteLength,
      renderInput: null,
    });
    await mediaStorage.moveFile(userId, mediaId, outputPath);
  });
}

/**
 * Takes a queued export to `ready` or `failed`. When `shutdownSignal` or a lost database connection
 * interrupts the render, it returns the export to the queue and rejects, so that the job is retried.
 */
export async function runRender(
  dependencies: RenderDependencies,
  exportId: string,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { database, logger, mediaStorage, videoRenderer, readFirstFrame } = dependencies;
  const row = await startRender(database, exportId);
  if (!row) {
    return;
  }

  const { signal, reportProgress, hasTimedOut, stop } = startRenderMonitor(
    dependencies,
    exportId,
    shutdownSignal,
  );
  try {
    const outputPath = join(await mediaStorage.createRenderDirectory(exportId), 'video.mp4');
    const job = buildVideoJob(dependencies, row, outputPath);
    await videoRenderer.renderVideo(job, { signal, onProgress: reportProgress });
    await finishRender(dependencies, row, outputPath, await readFirstFrame(outputPath, signal));
  } catch (error) {
    if (shutdownSignal.aborted || isConnectionError(error)) {
      await runIfUnchanged(database, row, (transaction) =>
        changeExport(transaction, row, { status: 'queued', progress: 0 }),
      );
      throw error;
    }
    await runIfUnchanged(database, row, (transaction) => {
      logger.error({ error, exportId }, 'A render failed');
      return failRender(transaction, row, hasTimedOut() ? 'render_timeout' : 'render_failed');
    });
  } finally {
    stop();
    await mediaStorage.deleteRenderDirectory(exportId);
  }
}
