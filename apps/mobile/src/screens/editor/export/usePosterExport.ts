import { useMutation } from '@tanstack/react-query';
import { buildCaption } from '@toran/design';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrandKit } from '../../../api/types';
import type { ExportDetails } from '../../../components/export/describeExport';
import { useAccount } from '../../../hooks/useAppContext';
import { reportError } from '../../../services/crashReporting';
import type { DraftContent } from '../../../state/draftStore';
import { showToast } from '../../../state/toastStore';
import { usePosterCapture, type CaptureRequest } from './usePosterCapture';

export type ExportedPoster = ExportDetails & { uri: string; caption: string };

/** The export is kept under `design`, which becomes a draft if it is not one yet. */
export type PosterRequest = Omit<CaptureRequest, 'brand' | 'onProgress'> & {
  design: DraftContent;
  brand: BrandKit | null;
};

export type PosterExport = {
  /** Ignored while an export is running. */
  startExport: (request: PosterRequest) => void;
  /** From 0 to 1. Null unless an export is running. */
  progress: number | null;
  error: Error | null;
  clearError: () => void;
  /** The off-screen canvas, which the screen must render. */
  captureCanvas: ReactNode;
};

/** Makes a poster's file on the phone, and keeps it among the design's exports. */
export function usePosterExport(onExported: (poster: ExportedPoster) => void): PosterExport {
  const { t } = useTranslation();
  const { exports, queryClient } = useAccount();
  const { capturePoster, captureCanvas } = usePosterCapture();
  const [progress, setProgress] = useState(0);
  const mutationKey = ['posterExport', useId()];

  async function exportPoster(request: PosterRequest): Promise<ExportedPoster> {
    const { design, document, brand, quality } = request;
    const caption = buildCaption(document, brand);
    setProgress(0);
    const image = await capturePoster({ ...request, onProgress: setProgress });
    try {
      await exports
        .getState()
        .saveExport({ design, image, quality, brandKitId: brand?.id, caption });
    } catch (error) {
      reportError(error);
      showToast(t('export.poster.notKept'), 'error');
    }
    return { ...image, quality, caption, durationSec: null };
  }

  const { mutate, isPending, error, reset } = useMutation({
    mutationKey,
    mutationFn: exportPoster,
    onError: (failure) => reportError(failure),
  });

  function startExport(request: PosterRequest): void {
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutate(request, { onSuccess: onExported });
    }
  }

  function clearError(): void {
    // During an export, `reset` would also discard its result.
    if (error) {
      reset();
    }
  }

  return {
    startExport,
    progress: isPending ? progress : null,
    error,
    clearError,
    captureCanvas,
  };
}
