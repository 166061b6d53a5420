import { useMutation } from '@tanstack/react-query';
import type { BrandDetails, DesignDocument } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api/apiError';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import { reportError } from '../../../services/crashReporting';
import type { ImageFile, ImageFormat } from '../../../services/types';
import { ExportDoneSheet } from './ExportDoneSheet';
import { ExportOptions } from './ExportOptions';
import { usePosterCapture } from './usePosterCapture';

type ExportFlowProps = {
  /** The document to export; null closes the sheets. */
  document: DesignDocument | null;
  brand: BrandDetails | null;
  onStart: () => void;
  onClose: () => void;
};

/** Asks for the format, makes the file on the phone, and then offers to share, save or print it. */
export function ExportFlow({ document, brand, onStart, onClose }: ExportFlowProps) {
  const { t } = useTranslation();
  const { capturePoster, captureCanvas } = usePosterCapture();
  const [progress, setProgress] = useState(0);
  const [exportedImage, setExportedImage] = useState<ImageFile | null>(null);
  const [isResultOpen, setIsResultOpen] = useState(false);
  const capture = useMutation({
    mutationFn: capturePoster,
    onError: (error) => reportError(error),
  });

  function startExport(format: ImageFormat): void {
    if (!document) {
      return;
    }
    onStart();
    setProgress(0);
    capture.mutate(
      { document, brand, format, onProgress: setProgress },
      {
        onSuccess: (image) => {
          onClose();
          setExportedImage(image);
          setIsResultOpen(true);
        },
      },
    );
  }

  function closeOptions(): void {
    if (capture.isError) {
      capture.reset();
    }
    onClose();
  }

  const errorKey = hasErrorCode(capture.error, 'unreachable') ? 'imagesUnavailable' : 'failed';
  return (
    <>
      {captureCanvas}
      <BottomSheet isOpen={document !== null} title={t('export.title')} onClose={closeOptions}>
        <ExportOptions
          progress={capture.isPending ? progress : null}
          errorMessage={capture.isError ? t(`export.${errorKey}`) : null}
          onExport={startExport}
        />
      </BottomSheet>
      {exportedImage && (
        <ExportDoneSheet
          key={exportedImage.uri}
          image={exportedImage}
          isOpen={isResultOpen}
          onClose={() => setIsResultOpen(false)}
        />
      )}
    </>
  );
}
