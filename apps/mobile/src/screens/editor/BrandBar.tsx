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
import type { EditorStore } from './editorStore';
import { useEditor, useEditorStore } from './useEditor';

function editBrand(editorStore: EditorStore, brandKitId: string, isVisible: boolean): void {
  const { design, editDesign } = editorStore.getState();
  const brandOverlay = { ...design.layersJson.brandOverlay, isVisible };
  editDesign({ brandKitId, layersJson: { ...design.layersJson, brandOverlay } });
}

type BrandBarProps = { brandKit: BrandKit | null };

export function BrandBar({ brandKit }: BrandBarProps) {
  const { t } = useTranslation();
  const { deviceState } = useAccount();
  const editorStore = useEditorStore();
  const isVisible = useEditor((state) => state.design.layersJson.brandOverlay.isVisible);
  const hasBrandKits = Boolean(useBrandKits().data?.length);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const emptyLabel = t(hasBrandKits ? 'editor.brand.choose' : 'editor.brand.add');

  // A kit that is added from the switcher becomes the active one, and is meant for this poster.
  useEffect(
    () =>
      deviceState.subscribe(({ activeBrandKitId }, previous) => {
        if (activeBrandKitId !== null && activeBrandKitId !== previous.activeBrandKitId) {
          editBrand(editorStore, activeBrandKitId, true);
        }
      }),
    [deviceState, editorStore],
  );

  return (
    <View className="mx-3.5 mb-2 min-h-14 flex-row items-center gap-3 rounded-full bg-surface px-3">
      <Touchable
        aria-label={brandKit ? t('editor.brand.switch', { name: brandKit.name }) : emptyLabel}
        className="min-h-touch flex-1 flex-row items-center gap-2"
        onPress={() => setIsSwitcherOpen(true)}
      >
        {brandKit ? <BrandAvatar brandKit={brandKit} size={36} /> : <Icon name="shop" />}
        <Text variant="bodyStrong" numberOfLines={1} className="shrink">
          {brandKit?.name ?? emptyLabel}
        </Text>
        <Icon name="nav-arrow-down" size={16} strokeWidth={2.4} />
      </Touchable>
      {brandKit && (
        <Switch
          label={t('editor.brand.show')}
          isOn={isVisible}
          onChange={(isOn) => editBrand(editorStore, brandKit.id, isOn)}
        />
      )}
      <BrandSwitcherSheet
        isOpen={isSwitcherOpen}
        subtitle={t('editor.brand.subtitle')}
        selectedBrandKitId={brandKit?.id ?? null}
        onSelect={(brandKitId) => editBrand(editorStore, brandKitId, true)}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </View>
  );
}
