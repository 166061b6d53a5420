import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandKitSummary } from '../../components/brand/BrandKitSummary';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/controls/Text';
import { TextLink } from '../../components/controls/TextLink';
import { Touchable } from '../../components/controls/Touchable';
import { InlineLoadFailure } from '../../components/structure/InlineLoadFailure';
import { ListGroup } from '../../components/structure/ListRow';
import { hasLoadFailed } from '../../components/structure/LoadFailure';
import { Skeleton } from '../../components/structure/Skeleton';
import { useBrandKits } from '../../hooks/useBrandKits';
import { useProfile } from '../../hooks/useProfile';
import { radii } from '../../theme/tokens';
import { BrandKitMenu, type BrandKitMenuState } from './BrandKitMenu';
import { ProfileSection } from './ProfileSection';

/** An agency can have 100 kits, which would bury the sections below. */
const COLLAPSED_KIT_COUNT = 5;

export function BrandKitSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defaultBrandKitId } = useProfile();
  const brandKits = useBrandKits();
  const [isExpanded, setIsExpanded] = useState(false);
  const [menu, setMenu] = useState<BrandKitMenuState | null>(null);

  function addBrandKit(): void {
    navigation.navigate('BrandKit', {});
  }

  function renderContent(): ReactNode {
    if (hasLoadFailed(brandKits)) {
      return (
        <InlineLoadFailure
          subject="brandKits"
          isOffline={brandKits.isPaused}
          onRetry={() => void brandKits.refetch()}
        />
      );
    }
    if (!brandKits.data) {
      return <Skeleton style={{ height: 68, borderRadius: radii.container }} />;
    }
    if (brandKits.data.length === 0) {
      return (
        <View className="gap-3 rounded-container border border-outline bg-surface p-4">
          <Text color="textSecondary">{t('brand.switcher.empty')}</Text>
          <Button label={t('home.brand.add')} icon="plus" isCompact onPress={addBrandKit} />
        </View>
      );
    }
    const visibleKits = isExpanded ? brandKits.data : brandKits.data.slice(0, COLLAPSED_KIT_COUNT);
    return (
      <ListGroup>
        {visibleKits.map((brandKit) => {
          const isDefault = brandKit.id === defaultBrandKitId;
          return (
            <View key={brandKit.id} className="flex-row items-center bg-surface pr-1">
              <Touchable
                aria-label={t(isDefault ? 'profile.kits.editDefault' : 'brand.switcher.edit', {
                  name: brandKit.name,
                })}
                className="min-h-[68px] flex-1 flex-row items-center gap-3 py-2 pl-3.5"
                onPress={() => navigation.navigate('BrandKit', { brandKitId: brandKit.id })}
              >
                <BrandKitSummary brandKit={brandKit} isDefault={isDefault} />
              </Touchable>
              <IconButton
                icon="more-vert"
                label={t('profile.kits.menu', { name: brandKit.name })}
                onPress={() => setMenu({ brandKit, openSheet: 'actions' })}
              />
            </View>
          );
        })}
        {visibleKits.length < brandKits.data.length && (
          <View className="items-center bg-surface">
            <TextLink
              label={t('profile.kits.showAll', { count: brandKits.data.length })}
              onPress={() => setIsExpanded(true)}
            />
          </View>
        )}
      </ListGroup>
    );
  }

  return (
    <ProfileSection
      title={t('profile.kits.title')}
      action={
        <TextLink
          label={t('profile.kits.add')}
          icon="plus"
          accessibilityLabel={t('brand.switcher.add')}
          onPress={addBrandKit}
        />
      }
    >
      {renderContent()}
      {menu && <BrandKitMenu state={menu} onChange={setMenu} />}
    </ProfileSection>
  );
}
