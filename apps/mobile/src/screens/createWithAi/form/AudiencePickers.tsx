import { LANGUAGES } from '@toran/design';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { CategoryPicture } from '../../../components/catalog/CategoryPicture';
import { CategorySheet } from '../../../components/catalog/CategorySheet';
import { LanguageGrid } from '../../../components/catalog/LanguageGrid';
import { Icon } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import { useCategories } from '../../../hooks/useCategories';
import { useProfile } from '../../../hooks/useProfile';
import { getLocalName } from '../../../i18n/names';
import type { AiForm } from '../../../state/aiForm';

type PickerButtonProps = { label: string; value: string; picture: ReactNode; onPress: () => void };

function PickerButton({ label, value, picture, onPress }: PickerButtonProps) {
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      className="min-h-14 min-w-[48%] max-w-full grow flex-row items-center gap-2 rounded-container border border-outline bg-surface px-2 py-1.5"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <View className="w-[30px] items-center">{picture}</View>
      <View className="-mr-1.5 flex-auto">
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.8}>
          {value}
        </Text>
      </View>
      <Icon name="nav-arrow-down" size={16} />
    </Touchable>
  );
}

type AudiencePickersProps = {
  form: Required<AiForm>;
  onChange: (changes: Partial<AiForm>) => void;
};

/** Chooses the category and the language of the posters, and leaves the profile as it is. */
export function AudiencePickers({
  form: { categoryId, language },
  onChange,
}: AudiencePickersProps) {
  const { t } = useTranslation();
  const categories = useCategories(useProfile().language);
  const category = categories.data?.find(({ id }) => id === categoryId);
  const [openSheet, setOpenSheet] = useState<'category' | 'language' | null>(null);

  function applyChoice(changes: Partial<AiForm>): void {
    setOpenSheet(null);
    onChange(changes);
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <PickerButton
        label={t('ai.category.label')}
        value={category ? getLocalName(category) : t('ai.category.unknown')}
        picture={<CategoryPicture categoryId={categoryId} size={30} />}
        onPress={() => setOpenSheet('category')}
      />
      <PickerButton
        label={t('ai.language.label')}
        value={LANGUAGES[language].nativeName}
        picture={<Icon name="translate" />}
        onPress={() => setOpenSheet('language')}
      />
      <CategorySheet
        isOpen={openSheet === 'category'}
        subtitle={t('ai.category.subtitle')}
        categories={categories}
        selectedCategoryId={categoryId}
        onSelect={(selectedId) => applyChoice({ categoryId: selectedId })}
        onClose={() => setOpenSheet(null)}
      />
      <BottomSheet
        isOpen={openSheet === 'language'}
        title={t('templates.languageSheet.title')}
        subtitle={t('ai.language.subtitle')}
        onClose={() => setOpenSheet(null)}
      >
        <LanguageGrid
          selectedLanguage={language}
          onSelect={(selectedLanguage) => applyChoice({ language: selectedLanguage })}
        />
      </BottomSheet>
    </View>
  );
}
