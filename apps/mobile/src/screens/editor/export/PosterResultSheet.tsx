import { ExportResult } from '../../../components/export/ExportResult';
import { ResultDecoration } from '../../../components/export/ResultPreview';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import type { ExportedPoster } from './usePosterExport';

export type PosterResultState = { poster: ExportedPoster; isOpen: boolean };

type PosterResultSheetProps = {
  state: PosterResultState;
  onChange: (state: PosterResultState) => void;
};

/** Shows the captured file itself, which exists also when the phone had no room to keep a copy. */
export function PosterResultSheet({ state: { poster, isOpen }, onChange }: PosterResultSheetProps) {
  const closeSheet = (): void => onChange({ poster, isOpen: false });
  return (
    <BottomSheet isOpen={isOpen} decoration={<ResultDecoration />} onClose={closeSheet}>
      <ExportResult
        key={poster.uri}
        details={poster}
        file={{ status: 'loaded', uri: poster.uri }}
        onDone={closeSheet}
      />
    </BottomSheet>
  );
}
