import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

type FieldErrorProps = { message: string | undefined };

/** Shows and announces `message` under a field. Renders nothing without one. */
export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  if (message === undefined) {
    return null;
  }
  return (
    <View accessible role="alert" className="mt-1.5 flex-row gap-1.5 px-1">
      <Icon name="warning-triangle" size={17} color="error" />
      <Text variant="detail" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
