import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { durations } from '../../theme/tokens';
import { Icon } from '../controls/Icon';

type PreviewImageProps = {
  /** Relative to the API's address. */
  url: string;
};

/** Fills its parent. An image that failed is requested again when the connection changes. */
export function PreviewImage({ url }: PreviewImageProps) {
  const uri = useServices().http.getUri({ url });
  const attemptKey = `${uri} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  if (failedAttemptKey === attemptKey) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="media-image" size={28} color="outlineInput" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory-disk"
      recyclingKey={uri}
      style={StyleSheet.absoluteFill}
      transition={durations.selectionChange}
      onError={() => setFailedAttemptKey(attemptKey)}
      onLoad={() => setFailedAttemptKey(null)}
    />
  );
}
