import { formatPhone } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BrandKit } from '../../api/types';
import { Badge } from '../controls/Badge';
import { Text } from '../controls/Text';
import { BrandAvatar } from './BrandAvatar';

type BrandKitSummaryProps = { brandKit: BrandKit; isDefault: boolean };

export function BrandKitSummary({ brandKit, isDefault }: BrandKitSummaryProps) {
  const { t } = useTranslation();
  const detail = brandKit.phone ? formatPhone(brandKit.phone) : brandKit.address;
  return (
    <>
      <BrandAvatar brandKit={brandKit} size={46} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="action" numberOfLines={2} className="shrink">
            {brandKit.name}
          </Text>
          {isDefault && <Badge label={t('brand.switcher.default')} tone="accent" />}
        </View>
        {Boolean(detail) && (
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit={Boolean(brandKit.phone)}
          >
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}
