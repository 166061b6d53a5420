import { createTimeline, FRAMES_PER_SECOND } from '@toran/design';

import { getFrameSize } from './frameDrawer';
import type { VideoJob } from './videoJob';

const SAMPLE_RATE = 44_100;
const FADE_OUT_SEC = 1;

// Some Android phones cannot play the High profile or B-frames in WhatsApp.
const VIDEO_CODEC = '-c:v libx264 -profile:v main -bf 0 -preset veryfast -crf 23 -g 150';
// At most (3700 + 128) kbit/s × 30 s + 4000 kbit = 14.9 MB, below WhatsApp's 16 MB.
const RATE_CAP = '-maxrate 3700k -bufsize 4000k';
const AUDIO_CODEC = `-c:a aac -b:a 128k -ac 2 -ar ${SAMPLE_RATE}`;
const COLOR_TAGS = '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv';
// Each encoder thread and queue holds frames, so fixed counts bound the memory on any machine.
const THREAD_LIMIT = '-threads 2 -x264-params sync-lookahead=0';
const VIDEO_INPUT = '-thread_queue_size 2 -f rawvideo -pixel_format yuv420p';

/** Returns the arguments that encode yuv420p frames from the standard input. */
export function buildFfmpegArguments(job: VideoJob): string[] {
  const { width, height } = getFrameSize(job);
  const durationSec = createTimeline(job.document).frameCount / FRAMES_PER_SECOND;
  const music = job.document.video?.music;
  const audioInput =
    music && job.musicPath
      ? ['-ss', music.startSec.toFixed(3), '-i', `file:${job.musicPath}`]
      : ['-f', 'lavfi', '-i', `anullsrc=sample_rate=${SAMPLE_RATE}`];
  // The short fade-in removes the click of a cut in the middle of a note.
  const audioFilters = `afade=in:d=0.02,apad,afade=out:st=${durationSec - FADE_OUT_SEC}:d=${FADE_OUT_SEC}`;
  return [
    ...`-hide_banner -loglevel error -y ${VIDEO_INPUT}`.split(' '),
    ...['-video_size', `${width}x${height}`, '-framerate', `${FRAMES_PER_SECOND}`, '-i', 'pipe:0'],
    ...audioInput,
    ...['-map', '0:v', '-map', '1:a', '-map_metadata', '-1', '-af', audioFilters],
    ...[VIDEO_CODEC, RATE_CAP, COLOR_TAGS, THREAD_LIMIT, AUDIO_CODEC].join(' ').split(' '),
    ...['-t', `${durationSec}`, '-movflags', '+faststart', '-f', 'mp4', `file:${job.outputPath}`],
  ];
}
