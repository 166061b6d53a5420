import type { Export } from '../../api/types';
import { i18n } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { en } from '../../i18n/en';

export type ExportDetails = Pick<Export, 'format' | 'quality' | 'width' | 'height' | 'durationSec'>;

type RenderErrorCode = keyof typeof en.export.errors;

/** Returns, for example, "MP4 · Standard · 15 seconds". */
export function describeExport({ format, quality, durationSec }: ExportDetails): string {
  const names = {
    format: i18n.t(`export.formats.${format}.name`),
    quality: i18n.t(`export.qualities.${quality}`),
  };
  return durationSec === null
    ? i18n.t('export.poster.summary', names)
    : i18n.t('export.video.summary', { ...names, count: Math.round(durationSec) });
}

/** Rounds down, so that a render shows 100% only when it has ended. */
export function getPercentage(progress: number): number {
  return Math.floor(Math.round(progress * 1000) / 10);
}

function isRenderErrorCode(code: unknown): code is RenderErrorCode {
  return typeof code === 'string' && code in en.export.errors;
}

/** Returns the message for a render request that failed. */
export function describeRenderError(error: Error): string {
  const code = 'code' in error ? error.code : null;
  return isRenderErrorCode(code) ? i18n.t(`export.errors.${code}`) : describeError(error);
}
