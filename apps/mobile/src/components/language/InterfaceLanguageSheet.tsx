import { LANGUAGES } from '@toran/design';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findInterfaceLanguage, INTERFACE_LANGUAGES } from '../../i18n/languages';
import {
  saveLanguageChoice,
  useInterfaceLanguageStore,
  type LanguageChoice,
} from '../../state/interfaceLanguageStore';
import { LanguageTile } from '../catalog/LanguageTile';
import { TileGrid } from '../catalog/TileGrid';
import { RadioRow } from '../controls/RadioRow';
import { Text } from '../controls/Text';
import { BottomSheet } from '../structure/BottomSheet';

type InterfaceLanguageSheetProps = { isOpen: boolean; onClose: () => void };

export function InterfaceLanguageSheet({ isOpen, onClose }: InterfaceLanguageSheetProps) {
  const { t } = useTranslation();
  const choice = useInterfaceLanguageStore((state) => state.choice);
  const deviceLanguage = findInterfaceLanguage(useLocales());

  function selectChoice(newChoice: LanguageChoice): void {
    onClose();
    saveLanguageChoice(newChoice);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('language.title')}
      subtitle={t('language.subtitle')}
      onClose={onClose}
    >
      <View role="radiogroup" className="gap-cardGap">
        <RadioRow
          label={t('language.sameAsPhone')}
          isSelected={choice === 'device'}
          onSelect={() => selectChoice('device')}
        >
          <View className="flex-1 pl-0.5">
            <Text variant="action">{t('language.sameAsPhone')}</Text>
            <Text variant="caption" color="textTertiary">
              {LANGUAGES[deviceLanguage].nativeName}
            </Text>
          </View>
        </RadioRow>
        <TileGrid columnCount={2}>
          {INTERFACE_LANGUAGES.map((language) => (
            <LanguageTile
              key={language}
              language={language}
              isSelected={language === choice}
              onSelect={() => selectChoice(language)}
            />
          ))}
        </TileGrid>
      </View>
    </BottomSheet>
  );
}
