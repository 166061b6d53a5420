import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandAvatar } from '../../components/brand/BrandAvatar';
import { BrandSwitcherSheet } from '../../components/brand/BrandSwitcherSheet';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { hasLoadFailed } from '../../components/structure/LoadFailure';
import { Skeleton } from '../../components/structure/Skeleton';
import { useAccount } from '../../hooks/useAppContext';
import { useActiveBrandKit, useBrandKits } from '../../hooks/useBrandKits';
import { updateDeviceState } from '../../state/deviceStateStore';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';

const AVATAR_SIZE = 40;

type HeaderButtonProps = {
  label: string;
  picture: ReactNode;
  title: string;
  detail: string | undefined;
  opensSheet?: boolean;
  onPress: () => void;
};

function HeaderButton({ label, picture, title, detail, opensSheet, onPress }: HeaderButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className="min-h-touch shrink flex-row items-center gap-2.5"
      onPress={onPress}
    >
      {picture}
      <View className="shrink">
        <View className="flex-row items-center gap-0.5">
          <Text
            variant="action"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            numberOfLines={opensSheet ? 1 : 2}
            className="shrink"
          >
            {title}
          </Text>
          {opensSheet && <Icon name="nav-arrow-down" size={16} strokeWidth={2.4} />}
        </View>
        {detail !== undefined && (
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            color="textTertiary"
            numberOfLines={1}
          >
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

type BrandButtonProps = { categoryName: string | undefined };

/** Shows the active brand and switches it, or invites the user to add the first one. */
export function BrandButton({ categoryName }: BrandButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceState } = useAccount();
  const brandKits = useBrandKits();
  const brandKit = useActiveBrandKit();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Without the list, it is unknown whether the user has a kit.
  if (hasLoadFailed(brandKits)) {
    return <Text variant="title">{t('common.appName')}</Text>;
  }
  if (!brandKits.data) {
    return <Skeleton style={{ width: 140, height: AVATAR_SIZE }} />;
  }
  if (!brandKit) {
    return (
      <HeaderButton
        label={t('home.brand.add')}
        picture={
          <View className="size-10 items-center justify-center rounded-xl bg-secondarySubtle">
            <Icon name="plus" color="secondary" strokeWidth={2.4} />
          </View>
        }
        title={t('home.brand.add')}
        detail={t('home.brand.addHint')}
        onPress={() => navigation.navigate('BrandKit', {})}
      />
    );
  }
  return (
    <>
      <HeaderButton
        label={t('home.brand.switch', { name: brandKit.name })}
        picture={<BrandAvatar brandKit={brandKit} size={AVATAR_SIZE} />}
        title={brandKit.name}
        detail={categoryName}
        opensSheet
        onPress={() => setIsSheetOpen(true)}
      />
      <BrandSwitcherSheet
        isOpen={isSheetOpen}
        subtitle={t('home.brand.switchSubtitle')}
        selectedBrandKitId={brandKit.id}
        onSelect={(activeBrandKitId) => void updateDeviceState(deviceState, { activeBrandKitId })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
