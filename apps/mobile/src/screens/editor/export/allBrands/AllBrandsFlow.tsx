import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrandKit, Export } from '../../../../api/types';
import { ExportSheet, type ExportSheetState } from '../../../../components/export/ExportSheet';
import { BottomSheet } from '../../../../components/structure/BottomSheet';
import { PhotoAccessSheet } from '../../../../components/structure/PhotoAccessSheet';
import { BatchStatus } from './BatchStatus';
import { KitChooser } from './KitChooser';
import { useBrandExports, type BatchRequest } from './useBrandExports';

/** `request` outlives `isOpen`, so that the sheet keeps its content as it closes. */
export type AllBrandsState = { request: BatchRequest; isOpen: boolean };

type AllBrandsFlowProps = {
  state: AllBrandsState;
  onChange: (state: AllBrandsState) => void;
  /** Must save the design as a draft. */
  onStart: () => void;
};

/** Asks for the kits, and then exports the poster for each. Closing the sheet cancels the rest. */
export function AllBrandsFlow({
  state: { request, isOpen },
  onChange,
  onStart,
}: AllBrandsFlowProps) {
  const { t } = useTranslation();
  const [startedRequest, setStartedRequest] = useState<BatchRequest | null>(null);
  const [exportSheet, setExportSheet] = useState<ExportSheetState | null>(null);
  const [isDenialShown, setIsDenialShown] = useState(false);
  const batch = useBrandExports(() => setIsDenialShown(true));
  const openExport = useCallback((item: Export) => setExportSheet({ item, isOpen: true }), []);
  // The last poster of a cancelled batch can still be in progress when the sheet opens again.
  const hasStarted = startedRequest === request || batch.progress !== null;

  function startBatch(brandKits: BrandKit[]): void {
    // A closing sheet still receives taps.
    if (isOpen) {
      onStart();
      setStartedRequest(request);
      batch.startBatch(request, brandKits);
    }
  }

  function closeSheet(): void {
    batch.cancelBatch();
    onChange({ request, isOpen: false });
  }

  return (
    <>
      {batch.captureCanvas}
      <BottomSheet
        isOpen={isOpen}
        title={t('export.allBrands.title')}
        subtitle={hasStarted ? undefined : t('export.allBrands.subtitle')}
        // The list of kits scrolls.
        isDraggable={false}
        onClose={closeSheet}
      >
        {hasStarted ? (
          <BatchStatus
            batch={batch}
            onOpen={openExport}
            onRetry={(brandExports) => isOpen && batch.retryExports(request, brandExports)}
            onDone={closeSheet}
          />
        ) : (
          <KitChooser
            isBrandHidden={!request.document.brandOverlay.isVisible}
            onConfirm={startBatch}
          />
        )}
      </BottomSheet>
      {exportSheet && <ExportSheet state={exportSheet} onChange={setExportSheet} />}
      <PhotoAccessSheet
        purpose="save"
        isOpen={isDenialShown}
        onClose={() => setIsDenialShown(false)}
      />
    </>
  );
}
