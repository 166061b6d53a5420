import { buildCaption } from '@toran/design';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { hasErrorCode } from '../../../../api/apiError';
import type { BrandKit, Export } from '../../../../api/types';
import { useAccount, useServices } from '../../../../hooks/useAppContext';
import { reportError } from '../../../../services/crashReporting';
import { StorageError } from '../../../../state/storageError';
import { usePosterCapture } from '../usePosterCapture';
import type { PosterRequest } from '../usePosterExport';

export type BatchRequest = Omit<PosterRequest, 'brand'>;

type FailureStatus = 'offline' | 'storageFull' | 'failed';

export type BrandExport = {
  brandKit: BrandKit;
  /** `saved` and `denied` refer to the photo library. */
  status: 'waiting' | 'running' | 'saved' | 'denied' | FailureStatus;
  /** Null until the poster is among the design's exports. */
  item: Export | null;
};

export type BatchProgress = { finishedCount: number; totalCount: number; isCancelled: boolean };

export type BrandExports = {
  brandExports: BrandExport[];
  /** Null unless a batch is running. */
  progress: BatchProgress | null;
  /** Replaces `brandExports`. */
  startBatch: (request: BatchRequest, brandKits: BrandKit[]) => void;
  /** Captures only the posters that were not made yet. */
  retryExports: (request: BatchRequest, brandExports: BrandExport[]) => void;
  /** Takes effect after the poster in progress. */
  cancelBatch: () => void;
  /** The off-screen canvas, which the screen must render. */
  captureCanvas: ReactNode;
};

function getFailureStatus(error: unknown): FailureStatus {
  if (error instanceof StorageError) {
    return 'storageFull';
  }
  return hasErrorCode(error, 'unreachable') ? 'offline' : 'failed';
}

/** Exports one poster for several kits, one at a time, to My Designs and the photo library. */
export function useBrandExports(onDenied: () => void): BrandExports {
  const { photoLibrary, viewCapture } = useServices();
  const { exports } = useAccount();
  const { capturePoster, captureCanvas } = usePosterCapture();
  const [brandExports, setBrandExports] = useState<BrandExport[]>([]);
  const [progress, setProgress] = useState<BatchProgress | null>(null);
  const batchRef = useRef<AbortController | null>(null);

  useEffect(() => () => batchRef.current?.abort(), []);

  function updateExport(updated: BrandExport): void {
    setBrandExports((list) =>
      list.map((entry) => (entry.brandKit.id === updated.brandKit.id ? updated : entry)),
    );
  }

  async function createExport(request: BatchRequest, brand: BrandKit): Promise<Export> {
    const { design, quality } = request;
    // With the overlay hidden, every kit would get the same poster.
    const brandOverlay = { ...request.document.brandOverlay, isVisible: true };
    const document = { ...request.document, brandOverlay };
    const image = await capturePoster({ ...request, document, brand });
    try {
      const caption = buildCaption(document, brand);
      return await exports
        .getState()
        .saveExport({ design, image, quality, brandKitId: brand.id, caption });
    } finally {
      viewCapture.releaseImage(image);
    }
  }

  async function saveToLibrary(item: Export): Promise<'saved' | 'denied'> {
    const uri = await exports.getState().loadFileUri(item);
    return photoLibrary.saveFile({ uri, format: item.format });
  }

  async function completeExport(
    request: BatchRequest,
    { brandKit, item }: BrandExport,
    isDenied: boolean,
  ): Promise<BrandExport> {
    let storedItem = item;
    try {
      storedItem ??= await createExport(request, brandKit);
      const status = isDenied ? 'denied' : await saveToLibrary(storedItem);
      return { brandKit, status, item: storedItem };
    } catch (error) {
      reportError(error);
      return { brandKit, status: getFailureStatus(error), item: storedItem };
    }
  }

  async function runBatch(request: BatchRequest, queue: BrandExport[]): Promise<void> {
    const batch = new AbortController();
    batchRef.current = batch;
    // After one denial the permission is not requested again, and the posters are still made.
    let isDenied = false;
    for (const [index, entry] of queue.entries()) {
      setProgress({ finishedCount: index, totalCount: queue.length, isCancelled: false });
      updateExport({ ...entry, status: 'running' });
      const result = await completeExport(request, entry, isDenied);
      updateExport(result);
      isDenied ||= result.status === 'denied';
      if (batch.signal.aborted) {
        break;
      }
    }
    batchRef.current = null;
    setProgress(null);
    if (isDenied && !batch.signal.aborted) {
      onDenied();
    }
  }

  function startBatch(request: BatchRequest, brandKits: BrandKit[]): void {
    if (!batchRef.current) {
      const queue = brandKits.map((brandKit): BrandExport => ({
        brandKit,
        status: 'waiting',
        item: null,
      }));
      setBrandExports(queue);
      void runBatch(request, queue);
    }
  }

  function retryExports(request: BatchRequest, queue: BrandExport[]): void {
    if (!batchRef.current) {
      void runBatch(request, queue);
    }
  }

  function cancelBatch(): void {
    batchRef.current?.abort();
    setProgress((current) => current && { ...current, isCancelled: true });
  }

  return {
    brandExports,
    progress,
    startBatch,
    retryExports,
    cancelBatch,
    captureCanvas,
  };
}
