import { writeFile } from 'node:fs/promises';
import { createImage } from './fixtures';

export const FAKE_VIDEO = Buffer.from('the bytes of an MP4 file');

/**
 * A renderer whose calls last until the test settles them or their signal aborts. Spread the
 * result into the render dependencies.
 */
export function createFakeRendering() {
  const calls = [];

  async function renderVideo(job, { signal, onProgress }) {
    await writeFile(job.outputPath, FAKE_VIDEO);
    await new Promise((finish, fail) => {
      signal.addEventListener('abort', () => fail(signal.reason));
      calls.push({ job, signal, onProgress, finish, fail });
    });
  }

  return {
    calls,
    videoRenderer: { isAvailable: true, renderVideo },
    readFirstFrame: () => createImage(8, 10).png().toBuffer(),
  };
}
