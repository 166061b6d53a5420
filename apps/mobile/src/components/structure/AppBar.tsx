import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Text } from '../controls/Text';

type AppBarProps = {
  title?: string;
  /** Without it, the bar is the large heading of a tab. */
  onBack?: () => void;
  /** For a screen that slides up: `onBack` is then a Close button. */
  isModal?: boolean;
  /** Shown at the right. */
  children?: ReactNode;
};

export function AppBar({ title, onBack, isModal = false, children }: AppBarProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-3 px-screenInset py-1">
      {onBack && (
        <IconButton
          icon={isModal ? 'xmark' : 'nav-arrow-left'}
          label={t(isModal ? 'common.close' : 'common.back')}
          variant="outlined"
          onPress={onBack}
        />
      )}
      <View className="flex-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
