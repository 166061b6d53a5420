import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

type SectionHeaderProps = {
  title: string;
  onSeeAll?: () => void;
  /** Shown at the right. */
  children?: ReactNode;
};

export function SectionHeader({ title, onSeeAll, children }: SectionHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-touch flex-row items-center gap-3 px-screenInset">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {onSeeAll && (
        <Touchable
          aria-label={t('common.seeAllOf', { title })}
          className="-mr-1 min-h-touch flex-row items-center gap-0.5"
          onPress={() => onSeeAll()}
        >
          <Text variant="label" color="textSecondary">
            {t('common.seeAll')}
          </Text>
          <Icon name="nav-arrow-right" size={16} color="textSecondary" strokeWidth={2.2} />
        </Touchable>
      )}
      {children}
    </View>
  );
}
