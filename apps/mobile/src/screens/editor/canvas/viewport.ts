import {
  getCanvasSize,
  getFrame,
  listBadges,
  type Frame,
  type Layer,
  type Size,
  type SnappedFrame,
} from '@toran/design';
import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getLayers, type EditorState } from '../editorStore';
import { useEditor, useEditorStore } from '../useEditor';

/** `contentSize` changes in proportion when the layer is scaled, but not when a side is dragged. */
export type Pose = Frame & { contentSize: number };

/** A copy of what gestures need from the store, for the UI thread. */
type SceneGeometry = {
  /** By layer id. */
  poses: Record<string, Pose>;
  /** The layer ids of each badge. */
  badges: string[][];
  unlockedLayerIds: string[];
  selectedLayerId: string | null;
};

/** The result of the current gesture. It lives on the UI thread until React has drawn it. */
export type LiveEdit = SnappedFrame & {
  layerId: string;
  /** The layers that follow the gesture, by id. */
  poses: Record<string, Pose>;
};

export type Viewport = {
  canvas: Size;
  /** Points per canvas unit. */
  scale: number;
  geometry: SharedValue<SceneGeometry>;
  liveEdit: SharedValue<LiveEdit | null>;
  /** The one gesture that may write `liveEdit`. */
  activeGestureId: SharedValue<string | null>;
};

export const STAGE_MARGIN = { horizontal: 14, vertical: 6 };

export function getPose(layer: Layer): Pose {
  return { ...getFrame(layer), contentSize: layer.kind === 'text' ? layer.fontSize : layer.height };
}

function getSceneGeometry(state: EditorState): SceneGeometry {
  const layers = getLayers(state);
  return {
    poses: Object.fromEntries(layers.map((layer) => [layer.id, getPose(layer)])),
    badges: listBadges(layers).map((badge) => badge.map(({ id }) => id)),
    unlockedLayerIds: layers.filter(({ isLocked }) => !isLocked).map(({ id }) => id),
    selectedLayerId: state.selectedLayerId,
  };
}

export function getStageScale(stageSize: Size, canvas: Size): number {
  return Math.min(
    (stageSize.width - 2 * STAGE_MARGIN.horizontal) / canvas.width,
    (stageSize.height - 2 * STAGE_MARGIN.vertical) / canvas.height,
  );
}

/** Fits the canvas into `stageSize`. The result keeps its identity while layers change. */
export function useViewport(stageSize: Size): Viewport {
  const editorStore = useEditorStore();
  const aspect = useEditor((state) => state.design.layersJson.aspect);
  const geometry = useSharedValue(getSceneGeometry(editorStore.getState()));
  const liveEdit = useSharedValue<LiveEdit | null>(null);
  const activeGestureId = useSharedValue<string | null>(null);

  useEffect(() => {
    geometry.set(getSceneGeometry(editorStore.getState()));
    return editorStore.subscribe((state) => geometry.set(getSceneGeometry(state)));
  }, [editorStore, geometry]);

  return useMemo(() => {
    const canvas = getCanvasSize(aspect);
    const scale = getStageScale(stageSize, canvas);
    return { canvas, scale, geometry, liveEdit, activeGestureId };
  }, [aspect, stageSize, geometry, liveEdit, activeGestureId]);
}
