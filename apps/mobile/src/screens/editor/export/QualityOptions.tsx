import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Export } from '../../../api/types';
import { Badge } from '../../../components/controls/Badge';
import { RadioRow } from '../../../components/controls/RadioRow';
import { Text } from '../../../components/controls/Text';
import { useProfile } from '../../../hooks/useProfile';
import { HD_VIDEO_COST } from '../../../state/renderRequests';

const QUALITIES = ['standard', 'hd'] as const;

type QualityOptionsProps = {
  kind: 'poster' | 'video';
  selectedQuality: Export['quality'];
  onSelect: (quality: Export['quality']) => void;
};

export function QualityOptions({ kind, selectedQuality, onSelect }: QualityOptionsProps) {
  const { t } = useTranslation();
  const { isPremium } = useProfile();

  function getPrice(quality: Export['quality']): ComponentProps<typeof Badge> {
    if (quality === 'standard') {
      return { label: t('export.free'), tone: 'success' };
    }
    if (isPremium) {
      return { label: t('export.included'), tone: 'accent', icon: 'crown' };
    }
    return kind === 'video'
      ? { label: t('common.creditCount', { count: HD_VIDEO_COST }), tone: 'accent' }
      : { label: t('export.premium'), tone: 'premium', icon: 'lock' };
  }

  return (
    <View className="gap-2">
      <Text variant="label">{t('export.quality')}</Text>
      <View role="radiogroup" className="gap-2">
        {QUALITIES.map((quality) => {
          const name = t(`export.qualities.${quality}`);
          const price = getPrice(quality);
          return (
            <RadioRow
              key={quality}
              label={t('export.qualityOption', { name, price: price.label })}
              isSelected={quality === selectedQuality}
              onSelect={() => onSelect(quality)}
            >
              <View className="flex-1 pl-1">
                <Text variant="bodyStrong">{name}</Text>
                <Text variant="detail" color="textSecondary">
                  {t(`export.${kind}.${quality}Hint`)}
                </Text>
              </View>
              <Badge {...price} />
            </RadioRow>
          );
        })}
      </View>
    </View>
  );
}
