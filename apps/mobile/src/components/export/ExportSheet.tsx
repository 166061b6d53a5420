import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { hasErrorCode } from '../../api/apiError';
import type { Export } from '../../api/types';
import { useAccount } from '../../hooks/useAppContext';
import { useExportFile } from '../../hooks/useExportFile';
import { useRenderRequest } from '../../hooks/useRenderRequest';
import { Button } from '../controls/Button';
import { BottomSheet } from '../structure/BottomSheet';
import { ExportResult } from './ExportResult';
import { ExportThumbnail } from './ExportThumbnail';
import { RenderButton } from './RenderButton';
import { RenderCreditsSheet } from './RenderCreditsSheet';
import { RenderStatus } from './RenderStatus';
import { ResultDecoration } from './ResultPreview';

type StoredResultProps = { item: Export; onDone: () => void };

function StoredResult({ item, onDone }: StoredResultProps) {
  return (
    <ExportResult
      details={item}
      file={useExportFile(item)}
      renderThumbnail={(size) => <ExportThumbnail item={item} bounds={size} />}
      onDone={onDone}
    />
  );
}

/** `item` outlives `isOpen` and the stored export, so that a sheet keeps its content as it closes. */
export type ExportSheetState = { item: Export; isOpen: boolean };

type ExportSheetProps = {
  state: ExportSheetState;
  onChange: (state: ExportSheetState) => void;
  /** When given, a render in progress offers "Go to My Designs". */
  onOpenMyDesigns?: () => void;
};

/** Follows a stored export: its render's progress or failure, and then the finished file. */
export function ExportSheet({ state, onChange, onOpenMyDesigns }: ExportSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const record = useStore(useAccount().exports, ({ records }) => records[state.item.id]);
  const isDeleted = !record || record.pendingChange === 'delete';
  const item = record?.item ?? state.item;
  const retry = useRenderRequest(item.designId, (next) => onChange({ item: next, isOpen: true }));
  const lacksCredits = hasErrorCode(retry.error, 'insufficient_credits');
  // A sheet would cover the Store, so it closes while the Store is open and returns afterwards.
  const isVisible = useIsFocused() && state.isOpen && !isDeleted;

  function closeSheet(): void {
    retry.reset();
    onChange({ item, isOpen: false });
  }

  function openStore(): void {
    retry.reset();
    navigation.navigate('Store');
  }

  function leaveRender(): void {
    closeSheet();
    onOpenMyDesigns?.();
  }

  const isReady = item.status === 'ready';
  return (
    <>
      <BottomSheet
        isOpen={isVisible && !lacksCredits}
        decoration={isReady && <ResultDecoration />}
        // The player's seek bar has its own drag gesture.
        isDraggable={!isReady || item.format !== 'mp4'}
        onClose={closeSheet}
      >
        {isReady && <StoredResult key={item.id} item={item} onDone={closeSheet} />}
        {item.status === 'failed' && (
          <RenderStatus item={item}>
            <RenderButton
              label={t('export.retry')}
              quality={item.quality}
              request={retry}
              onPress={() => isVisible && retry.sendRequest(item.quality)}
              onOpenStore={openStore}
            />
            <Button label={t('common.notNow')} variant="plain" isCompact onPress={closeSheet} />
          </RenderStatus>
        )}
        {(item.status === 'queued' || item.status === 'rendering') && (
          <RenderStatus item={item}>
            <Button
              label={t(onOpenMyDesigns ? 'export.render.openMyDesigns' : 'common.close')}
              variant="secondary"
              onPress={leaveRender}
            />
          </RenderStatus>
        )}
      </BottomSheet>
      <RenderCreditsSheet
        isOpen={isVisible && lacksCredits}
        onOpenStore={openStore}
        onClose={retry.reset}
      />
    </>
  );
}
