import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/tokens';
import { BottomPanel } from './BottomPanel';
import { DurationOptions } from './DurationOptions';
import { EffectOptions, TransitionOptions } from './MotionOptions';
import { MusicOptions } from './MusicOptions';
import { SceneStrip } from './SceneStrip';

const OPTIONS_BY_TAB = {
  transition: TransitionOptions,
  effects: EffectOptions,
  music: MusicOptions,
  duration: DurationOptions,
};

type TabName = keyof typeof OPTIONS_BY_TAB;

const MOTION_TABS: TabName[] = ['transition', 'effects'];
const ALL_TABS: TabName[] = [...MOTION_TABS, 'music', 'duration'];

/** Below this height, in points at the system font scale, every setting is behind a tab. */
const MIN_HEIGHT_WITH_ALL_OPTIONS = 780;

type TabProps = { name: TabName; isSelected: boolean; onPress: () => void };

function Tab({ name, isSelected, onPress }: TabProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      className="min-h-touch justify-center px-2.5"
      onPress={onPress}
    >
      <View className={`border-b-2 py-1 ${isSelected ? 'border-accent' : 'border-transparent'}`}>
        <Text
          variant="label"
          color={isSelected ? 'textPrimary' : 'textTertiary'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t(`video.tabs.${name}`)}
        </Text>
      </View>
    </Touchable>
  );
}

type VideoPanelProps = { onEditScene: () => void };

/** The scenes, and the settings that apply to the whole video. */
export function VideoPanel({ onEditScene }: VideoPanelProps) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_WITH_ALL_OPTIONS;
  const tabs = isCompact ? ALL_TABS : MOTION_TABS;
  const [selectedTab, setSelectedTab] = useState<TabName>('transition');
  const shownTab = tabs.includes(selectedTab) ? selectedTab : 'transition';
  const Options = OPTIONS_BY_TAB[shownTab];

  return (
    <BottomPanel>
      <SceneStrip onEditScene={onEditScene} />
      <ScrollView
        horizontal
        role="tablist"
        className="grow-0"
        contentContainerClassName={`grow px-2.5 ${isCompact ? 'justify-between' : ''}`}
        showsHorizontalScrollIndicator={false}
      >
        {tabs.map((name) => (
          <Tab
            key={name}
            name={name}
            isSelected={name === shownTab}
            onPress={() => setSelectedTab(name)}
          />
        ))}
      </ScrollView>
      {/* The same height for every tab, so that the preview keeps its size. */}
      <View className={isCompact ? 'min-h-[92px] justify-center' : 'pb-1.5'}>
        <Options />
      </View>
      {!isCompact && (
        <>
          <MusicOptions />
          <DurationOptions />
        </>
      )}
    </BottomPanel>
  );
}
