import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeviceLanguage } from '../../hooks/useDeviceLanguage';
import { LanguageTile } from './LanguageTile';
import { TileGrid } from './TileGrid';

type LanguageGridProps = {
  selectedLanguage: LanguageCode;
  onSelect: (language: LanguageCode) => void;
};

export function LanguageGrid({ selectedLanguage, onSelect }: LanguageGridProps) {
  const { t } = useTranslation();
  const deviceLanguage = useDeviceLanguage();
  return (
    <View role="radiogroup">
      <TileGrid columnCount={2}>
        {LANGUAGE_CODES.map((language) => (
          <LanguageTile
            key={language}
            language={language}
            caption={language === deviceLanguage ? t('onboarding.language.device') : undefined}
            isSelected={language === selectedLanguage}
            onSelect={() => onSelect(language)}
          />
        ))}
      </TileGrid>
    </View>
  );
}
