import { View } from 'react-native';

import { AnnouncedText } from '../controls/AnnouncedText';
import { Icon } from '../controls/Icon';

type ErrorNoticeProps = { message: string };

export function ErrorNotice({ message }: ErrorNoticeProps) {
  return (
    <View className="flex-row items-center gap-2.5 rounded-input bg-errorSubtle px-3.5 py-3">
      <Icon name="warning-triangle" size={20} color="error" />
      <AnnouncedText role="alert" variant="detail" color="error" className="flex-1">
        {message}
      </AnnouncedText>
    </View>
  );
}
