import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_FRAME_BYTE_LENGTH = 16 * 1024 * 1024;

/** Returns the first frame of a video as a PNG file. */
export type ReadFirstFrame = (videoPath: string, signal: AbortSignal) => Promise<Buffer>;

export async function readFirstFrameWithFfmpeg(
  videoPath: string,
  signal: AbortSignal,
): Promise<Buffer> {
  const inputOptions = ['-v', 'error', '-threads', '1', '-i', videoPath];
  const outputOptions = ['-frames:v', '1', '-c:v', 'png', '-compression_level', '0'];
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    [...inputOptions, ...outputOptions, '-f', 'image2pipe', 'pipe:1'],
    { encoding: 'buffer', maxBuffer: MAX_FRAME_BYTE_LENGTH, signal, killSignal: 'SIGKILL' },
  );
  return stdout;
}
