import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { DesignInput } from '../../api/types';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { ConfirmSheet } from '../../components/structure/ConfirmSheet';
import { ListGroup, ListRow } from '../../components/structure/ListRow';
import { useAccount } from '../../hooks/useAppContext';
import { reportError } from '../../services/crashReporting';
import { showToast } from '../../state/toastStore';
import { createCopyTitle } from './designTitle';
import { RenameSheet } from './RenameSheet';

export type DesignMenuState = {
  /** Outlives the draft and `openSheet`, so that a sheet keeps its text while it closes. */
  design: DesignInput;
  openSheet: 'actions' | 'rename' | 'delete' | null;
};

type DesignMenuProps = { state: DesignMenuState; onChange: (state: DesignMenuState) => void };

export function DesignMenu({ state, onChange }: DesignMenuProps) {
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
    writeChange().catch((error: unknown) => {
      reportError(error);
      showToast(t('myDesigns.writeFailed'), 'error');
    });
  }

  async function duplicateDesign(): Promise<void> {
    await saveCopy({ ...design, title: createCopyTitle(design.title) });
    showToast(t('myDesigns.duplicated'), 'success');
  }

  function exportDesign(): void {
    closeSheet();
    navigation.navigate('Editor', { designId: design.id, opensExport: true });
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
          <ListRow
            icon="share-ios"
            label={t('myDesigns.menu.exportAgain')}
            onPress={exportDesign}
          />
          <ListRow
            icon="trash"
            label={t('common.delete')}
            isDestructive
            onPress={() => showSheet('delete')}
          />
        </ListGroup>
      </BottomSheet>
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
