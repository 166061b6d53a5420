import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AnnouncedText } from '../controls/AnnouncedText';
import { Text } from '../controls/Text';

type SheetMessageProps = {
  picture: ReactNode;
  title: string;
  body: string;
  /** The buttons that say what to do next. */
  children: ReactNode;
};

/** The centred content of a `BottomSheet` that has no heading of its own. */
export function SheetMessage({ picture, title, body, children }: SheetMessageProps) {
  return (
    <>
      <View className="mt-1 items-center">{picture}</View>
      <AnnouncedText role="heading" variant="title" className="mt-4 text-center">
        {title}
      </AnnouncedText>
      <Text color="textSecondary" className="mt-1.5 text-center">
        {body}
      </Text>
      <View className="mt-5 gap-2">{children}</View>
    </>
  );
}
