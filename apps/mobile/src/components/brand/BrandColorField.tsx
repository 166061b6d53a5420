import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorSwatch } from '../controls/ColorSwatch';
import { Text } from '../controls/Text';
import { BrandAvatar } from './BrandAvatar';
import { BRAND_COLORS } from './brandColors';
import type { BrandKitFormModel } from './useBrandKitForm';

type BrandColorFieldProps = { form: BrandKitFormModel['form'] };

export function BrandColorField({ form: { control } }: BrandColorFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'primaryColor' });
  const brandName = useWatch({ control, name: 'name' });
  return (
    <View className="mt-4 gap-3 rounded-container border border-outline bg-surface p-3">
      <View className="flex-row items-center gap-3">
        <BrandAvatar
          brandKit={{
            name: brandName.trim() || t('common.appName'),
            logoPath: null,
            primaryColor: field.value,
          }}
          size={46}
        />
        <View className="flex-1">
          <Text variant="action">{t('brand.color.title')}</Text>
          <Text variant="detail" color="textSecondary">
            {t('brand.color.hint')}
          </Text>
        </View>
      </View>
      <View
        role="radiogroup"
        aria-label={t('brand.color.title')}
        className="flex-row flex-wrap gap-y-1"
      >
        {BRAND_COLORS.map(({ name, color }) => (
          <View key={name} className="w-1/5 items-center">
            <ColorSwatch
              color={color}
              label={t(`brand.color.names.${name}`)}
              isSelected={color === field.value}
              onSelect={() => field.onChange(color)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
