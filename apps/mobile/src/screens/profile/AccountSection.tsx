import { useNavigation } from '@react-navigation/native';
import { LANGUAGES } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategorySheet } from '../../components/catalog/CategorySheet';
import { LanguageSheet } from '../../components/catalog/LanguageSheet';
import { InterfaceLanguageSheet } from '../../components/language/InterfaceLanguageSheet';
import { ListGroup, ListRow } from '../../components/structure/ListRow';
import { useCategories } from '../../hooks/useCategories';
import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';
import { useSavePreferences } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';
import { findLocalName, getLanguageName } from '../../i18n/names';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ProfileSection } from './ProfileSection';
import { SignOutSheet } from './SignOutSheet';

type Sheet = 'interfaceLanguage' | 'language' | 'category' | 'signOut' | 'deleteAccount';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language, categoryId } = useProfile();
  const interfaceLanguage = useInterfaceLanguage();
  const categories = useCategories(language);
  const savePreferences = useSavePreferences();
  const [openSheet, setOpenSheet] = useState<Sheet | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectCategory(selectedId: string): void {
    closeSheet();
    savePreferences({ categoryId: selectedId });
  }

  return (
    <ProfileSection title={t('profile.account')}>
      <ListGroup>
        <ListRow
          icon="translate"
          label={t('language.title')}
          value={LANGUAGES[interfaceLanguage ?? 'en'].nativeName}
          hasChevron
          onPress={() => setOpenSheet('interfaceLanguage')}
        />
        <ListRow
          icon="text"
          label={t('templates.languageSheet.title')}
          value={getLanguageName(language)}
          hasChevron
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="shop"
          label={t('profile.category.title')}
          value={findLocalName(categories.data, categoryId)}
          hasChevron
          onPress={() => setOpenSheet('category')}
        />
        <ListRow
          icon="clock-rotate-right"
          label={t('credits.history.title')}
          hasChevron
          onPress={() => navigation.navigate('CreditHistory')}
        />
        <ListRow
          icon="log-out"
          label={t('profile.signOut.action')}
          hasChevron
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash"
          label={t('profile.deletion.action')}
          isDestructive
          hasChevron
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListGroup>
      <InterfaceLanguageSheet isOpen={openSheet === 'interfaceLanguage'} onClose={closeSheet} />
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <CategorySheet
        isOpen={openSheet === 'category'}
        subtitle={t('profile.category.subtitle')}
        categories={categories}
        selectedCategoryId={categoryId}
        onSelect={selectCategory}
        onClose={closeSheet}
      />
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={openSheet === 'deleteAccount'} onClose={closeSheet} />
    </ProfileSection>
  );
}
