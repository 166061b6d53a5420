import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import emptyCredits from '../../../assets/illustrations/empty-credits.webp';
import emptyDesigns from '../../../assets/illustrations/empty-designs.webp';
import error from '../../../assets/illustrations/error.webp';
import noResults from '../../../assets/illustrations/no-results.webp';
import offline from '../../../assets/illustrations/offline.webp';
import photoAccess from '../../../assets/illustrations/photo-access.webp';
import { AnnouncedText } from '../controls/AnnouncedText';
import { Text } from '../controls/Text';

const ILLUSTRATIONS = { emptyCredits, emptyDesigns, error, noResults, offline, photoAccess };

const ILLUSTRATION_SIZE = { width: 260, height: 214 };
const SMALL_ILLUSTRATION_SIZE = { width: 156, height: 128 };
/** Below this height, in points at the system font scale, the small illustration is used. */
const MIN_HEIGHT_WITH_FULL_ILLUSTRATION = 700;

type EmptyStateProps = {
  illustration: keyof typeof ILLUSTRATIONS;
  title: string;
  body: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({ illustration, title, body, children }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < MIN_HEIGHT_WITH_FULL_ILLUSTRATION;
  return (
    <View className="grow items-center justify-center px-screenInset py-4">
      <Image
        source={ILLUSTRATIONS[illustration]}
        style={isShort ? SMALL_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE}
      />
      <AnnouncedText role="heading" variant="title" className="mt-4 text-center">
        {title}
      </AnnouncedText>
      <Text color="textSecondary" className="mt-1.5 max-w-[320px] text-center">
        {body}
      </Text>
      <View className="mt-5 w-full max-w-[260px] gap-2.5">{children}</View>
    </View>
  );
}
