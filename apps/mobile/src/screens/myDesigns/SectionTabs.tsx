import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { SECTIONS, type DesignFilter } from './listEntries';

type SectionTabsProps = {
  selectedSection: DesignFilter['section'];
  onSelect: (section: DesignFilter['section']) => void;
};

export function SectionTabs({ selectedSection, onSelect }: SectionTabsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-1 flex-row rounded-full bg-surfaceInset">
      {SECTIONS.map((section) => {
        const isSelected = section === selectedSection;
        const label = t(`myDesigns.sections.${section}`);
        return (
          <Touchable
            key={section}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            className={`min-h-touch flex-auto justify-center rounded-full px-1.5 ${isSelected ? 'bg-textPrimary' : ''}`}
            onPress={() => onSelect(section)}
          >
            <Text
              adjustsFontSizeToFit
              variant="bodyStrong"
              color={isSelected ? 'textInverse' : 'textSecondary'}
              numberOfLines={1}
              className="text-center"
              style={{ fontSize: 14 }}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
