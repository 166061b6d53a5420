import type { BrandDetails, DesignDocument } from '@toran/design';

/** Plain data, so that it can be sent to a thread or a process. */
export type VideoJob = {
  /** Has `video` settings, and a duration in each scene. */
  document: DesignDocument;
  brand: BrandDetails | null;
  /** In pixels: 720 or 1080. */
  outputWidth: number;
  /** The absolute path of each uploaded image that `document` or `brand` names, by media id. */
  mediaPaths: Record<string, string>;
  /** The absolute path of the track that `document.video.music` names. */
  musicPath: string | null;
  /** Where the MP4 is written. After a failure or an abort, no file remains there. */
  outputPath: string;
};

export type VideoRenderOptions = {
  /** Aborting ends ffmpeg and rejects. */
  signal: AbortSignal;
  /** Receives the fraction of the frames that has been encoded, 0 to 1. */
  onProgress: (progress: number) => void;
};

export type VideoRenderer = {
  /** False when ffmpeg is not installed. */
  isAvailable: boolean;
  /** Never blocks the caller's event loop. Settles only after ffmpeg has ended. */
  renderVideo: (job: VideoJob, options: VideoRenderOptions) => Promise<void>;
};
