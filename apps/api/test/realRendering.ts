import { resolvePackagePath } from '../src/packagePaths';
import { readFirstFrameWithFfmpeg } from '../src/providers/firstFrame';
import { createVideoRenderer } from '../src/rendering/video';

/** Renders with ffmpeg, from the TypeScript sources. Spread the result into the render dependencies. */
export function createRealRendering() {
  const processModulePath = resolvePackagePath('dev/videoProcess.mjs');
  return {
    videoRenderer: createVideoRenderer({ processModulePath }),
    readFirstFrame: readFirstFrameWithFfmpeg,
  };
}
