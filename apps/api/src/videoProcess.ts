// The process that renders videos, one at a time. `createVideoRenderer` starts it.
import { rm } from 'node:fs/promises';
import sharp from 'sharp';
import { lowerPriority } from './processPriority';
import { getImagePath } from './catalog/imagePaths';
import type { VideoReply, VideoRequest } from './rendering/video/drawingProcess';
import { encodeVideo } from './rendering/video/encodeVideo';

/** The channel disconnects when the parent process dies. Between jobs, each ends this process. */
const STOP_EVENTS = ['disconnect', 'SIGTERM', 'SIGINT'];

async function handleRequest({ job, ffmpegPath }: VideoRequest): Promise<void> {
  const controller = new AbortController();
  const abortJob = (): void => controller.abort();
  function sendReply(reply: VideoReply): void {
    process.send?.(reply, (error) => error && abortJob());
  }
  STOP_EVENTS.forEach((event) => process.on(event, abortJob));
  try {
    await encodeVideo(job, {
      ffmpegPath,
      signal: controller.signal,
      getImagePath: (source) => getImagePath(source, job.mediaPaths),
      onProgress: sendReply,
    });
    controller.signal.throwIfAborted();
  } catch (error) {
    await rm(job.outputPath, { force: true });
    console.error(String(error));
    process.exit(1);
  }
  STOP_EVENTS.forEach((event) => process.off(event, abortJob));
  sendReply('done');
}

lowerPriority();
// A job decodes no image twice at the same size.
sharp.cache(false);
sharp.concurrency(1);

process.on('message', (request) => void handleRequest(request as VideoRequest));
