import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BrandKit } from '../../../api/types';
import { BrandAvatar } from '../../../components/brand/BrandAvatar';
import { Icon } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { Touchable, type TouchableProps } from '../../../components/controls/Touchable';
import { getLayers } from '../editorStore';
import { useEditorStore } from '../useEditor';
import { usePlayback, usePlaybackStore } from './usePlayback';

export const SIDE_COLUMN_WIDTH = 64;

type SideButtonProps = Omit<TouchableProps, 'children'> & { label: string; children: ReactNode };

function SideButton({ label, children, ...props }: SideButtonProps) {
  return (
    <Touchable aria-label={label} className="items-center gap-1 px-0.5" {...props}>
      <View className="size-touch items-center justify-center rounded-full border border-outline bg-surface">
        {children}
      </View>
      <Text
        variant="tabLabel"
        numberOfLines={2}
        adjustsFontSizeToFit
        className="text-center"
        style={{ fontSize: 12 }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type SideColumnProps = { side: 'left' | 'right'; children: ReactNode };

function SideColumn({ side, children }: SideColumnProps) {
  return (
    <View
      className="absolute inset-y-0 justify-center gap-3.5"
      style={{ [side]: 0, width: SIDE_COLUMN_WIDTH }}
    >
      {children}
    </View>
  );
}

type SideButtonsProps = {
  brandKit: BrandKit | null;
  /** Opens the tools that add a layer, for a scene that has no text or no image to change. */
  onEditScene: () => void;
  onEditBrand: () => void;
};

export function SideButtons({ brandKit, onEditScene, onEditBrand }: SideButtonsProps) {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const { pause, toggleSound } = usePlaybackStore().getState();
  const isMuted = usePlayback((state) => state.isMuted);

  function editText(): void {
    pause();
    const state = editorStore.getState();
    if (getLayers(state).some((layer) => layer.kind === 'text')) {
      state.openTool('quickEdit');
    } else {
      onEditScene();
    }
  }

  function editImage(): void {
    pause();
    const state = editorStore.getState();
    const image = getLayers(state).find(
      (layer) => layer.kind === 'image' && (layer.role === 'photo' || layer.role === 'hero'),
    );
    if (image) {
      state.selectLayer(image.id);
    } else {
      onEditScene();
    }
  }

  return (
    <>
      <SideColumn side="left">
        <SideButton label={t('video.actions.text')} onPress={editText}>
          <Icon name="text" />
        </SideButton>
        <SideButton label={t('video.actions.image')} onPress={editImage}>
          <Icon name="media-image" />
        </SideButton>
      </SideColumn>
      <SideColumn side="right">
        <SideButton label={t('video.actions.brand')} onPress={onEditBrand}>
          {brandKit ? (
            <View className="overflow-hidden rounded-full">
              <BrandAvatar brandKit={brandKit} size={36} />
            </View>
          ) : (
            <Icon name="shop" />
          )}
        </SideButton>
        <SideButton
          role="switch"
          aria-label={t('video.actions.sound')}
          aria-checked={!isMuted}
          label={t(isMuted ? 'video.actions.muted' : 'video.actions.sound')}
          onPress={toggleSound}
        >
          <Icon name={isMuted ? 'sound-off' : 'sound-high'} />
        </SideButton>
      </SideColumn>
    </>
  );
}
