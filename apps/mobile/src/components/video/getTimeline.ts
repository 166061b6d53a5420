import { createTimeline, type DesignDocument, type Timeline } from '@toran/design';

const timelinesByDocument = new WeakMap<DesignDocument, Timeline>();

/** Returns the same timeline for the same `document`, which is never mutated. */
export function getTimeline(document: DesignDocument): Timeline {
  const timeline = timelinesByDocument.get(document) ?? createTimeline(document);
  timelinesByDocument.set(document, timeline);
  return timeline;
}
