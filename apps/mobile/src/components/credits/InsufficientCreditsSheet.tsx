import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import coins from '../../../assets/images/coins-small.webp';
import { Button } from '../controls/Button';
import { BottomSheet } from '../structure/BottomSheet';
import { SheetMessage } from '../structure/SheetMessage';

type InsufficientCreditsSheetProps = {
  isOpen: boolean;
  missingCount: number;
  /** Names the cost and the balance, and says that the user's work is kept. */
  body: string;
  onOpenStore: () => void;
  onClose: () => void;
};

export function InsufficientCreditsSheet(props: InsufficientCreditsSheetProps) {
  const { isOpen, missingCount, body, onOpenStore, onClose } = props;
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetMessage
        picture={
          <View className="size-[132px] items-center justify-center rounded-full bg-accentSubtle">
            {/* The coins fill only the lower middle of the image. */}
            <Image source={coins} style={{ width: 144, height: 96, marginTop: -38 }} />
          </View>
        }
        title={t('credits.insufficient', { count: missingCount })}
        body={body}
      >
        <Button label={t('credits.openStore')} onPress={onOpenStore} />
        <Button label={t('common.notNow')} variant="plain" isCompact onPress={onClose} />
      </SheetMessage>
    </BottomSheet>
  );
}
