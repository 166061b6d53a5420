import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BrandKit } from '../../api/types';
import { BrandAvatar } from '../../components/brand/BrandAvatar';
import { BrandSwitcherSheet } from '../../components/brand/BrandSwitcherSheet';
import { Icon } from '../../components/controls/Icon';
import { Switch } from '../../components/controls/Switch';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { useAccount } from '../../hooks/useAppContext';
import { useBrandKits } from '../../hooks/useBrandKits';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';
import { editOverlay } from './brand/editOverlay';
import { useEditor, useEditorStore } from './useEditor';

type BrandBarProps = { brandKit: BrandKit | null };

export function BrandBar({ brandKit }: BrandBarProps) {
  const { t } = useTranslation();
  const { deviceState } = useAccount();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const editorStore = useEditorStore();
  const isVisible = useEditor((state) => state.design.layersJson.brandOverlay.isVisible);
  const hasBrandKits = Boolean(useBrandKits().data?.length);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const emptyLabel = t(hasBrandKits ? 'editor.brand.choose' : 'editor.brand.add');

  // A kit that is added from the switcher becomes the active one, and is meant for this poster.
  useEffect(
    () =>
      deviceState.subscribe(({ activeBrandKitId }, previous) => {
        // The editor of an original stays mounted below that of its copy.
        const editorRoutes = navigation.getState()?.routes.filter(({ name }) => name === 'Editor');
        const isTopEditor = editorRoutes?.at(-1)?.key === routeKey;
        if (isTopEditor && activeBrandKitId && activeBrandKitId !== previous.activeBrandKitId) {
          editOverlay(editorStore, { isVisible: true }, activeBrandKitId);
        }
      }),
    [deviceState, editorStore, navigation, routeKey],
  );

  return (
    <View className="mx-3.5 mb-2 min-h-14 flex-row items-center gap-3 rounded-full bg-surface px-3">
      <Touchable
        aria-label={brandKit ? t('editor.brand.switch', { name: brandKit.name }) : emptyLabel}
        className="min-h-touch flex-1 flex-row items-center gap-2"
        onPress={() => setIsSwitcherOpen(true)}
      >
        {brandKit ? <BrandAvatar brandKit={brandKit} size={36} /> : <Icon name="shop" />}
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="shrink"
        >
          {brandKit?.name ?? emptyLabel}
        </Text>
        <Icon name="nav-arrow-down" size={16} strokeWidth={2.4} />
      </Touchable>
      {brandKit && (
        <Switch
          label={t('editor.brand.show')}
          isOn={isVisible}
          onChange={(isOn) => editOverlay(editorStore, { isVisible: isOn })}
        />
      )}
      <BrandSwitcherSheet
        isOpen={isSwitcherOpen}
        subtitle={t('editor.brand.subtitle')}
        selectedBrandKitId={brandKit?.id ?? null}
        onSelect={(brandKitId) => editOverlay(editorStore, { isVisible: true }, brandKitId)}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </View>
  );
}
