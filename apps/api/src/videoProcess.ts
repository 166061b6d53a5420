// The process that renders one video. `createVideoRenderer` starts it.
import { rm } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import sharp from 'sharp';
import { getImagePath } from './catalog/imagePaths';
import type { VideoRequest } from './rendering/video';
import { encodeVideo } from './rendering/video/encodeVideo';

async function handleRequest({ job, ffmpegPath }: VideoRequest): Promise<void> {
  const controller = new AbortController();
  // The channel disconnects when the parent process dies.
  for (const event of ['disconnect', 'SIGTERM', 'SIGINT']) {
    process.on(event, () => controller.abort());
  }
  try {
    await encodeVideo(job, {
      ffmpegPath,
      signal: controller.signal,
      getImagePath: (source) => getImagePath(source, job.mediaPaths),
      onProgress: (progress) => process.send?.(progress, (error) => error && controller.abort()),
    });
    process.exit(0);
  } catch (error) {
    await rm(job.outputPath, { force: true });
    console.error(String(error));
    process.exit(1);
  }
}

// ffmpeg inherits the priority. Raising a lower one would need privileges.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
// No image is decoded twice at the same size.
sharp.cache(false);
sharp.concurrency(1);

process.once('message', (request) => void handleRequest(request as VideoRequest));
