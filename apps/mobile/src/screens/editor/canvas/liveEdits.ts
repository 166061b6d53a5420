// Worklets that show a gesture's result on the UI thread, without a React render.
import { keepFrameOnCanvas, transformFrame, type Frame, type SnappedFrame } from '@toran/design';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '../../../services/haptics';
import type { LiveEdit, Pose, Viewport } from './viewport';

export const NO_GUIDES = { x: null, y: null };

function listGroupIds({ geometry }: Viewport, layerId: string): string[] {
  'worklet';
  return geometry.get().badges.find((layerIds) => layerIds.includes(layerId)) ?? [layerId];
}

/** Returns the frames of the unlocked layers that stay in place while `layerId` moves. */
export function listOtherFrames(viewport: Viewport, layerId: string): Frame[] {
  'worklet';
  const { poses, unlockedLayerIds } = viewport.geometry.get();
  const groupIds = listGroupIds(viewport, layerId);
  return unlockedLayerIds.flatMap((id) => (groupIds.includes(id) ? [] : (poses[id] ?? [])));
}

function hasNewGuide({ guides }: SnappedFrame, previous: LiveEdit | null): boolean {
  'worklet';
  // A rotation guide follows the centre, which drifts by rounding errors while scaling.
  return (['x', 'y'] as const).some((axis) => {
    const line = guides[axis];
    const previousLine = previous?.guides[axis] ?? Infinity;
    return line !== null && Math.abs(line - previousLine) > 1;
  });
}

/** Shows the layer, and the rest of its badge, moved, rotated or uniformly scaled to a frame. */
export function showTransform(viewport: Viewport, layerId: string, snapped: SnappedFrame): void {
  'worklet';
  const { canvas, geometry, liveEdit } = viewport;
  const startPoses = geometry.get().poses;
  const source = startPoses[layerId];
  if (!source) {
    return;
  }
  const frame = keepFrameOnCanvas(snapped.frame, canvas);
  const poses: Record<string, Pose> = {};
  for (const id of listGroupIds(viewport, layerId)) {
    const pose = startPoses[id];
    if (pose) {
      const contentSize = pose.contentSize * (frame.width / source.width);
      poses[id] = { ...transformFrame(pose, source, frame), contentSize };
    }
  }
  if (hasNewGuide(snapped, liveEdit.get())) {
    scheduleOnRN(playSelectionHaptic);
  }
  liveEdit.set({ layerId, frame, guides: snapped.guides, poses });
}

/** Shows only the outline at `frame`. The content follows when the gesture is committed. */
export function showOutline({ liveEdit }: Viewport, layerId: string, frame: Frame): void {
  'worklet';
  liveEdit.set({ layerId, frame, guides: NO_GUIDES, poses: {} });
}
