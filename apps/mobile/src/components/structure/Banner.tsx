import { View } from 'react-native';

import { AnnouncedText } from '../controls/AnnouncedText';
import { Icon, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';

type BannerProps = { icon: IconName; title: string; body: string };

export function Banner({ icon, title, body }: BannerProps) {
  return (
    <View
      role="alert"
      className="mx-screenInset mb-3 flex-row items-center gap-3 rounded-input bg-surfaceInset px-4 py-3"
    >
      <Icon name={icon} />
      <View className="flex-1">
        <AnnouncedText variant="label">{title}</AnnouncedText>
        <Text variant="detail" color="textSecondary">
          {body}
        </Text>
      </View>
    </View>
  );
}
