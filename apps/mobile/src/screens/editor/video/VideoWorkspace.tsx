import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BrandKit } from '../../../api/types';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { BrandBar } from '../BrandBar';
import { EditorStage } from '../canvas/EditorStage';
import { STAGE_MARGIN } from '../canvas/viewport';
import { hasOpenPanel, isPanelExpanded } from '../editorStore';
import { PanelHeading } from '../tools/PanelParts';
import { ToolPanel } from '../tools/ToolPanel';
import { useEditor } from '../useEditor';
import { BottomPanel } from './BottomPanel';
import { PlayerBar } from './PlayerBar';
import { PreviewOverlay } from './PreviewOverlay';
import { SIDE_COLUMN_WIDTH, SideButtons } from './SideButtons';
import { usePlaybackStore } from './usePlayback';
import { VideoPanel } from './VideoPanel';

type Mode = 'video' | 'scene' | 'brand';

const STAGE_INSET = SIDE_COLUMN_WIDTH - STAGE_MARGIN.horizontal;

type SceneToolsProps = { onDone: () => void };

function SceneTools({ onDone }: SceneToolsProps) {
  const { t } = useTranslation();
  const number = useEditor((state) => state.sceneIndex + 1);
  const total = useEditor((state) => state.design.layersJson.scenes.length);
  const isExpanded = useEditor(isPanelExpanded);
  const isPanelOpen = useEditor(hasOpenPanel);
  return (
    <>
      {!isExpanded && (
        <PanelHeading
          title={t('video.scenes.position', { number, total })}
          onDone={isPanelOpen ? undefined : onDone}
        />
      )}
      <ToolPanel />
    </>
  );
}

type VideoWorkspaceProps = { brandKit: BrandKit | null };

/** Shows the player, or the poster editor's tools while the selected scene is being edited. */
export function VideoWorkspace({ brandKit }: VideoWorkspaceProps) {
  const { t } = useTranslation();
  const { pause } = usePlaybackStore().getState();
  const [openedMode, setOpenedMode] = useState<Mode>('video');
  const isPanelOpen = useEditor(hasOpenPanel);
  const mode = isPanelOpen ? 'scene' : openedMode;
  const isFocused = useIsFocused();

  function openMode(newMode: Mode): void {
    pause();
    setOpenedMode(newMode);
  }

  const closeMode = (): void => openMode('video');
  useHardwareBack(isFocused && !isPanelOpen && mode !== 'video', closeMode);

  return (
    <>
      <View className="flex-1">
        <View className="flex-1" style={{ marginHorizontal: mode === 'video' ? STAGE_INSET : 0 }}>
          <EditorStage brand={brandKit} />
          {mode === 'video' && <PreviewOverlay brand={brandKit} />}
        </View>
        {mode === 'video' && (
          <SideButtons
            brandKit={brandKit}
            onEditScene={() => openMode('scene')}
            onEditBrand={() => openMode('brand')}
          />
        )}
      </View>
      {mode === 'video' && (
        <>
          <PlayerBar />
          <VideoPanel onEditScene={() => openMode('scene')} />
        </>
      )}
      {mode === 'scene' && <SceneTools onDone={closeMode} />}
      {mode === 'brand' && (
        <>
          <BrandBar brandKit={brandKit} />
          <BottomPanel>
            <PanelHeading title={t('video.brandTitle')} onDone={closeMode} />
          </BottomPanel>
        </>
      )}
    </>
  );
}
