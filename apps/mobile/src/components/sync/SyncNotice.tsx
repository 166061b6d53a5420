import { View } from 'react-native';

import { AnnouncedText } from '../controls/AnnouncedText';
import { Icon, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';
import { TextLink } from '../controls/TextLink';

type SyncNoticeProps = {
  icon: IconName;
  /** For work that is at risk until the user acts. */
  isUrgent?: boolean;
  title: string;
  body: string;
  action: { label: string; onPress: () => void };
};

/** A banner with one action. The action is below the text, so that long labels wrap. */
export function SyncNotice({ icon, isUrgent = false, title, body, action }: SyncNoticeProps) {
  return (
    <View
      className={`mx-screenInset mb-3 flex-row gap-3 rounded-input px-4 pt-3 ${isUrgent ? 'bg-errorSubtle' : 'bg-surfaceInset'}`}
    >
      <Icon name={icon} color={isUrgent ? 'error' : 'textPrimary'} />
      <View className="flex-1 items-start">
        <View accessible role="alert">
          <AnnouncedText variant="label">{title}</AnnouncedText>
          <Text variant="detail" color="textSecondary">
            {body}
          </Text>
        </View>
        <TextLink {...action} />
      </View>
    </View>
  );
}
