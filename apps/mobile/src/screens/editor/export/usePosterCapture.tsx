import {
  getCanvasSize,
  listImageSources,
  type BrandDetails,
  type DesignDocument,
  type Layer,
  type Size,
} from '@toran/design';
import { useRef, useState, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import type { Export } from '../../../api/types';
import type { ImageListener } from '../../../components/poster/ImageLayerView';
import { PosterCanvas } from '../../../components/poster/PosterCanvas';
import { prepareLayers } from '../../../components/poster/prepareLayers';
import { useAccount, useServices } from '../../../hooks/useAppContext';
import { getImageUriOptions } from '../../../hooks/useImageUri';
import type { ImageFile, ImageFormat } from '../../../services/types';

export type CaptureRequest = {
  document: DesignDocument;
  brand: BrandDetails | null;
  format: ImageFormat;
  quality: Export['quality'];
  /** From 0 to 1. */
  onProgress?: (progress: number) => void;
};

export type PosterCapture = {
  /** One call at a time. */
  capturePoster: (request: CaptureRequest) => Promise<ImageFile>;
  /** The off-screen canvas, which the screen must render. */
  captureCanvas: ReactNode;
};

type MountedPoster = CaptureRequest & {
  key: number;
  imageListener: ImageListener;
  onLayout: () => void;
};

const DISPLAY_TIMEOUT_MS = 30_000;
const OFF_SCREEN_LEFT = -10_000;
const PIXELS_PER_UNIT = { standard: 1, hd: 2 };

function getOutputSize({ document, quality }: CaptureRequest): Size {
  const { width, height } = getCanvasSize(document.aspect);
  return { width: width * PIXELS_PER_UNIT[quality], height: height * PIXELS_PER_UNIT[quality] };
}

function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

/** Draws a poster off screen at its output size, and captures it to a file. */
export function usePosterCapture(): PosterCapture {
  const { viewCapture } = useServices();
  const { imageFiles, queryClient } = useAccount();
  const canvasRef = useRef<View>(null);
  const captureCountRef = useRef(0);
  const [poster, setPoster] = useState<MountedPoster | null>(null);

  /** Resolves when the canvas has been laid out and each image of `layers` is on it. */
  function displayPoster(request: CaptureRequest, layers: Layer[]): Promise<void> {
    const pendingIds = new Set(layers.filter(({ kind }) => kind === 'image').map(({ id }) => id));
    let isLaidOut = false;
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<void>((resolve, reject) => {
      function resolveIfComplete(): void {
        if (isLaidOut && pendingIds.size === 0) {
          resolve();
        }
      }

      timer = setTimeout(
        () => reject(new Error(`${pendingIds.size} images were not displayed in time`)),
        DISPLAY_TIMEOUT_MS,
      );
      setPoster({
        ...request,
        key: ++captureCountRef.current,
        onLayout: () => {
          isLaidOut = true;
          resolveIfComplete();
        },
        imageListener: {
          onImageDisplay: (layerId) => {
            pendingIds.delete(layerId);
            resolveIfComplete();
          },
          onImageError: (layerId) => reject(new Error(`Cannot decode image layer ${layerId}`)),
        },
      });
    }).finally(() => clearTimeout(timer));
  }

  async function capturePoster(request: CaptureRequest): Promise<ImageFile> {
    const layers = await prepareLayers(request.document, request.brand);
    request.onProgress?.(0.2);
    await Promise.all(
      listImageSources(layers).map((source) =>
        queryClient.fetchQuery(getImageUriOptions(imageFiles, source)),
      ),
    );
    request.onProgress?.(0.4);
    try {
      await displayPoster(request, layers);
      request.onProgress?.(0.8);
      await waitForNextFrame();
      if (!canvasRef.current) {
        throw new Error('The export canvas was unmounted before its capture');
      }
      return await viewCapture.captureView(
        canvasRef.current,
        getOutputSize(request),
        request.format,
      );
    } finally {
      setPoster(null);
    }
  }

  const captureCanvas = poster && (
    <View
      // A reused canvas would report no layout or images, and could show the previous kit's logo.
      key={poster.key}
      testID="export-canvas"
      style={{ position: 'absolute', top: 0, left: OFF_SCREEN_LEFT }}
      onLayout={poster.onLayout}
    >
      <PosterCanvas
        ref={canvasRef}
        document={poster.document}
        brand={poster.brand}
        width={getOutputSize(poster).width / PixelRatio.get()}
        imageListener={poster.imageListener}
      />
    </View>
  );
  return { capturePoster, captureCanvas };
}
