import { View } from 'react-native';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

type ExportErrorProps = { message: string };

export function ExportError({ message }: ExportErrorProps) {
  return (
    <View className="flex-row items-center gap-2.5 rounded-input bg-errorSubtle px-3.5 py-3">
      <Icon name="warning-triangle" size={20} color="error" />
      <Text role="alert" aria-live="polite" variant="detail" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
