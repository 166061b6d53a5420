import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '../controls/Button';
import { BottomSheet } from './BottomSheet';
import { EmptyState } from './EmptyState';

type PhotoAccessSheetProps = { purpose: 'pick' | 'save'; isOpen: boolean; onClose: () => void };

/** Shown after the user has denied access to the photo library. */
export function PhotoAccessSheet({ purpose, isOpen, onClose }: PhotoAccessSheetProps) {
  const { t } = useTranslation();

  function openSettings(): void {
    onClose();
    void Linking.openSettings();
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <EmptyState
        illustration="photoAccess"
        title={t('common.photoAccess.title')}
        body={t(`common.photoAccess.${purpose}`)}
      >
        <Button label={t('common.photoAccess.openSettings')} onPress={openSettings} />
        <Button label={t('common.notNow')} variant="plain" onPress={onClose} />
      </EmptyState>
    </BottomSheet>
  );
}
