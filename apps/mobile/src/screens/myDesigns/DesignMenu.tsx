import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DesignInput, Export } from '../../api/types';
import {
  canComposeCopy,
  COPY_ICONS,
  COPY_KINDS,
  type CopyKind,
} from '../../components/designCopy/copyOptions';
import { DesignCopySheet } from '../../components/designCopy/DesignCopySheet';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { ConfirmSheet } from '../../components/structure/ConfirmSheet';
import { ListGroup, ListRow } from '../../components/structure/ListRow';
import { useAccount } from '../../hooks/useAppContext';
import type { ExportRecord } from '../../state/exportStore';
import { showToast } from '../../state/toastStore';
import { createCopyTitle } from './designTitle';
import { ExportRow } from './ExportRow';
import { RenameSheet } from './RenameSheet';
import { reportWriteFailure } from './reportWriteFailure';

export type DesignMenuState = {
  /** Outlives the draft and `openSheet`, so that a sheet keeps its text while it closes. */
  design: DesignInput;
  openSheet: 'actions' | 'exports' | 'rename' | 'delete' | CopyKind | null;
};

type DesignMenuProps = {
  state: DesignMenuState;
  /** The design's exports, newest first. */
  exportRecords: ExportRecord[];
  onChange: (state: DesignMenuState) => void;
  onOpenExport: (item: Export) => void;
  onDeleteExport: (item: Export) => void;
};

export function DesignMenu(props: DesignMenuProps) {
  const { state, exportRecords, onChange, onOpenExport, onDeleteExport } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useAccount();
  const { saveDraft, saveCopy, deleteDraft } = drafts.getState();
  // A sync can bring a newer version while the menu is open.
  const design = useStore(
    drafts,
    ({ records }) => records[state.design.id]?.design ?? state.design,
  );

  function showSheet(openSheet: DesignMenuState['openSheet']): void {
    onChange({ design, openSheet });
  }

  function closeSheet(): void {
    showSheet(null);
  }

  function applyChange(writeChange: () => Promise<void>): void {
    // A closing sheet still receives the second tap of a double tap.
    if (state.openSheet === null) {
      return;
    }
    closeSheet();
    writeChange().catch(reportWriteFailure);
  }

  async function duplicateDesign(): Promise<void> {
    await saveCopy({ ...design, title: createCopyTitle(design.title) });
    showToast(t('myDesigns.duplicated'), 'success');
  }

  function exportDesign(): void {
    closeSheet();
    navigation.navigate('Editor', { designId: design.id, opensExport: true });
  }

  function closeAndCall(action: (item: Export) => void, item: Export): void {
    closeSheet();
    action(item);
  }

  return (
    <>
      <BottomSheet
        isOpen={state.openSheet === 'actions'}
        title={t('myDesigns.menu.title')}
        subtitle={design.title}
        onClose={closeSheet}
      >
        <ListGroup>
          <ListRow
            icon="edit-pencil"
            label={t('myDesigns.menu.rename')}
            onPress={() => showSheet('rename')}
          />
          <ListRow
            icon="copy"
            label={t('myDesigns.menu.duplicate')}
            onPress={() => applyChange(duplicateDesign)}
          />
          {canComposeCopy(design) &&
            COPY_KINDS.map((kind) => (
              <ListRow
                key={kind}
                icon={COPY_ICONS[kind]}
                label={t(`designCopy.${kind}.menu`)}
                onPress={() => showSheet(kind)}
              />
            ))}
          <ListRow
            icon="share-ios"
            label={t(exportRecords.length > 0 ? 'myDesigns.menu.exportAgain' : 'editor.export')}
            onPress={exportDesign}
          />
          {exportRecords.length > 0 && (
            <ListRow
              icon="media-image"
              label={t('myDesigns.exports.title')}
              value={String(exportRecords.length)}
              hasChevron
              onPress={() => showSheet('exports')}
            />
          )}
          <ListRow
            icon="trash"
            label={t('common.delete')}
            isDestructive
            onPress={() => showSheet('delete')}
          />
        </ListGroup>
      </BottomSheet>
      <BottomSheet
        isOpen={state.openSheet === 'exports'}
        title={t('myDesigns.exports.title')}
        subtitle={design.title}
        onClose={closeSheet}
      >
        <ListGroup>
          {exportRecords.map((record) => (
            <ExportRow
              key={record.item.id}
              exportRecord={record}
              onOpen={() => closeAndCall(onOpenExport, record.item)}
              onDelete={() => closeAndCall(onDeleteExport, record.item)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
      {COPY_KINDS.map((kind) => (
        <DesignCopySheet
          key={kind}
          isOpen={state.openSheet === kind}
          kind={kind}
          design={design}
          onClose={closeSheet}
        />
      ))}
      <RenameSheet
        isOpen={state.openSheet === 'rename'}
        title={design.title}
        onRename={(title) => applyChange(() => saveDraft({ ...design, title }))}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={state.openSheet === 'delete'}
        title={t('myDesigns.delete.title')}
        body={t('myDesigns.delete.body', { title: design.title })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => applyChange(() => deleteDraft(design))}
        onClose={closeSheet}
      />
    </>
  );
}
