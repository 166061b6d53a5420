import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LanguageSheet } from '../../components/catalog/LanguageSheet';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { CreditBalance } from '../../components/credits/CreditBalance';
import { useProfile } from '../../hooks/useProfile';
import { getLanguageName } from '../../i18n/names';
import { BrandButton } from './BrandButton';

type HomeHeaderProps = { categoryName: string | undefined; hasDivider: boolean };

export function HomeHeader({ categoryName, hasDivider }: HomeHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useProfile();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <View
      className={`min-h-[60px] flex-row items-center gap-1.5 border-b px-screenInset ${hasDivider ? 'border-outline' : 'border-transparent'}`}
    >
      <View className="flex-1 flex-row">
        <BrandButton categoryName={categoryName} />
      </View>
      <Touchable
        aria-label={t('home.language', { language: getLanguageName(language) })}
        className="min-h-touch flex-row items-center gap-1 rounded-full border border-outline bg-surface px-3"
        onPress={() => setIsLanguageSheetOpen(true)}
      >
        <Icon name="translate" size={18} />
        <Text variant="label">{language.toUpperCase()}</Text>
      </Touchable>
      <CreditBalance onOpenStore={() => navigation.navigate('Store')} />
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </View>
  );
}
