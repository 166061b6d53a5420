import type { Scene } from '@toran/design';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { getTimeline } from '../../../components/video/getTimeline';
import { useEditor } from '../useEditor';
import { SCENE_CARD_WIDTH, SceneCard } from './SceneCard';
import { SceneSheet } from './SceneSheet';
import { usePlaybackStore, useShownSceneIndex } from './usePlayback';
import { useSceneActions } from './useSceneActions';

const CARD_GAP = 8;
const CARD_PITCH = SCENE_CARD_WIDTH + CARD_GAP;

type SceneStripProps = { onEditScene: () => void };

/** A tap selects a scene, and a second tap opens its options. */
export function SceneStrip({ onEditScene }: SceneStripProps) {
  const { t } = useTranslation();
  const document = useEditor((state) => state.design.layersJson);
  const { pause, seek } = usePlaybackStore().getState();
  const shownIndex = useShownSceneIndex();
  const actions = useSceneActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listRef = useRef<FlatList<Scene>>(null);
  const isMotionReduced = useReducedMotion();

  function scrollToShownScene(): void {
    const offset = Math.max(0, shownIndex - 0.8) * CARD_PITCH;
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }

  useEffect(scrollToShownScene, [shownIndex, isMotionReduced]);

  function pressCard(index: number): void {
    if (index === shownIndex) {
      pause();
      setIsSheetOpen(true);
    } else {
      seek(getTimeline(document).scenes[index]!.startFrame);
    }
  }

  return (
    <View className="flex-row gap-2 pr-4">
      <FlatList
        ref={listRef}
        horizontal
        role="tablist"
        data={document.scenes}
        extraData={shownIndex}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingLeft: 16 }}
        getItemLayout={(_, index) => ({ index, length: CARD_PITCH, offset: index * CARD_PITCH })}
        renderItem={({ index }) => (
          <View style={{ width: CARD_PITCH }}>
            <SceneCard
              document={document}
              index={index}
              isSelected={index === shownIndex}
              onPress={() => pressCard(index)}
            />
          </View>
        )}
        onContentSizeChange={scrollToShownScene}
      />
      <Touchable
        aria-label={t('video.scenes.add')}
        className="h-16 w-12 items-center justify-center rounded-input bg-surfaceInset"
        onPress={actions.addNewScene}
      >
        <Icon name="plus" />
      </Touchable>
      <SceneSheet
        isOpen={isSheetOpen}
        actions={actions}
        onEdit={onEditScene}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
