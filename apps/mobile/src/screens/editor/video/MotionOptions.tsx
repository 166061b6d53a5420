import {
  convertToFrames,
  PARTICLE_KINDS,
  TRANSITIONS,
  type ParticleKind,
  type Transition,
} from '@toran/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '../../../components/controls/Chip';
import { getTimeline } from '../../../components/video/getTimeline';
import { showToast } from '../../../state/toastStore';
import { useEditor, useEditorStore } from '../useEditor';
import { useEditVideo } from './useEditVideo';
import { usePlaybackStore } from './usePlayback';
import { changeSettings } from './videoEdits';

/** How much plays before a transition, and after the next scene has settled. */
const TRANSITION_MARGIN_FRAMES = convertToFrames(0.6);
const EFFECT_SAMPLE_FRAMES = convertToFrames(3);

type ChipRowProps = { label: string; children: ReactNode };

function ChipRow({ label, children }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="grow gap-1.5 px-4"
    >
      {children}
    </ScrollView>
  );
}

/** Choosing a transition plays the one into the selected scene, or else into the second. */
export function TransitionOptions() {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const { playRange } = usePlaybackStore().getState();
  const editVideo = useEditVideo();
  const selected = useEditor((state) => state.design.layersJson.video?.transition);

  function selectTransition(transition: Transition): void {
    editVideo((document) => changeSettings(document, { transition }));
    const { design, sceneIndex } = editorStore.getState();
    const scene = getTimeline(design.layersJson).scenes[Math.max(1, sceneIndex)];
    if (scene) {
      const endFrame = Math.min(scene.settledFrame + TRANSITION_MARGIN_FRAMES, scene.endFrame - 1);
      playRange(scene.startFrame - TRANSITION_MARGIN_FRAMES, endFrame);
    } else {
      showToast(t('video.transitionNeedsScenes'), 'info');
    }
  }

  return (
    <ChipRow label={t('video.tabs.transition')}>
      {TRANSITIONS.map((transition) => (
        <Chip
          key={transition}
          label={t(`video.transitions.${transition}`)}
          isCompact
          isSelected={transition === selected}
          onPress={() => selectTransition(transition)}
        />
      ))}
    </ChipRow>
  );
}

/** Choosing an effect plays the start of the selected scene. */
export function EffectOptions() {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const { playRange } = usePlaybackStore().getState();
  const editVideo = useEditVideo();
  const selected = useEditor((state) => state.design.layersJson.video?.particles ?? 'none');

  function selectEffect(particles: ParticleKind): void {
    editVideo((document) => changeSettings(document, { particles }));
    const { design, sceneIndex } = editorStore.getState();
    const { startFrame, endFrame } = getTimeline(design.layersJson).scenes[sceneIndex]!;
    playRange(startFrame, Math.min(startFrame + EFFECT_SAMPLE_FRAMES, endFrame - 1));
  }

  return (
    <ChipRow label={t('video.tabs.effects')}>
      {PARTICLE_KINDS.map((kind) => (
        <Chip
          key={kind}
          label={t(`video.effects.${kind}`)}
          isCompact
          isSelected={kind === selected}
          onPress={() => selectEffect(kind)}
        />
      ))}
    </ChipRow>
  );
}
