import type { Scene } from '@toran/design';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { getTimeline } from '../../../components/video/getTimeline';
import { useEditor } from '../useEditor';
import { SCENE_CARD_WIDTHS, SceneCard } from './SceneCard';
import { SceneSheet } from './SceneSheet';
import { usePlaybackStore, useShownSceneIndex } from './usePlayback';
import { useSceneActions } from './useSceneActions';

const CARD_GAP = 8;
/** With more scenes, only the shown one has a full card, so that the others stay in view. */
const MAX_FULL_CARD_COUNT = 2;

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

  const hasCompactCards = document.scenes.length > MAX_FULL_CARD_COUNT;
  const shownPitch = SCENE_CARD_WIDTHS.full + CARD_GAP;
  const otherPitch = hasCompactCards ? SCENE_CARD_WIDTHS.compact + CARD_GAP : shownPitch;

  function getCardLayout(index: number): { index: number; length: number; offset: number } {
    return {
      index,
      length: index === shownIndex ? shownPitch : otherPitch,
      offset: index * otherPitch + (index > shownIndex ? shownPitch - otherPitch : 0),
    };
  }

  function scrollToShownScene(): void {
    const offset = Math.max(0, shownIndex - 0.8) * otherPitch;
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }

  useEffect(scrollToShownScene, [shownIndex, otherPitch, isMotionReduced]);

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
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingLeft: 16 }}
        getItemLayout={(_, index) => getCardLayout(index)}
        renderItem={({ index }) => (
          <View style={{ width: getCardLayout(index).length }}>
            <SceneCard
              document={document}
              index={index}
              isSelected={index === shownIndex}
              isCompact={hasCompactCards && index !== shownIndex}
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
