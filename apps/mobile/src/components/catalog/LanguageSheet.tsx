import type { LanguageCode } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { describeError } from '../../i18n/describeError';
import { showToast } from '../../state/toastStore';
import { BottomSheet } from '../structure/BottomSheet';
import { LanguageGrid } from './LanguageGrid';

type LanguageSheetProps = { isOpen: boolean; onClose: () => void };

/** Changes the poster language of the profile. */
export function LanguageSheet({ isOpen, onClose }: LanguageSheetProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  function selectLanguage(language: LanguageCode): void {
    onClose();
    updateProfile.mutate(
      { language },
      { onError: (error) => showToast(describeError(error), 'error') },
    );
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
