import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';

type FilterChipProps = { name: string; onPress: () => void };

export function FilterChip({ name, onPress }: FilterChipProps) {
  return (
    <Touchable
      aria-label={name}
      className="min-h-touch flex-row items-center gap-0.5 rounded-full border border-outline bg-surface pl-3.5 pr-2"
      onPress={() => onPress()}
    >
      <Text variant="bodyStrong" style={{ fontSize: 14 }}>
        {name}
      </Text>
      <Icon name="nav-arrow-down" size={18} strokeWidth={2.2} />
    </Touchable>
  );
}

type ActiveFilterChipProps = {
  value: string;
  accessibilityLabel: string;
  onPress: () => void;
  onRemove: () => void;
};

export function ActiveFilterChip(props: ActiveFilterChipProps) {
  const { value, accessibilityLabel, onPress, onRemove } = props;
  const { t } = useTranslation();
  return (
    <View className="flex-row rounded-full bg-textPrimary">
      <Touchable
        aria-label={accessibilityLabel}
        className="min-h-touch justify-center pl-4"
        onPress={() => onPress()}
      >
        <Text variant="bodyStrong" color="textInverse" style={{ fontSize: 14 }}>
          {value}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('templates.filters.remove', { value })}
        className="-ml-2.5 w-touch items-center justify-center"
        onPress={() => onRemove()}
      >
        <Icon name="xmark" size={18} color="textInverse" strokeWidth={2.2} />
      </Touchable>
    </View>
  );
}
