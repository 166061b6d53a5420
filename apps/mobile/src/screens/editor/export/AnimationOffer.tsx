import type { DesignDocument } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { useMusicTracks } from '../../../hooks/useMusic';
import { createAnimatedCopy } from './animatedCopy';

type AnimationOfferProps = { poster: DesignDocument; onAnimate: (video: DesignDocument) => void };

/** What MP4 means for a poster. */
export function AnimationOffer({ poster, onAnimate }: AnimationOfferProps) {
  const { t } = useTranslation();
  const tracks = useMusicTracks();
  return (
    <>
      <View className="min-h-[162px] items-center justify-center gap-1 rounded-container bg-secondarySubtle p-4">
        <View className="mb-1 size-12 items-center justify-center rounded-full bg-surface">
          <Icon name="media-video" color="secondary" />
        </View>
        <Text variant="action" className="text-center">
          {t('export.animate.title')}
        </Text>
        <Text variant="detail" color="textSecondary" className="text-center">
          {t('export.animate.body')}
        </Text>
      </View>
      <Button
        label={t('export.animate.start')}
        isLoading={tracks.isLoading && tracks.failureCount === 0}
        onPress={() => onAnimate(createAnimatedCopy(poster, tracks.data ?? []))}
      />
    </>
  );
}
