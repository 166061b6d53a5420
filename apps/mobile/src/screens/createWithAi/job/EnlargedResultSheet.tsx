import type { DesignDocument } from '@toran/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AiJobSummary } from '../../../api/types';
import { AnnouncedText } from '../../../components/controls/AnnouncedText';
import { IconButton } from '../../../components/controls/IconButton';
import { getWidthForHeight } from '../../../components/poster/canvasSize';
import { PosterCanvas } from '../../../components/poster/PosterCanvas';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import { useActiveBrandKit } from '../../../hooks/useBrandKits';
import { spacing } from '../../../theme/tokens';
import { ResultPreview } from '../ResultPreview';

/** The sheet's height without the poster, plus a margin above the sheet. */
const CONTROLS_HEIGHT = 200;

type EnlargedResultSheetProps = {
  isOpen: boolean;
  job: AiJobSummary;
  resultIndex: number;
  /** Drawn instead of the preview, because its text is sharp at any size. */
  document: DesignDocument | undefined;
  editorButton: ReactNode;
  onSelect: (resultIndex: number) => void;
  onReport: () => void;
  onClose: () => void;
};

export function EnlargedResultSheet(props: EnlargedResultSheetProps) {
  const { isOpen, job, resultIndex, document, editorButton, onSelect, onReport, onClose } = props;
  const { t } = useTranslation();
  const brand = useActiveBrandKit();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = windowSize.height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const maxWidth = windowSize.width - 2 * spacing.screenInset;
  const width = Math.min(maxWidth, getWidthForHeight(job.params.aspect, maxHeight));
  const resultCount = job.resultUrls.length;
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <View className="-mt-1 flex-row items-center">
        <IconButton
          icon="white-flag"
          label={t('ai.results.report')}
          variant="inset"
          onPress={onReport}
        />
        <View className="flex-1 flex-row items-center justify-center">
          <IconButton
            icon="nav-arrow-left"
            label={t('ai.results.previous')}
            isDisabled={resultIndex === 0}
            onPress={() => onSelect(resultIndex - 1)}
          />
          <AnnouncedText role="heading" variant="action" className="shrink text-center">
            {t('ai.results.position', { position: resultIndex + 1, total: resultCount })}
          </AnnouncedText>
          <IconButton
            icon="nav-arrow-right"
            label={t('ai.results.next')}
            isDisabled={resultIndex === resultCount - 1}
            onPress={() => onSelect(resultIndex + 1)}
          />
        </View>
        <IconButton icon="xmark" label={t('common.close')} variant="inset" onPress={onClose} />
      </View>
      <View key={resultIndex} className="my-3.5 self-center overflow-hidden rounded-thumbnail">
        {document ? (
          <PosterCanvas document={document} brand={brand} width={width} />
        ) : (
          <ResultPreview job={job} resultIndex={resultIndex} width={width} />
        )}
      </View>
      {editorButton}
    </BottomSheet>
  );
}
