import { useTranslation } from 'react-i18next';

import type { Export } from '../../api/types';
import { describeExport } from '../../components/export/describeExport';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { ConfirmSheet } from '../../components/structure/ConfirmSheet';
import { ListGroup, ListRow } from '../../components/structure/ListRow';
import { useAccount } from '../../hooks/useAppContext';
import { isExportFinished } from '../../state/exportStore';
import type { CardActions } from './DesignGrid';
import { reportWriteFailure } from './reportWriteFailure';

export type ExportMenuState = { item: Export; openSheet: 'actions' | 'delete' | null };

type ExportMenuProps = {
  state: ExportMenuState;
  actions: CardActions;
  onChange: (state: ExportMenuState) => void;
};

export function ExportMenu({ state: { item, openSheet }, actions, onChange }: ExportMenuProps) {
  const { t } = useTranslation();
  const { exports } = useAccount();

  function closeSheet(): void {
    onChange({ item, openSheet: null });
  }

  function openExport(): void {
    closeSheet();
    actions.openExport(item);
  }

  function openDesign(): void {
    closeSheet();
    actions.openDesign(item.designId);
  }

  function deleteExport(): void {
    closeSheet();
    exports.getState().deleteExport(item.id).catch(reportWriteFailure);
  }

  return (
    <>
      <BottomSheet
        isOpen={openSheet === 'actions'}
        title={t('myDesigns.exportMenu.title')}
        subtitle={describeExport(item)}
        onClose={closeSheet}
      >
        <ListGroup>
          <ListRow icon="eye" label={t('myDesigns.exportMenu.open')} onPress={openExport} />
          <ListRow icon="edit-pencil" label={t('myDesigns.exportMenu.edit')} onPress={openDesign} />
          <ListRow
            icon="trash"
            label={t('myDesigns.exportMenu.delete')}
            isDestructive
            onPress={() => onChange({ item, openSheet: 'delete' })}
          />
        </ListGroup>
      </BottomSheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title={t('myDesigns.deleteExport.title')}
        body={t(`myDesigns.deleteExport.${isExportFinished(item) ? 'body' : 'renderBody'}`)}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteExport}
        onClose={closeSheet}
      />
    </>
  );
}
