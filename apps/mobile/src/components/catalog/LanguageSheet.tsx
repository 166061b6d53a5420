import type { LanguageCode } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { useSavePreferences } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';
import { BottomSheet } from '../structure/BottomSheet';
import { LanguageGrid } from './LanguageGrid';

type LanguageSheetProps = { isOpen: boolean; onClose: () => void };

/** Changes the poster language of the profile. */
export function LanguageSheet({ isOpen, onClose }: LanguageSheetProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const savePreferences = useSavePreferences();

  function selectLanguage(language: LanguageCode): void {
    onClose();
    savePreferences({ language });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('templates.languageSheet.title')}
      subtitle={t('templates.languageSheet.subtitle')}
      onClose={onClose}
    >
      <LanguageGrid selectedLanguage={profile.language} onSelect={selectLanguage} />
    </BottomSheet>
  );
}
