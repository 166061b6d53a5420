import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Skeleton } from '../../components/structure/Skeleton';
import { useAccount } from '../../hooks/useAppContext';
import { LOCAL_FILE_QUERY_OPTIONS } from '../../state/queryClient';
import { queryKeys } from '../../state/queryKeys';
import { durations } from '../../theme/tokens';

type ResultImageProps = {
  url: string;
  /** Drawn over the image, once its file is on the phone. */
  children?: ReactNode;
};

/** Fills its parent. */
export function ResultImage({ url, children }: ResultImageProps) {
  const { imageFiles } = useAccount();
  const { data: uri, isError } = useQuery({
    ...LOCAL_FILE_QUERY_OPTIONS,
    queryKey: queryKeys.imageFile(url),
    queryFn: () => imageFiles.loadPrivateUri(url),
  });
  if (uri) {
    return (
      <>
        <Image
          source={{ uri }}
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
          transition={durations.selectionChange}
        />
        {children}
      </>
    );
  }
  return isError ? (
    <View className="absolute inset-0 items-center justify-center">
      <Icon name="media-image" size={28} color="outlineInput" />
    </View>
  ) : (
    <Skeleton style={StyleSheet.absoluteFill} />
  );
}
