import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import diwali from '../../../assets/samples/diwali.webp';
import eid from '../../../assets/samples/eid.webp';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Garland } from '../../components/structure/Garland';

const BENEFITS = ['templates', 'hd', 'music', 'assistant'] as const;

/** In drawing order. */
const POSTERS = [
  { source: eid, left: 54, top: 14, width: 80, rotate: '9deg' },
  { source: diwali, left: 8, top: 4, width: 88, rotate: '-6deg' },
];
const FAN_WIDTH = 126;
/** In a narrower window, the posters give way to the text. */
const FULL_FAN_WINDOW_WIDTH = 390;

function PosterFan() {
  const missingWidth = Math.max(FULL_FAN_WINDOW_WIDTH - useWindowDimensions().width, 0);
  return (
    <View aria-hidden style={{ width: FAN_WIDTH - missingWidth, height: 120 }}>
      {POSTERS.map(({ source, rotate, ...position }) => (
        <Image
          key={rotate}
          source={source}
          style={{
            ...position,
            position: 'absolute',
            aspectRatio: 4 / 5,
            borderRadius: 10,
            transform: [{ rotate }],
          }}
        />
      ))}
    </View>
  );
}

type PremiumBannerProps = {
  /** The offer, or the state of the subscription. */
  children: ReactNode;
};

export function PremiumBanner({ children }: PremiumBannerProps) {
  const { t } = useTranslation();
  return (
    <View className="mx-screenInset mb-5 overflow-hidden rounded-banner bg-premiumSurface">
      <View className="-mt-1.5">
        <Garland />
      </View>
      <View className="mt-2 flex-row items-center pl-5">
        <View className="flex-1 gap-1.5">
          <Text role="heading" variant="title" color="textInverse" style={{ fontSize: 24 }}>
            {`${t('common.appName')} `}
            <Text variant="title" color="premiumAccent" style={{ fontSize: 24 }}>
              {t('store.premium.name')}
            </Text>
          </Text>
          {BENEFITS.map((benefit) => (
            <View key={benefit} className="flex-row items-center gap-2">
              <Icon name="check" size={18} color="premiumAccent" />
              <Text variant="field" color="textInverse" className="flex-1" style={{ fontSize: 15 }}>
                {t(`store.premium.benefits.${benefit}`)}
              </Text>
            </View>
          ))}
          <Text variant="detail" color="premiumTextSecondary">
            {t('store.premium.note')}
          </Text>
        </View>
        <PosterFan />
      </View>
      <View className="gap-2 px-5 py-4">{children}</View>
    </View>
  );
}
