import type { MeasureText, RunFontId } from '@toran/design';
import { create } from 'zustand';

import { loadFont } from '../services/fonts';

// React Native measures text only by laying it out. So a computation that needs widths runs once
// to list its words, `TextMeasurer` lays those out invisibly, and the computation runs again.

type TextSample = { key: string; text: string; fontId: RunFontId };

export type MeasurementRequest = TextSample & { resolveWidth: (width: number) => void };

export type MeasuredComputation<TValue> = (measureText: MeasureText) => TValue;

export const useMeasurementQueue = create<{ requests: MeasurementRequest[] }>()(() => ({
  requests: [],
}));

/** In em. */
const widths = new Map<string, number>();
const pendingMeasurements = new Map<string, Promise<void>>();

async function measureSample(sample: TextSample): Promise<void> {
  await loadFont(sample.fontId);
  const width = await new Promise<number>((resolveWidth) => {
    useMeasurementQueue.setState(({ requests }) => ({
      requests: [...requests, { ...sample, resolveWidth }],
    }));
  });
  widths.set(sample.key, width);
  // Clearing the queue once, after its last word, saves a render and a layout pass for each word.
  if (useMeasurementQueue.getState().requests.every(({ key }) => widths.has(key))) {
    useMeasurementQueue.setState({ requests: [] });
  }
}

function requestMeasurement(sample: TextSample): Promise<void> {
  const measurement =
    pendingMeasurements.get(sample.key) ??
    measureSample(sample).finally(() => pendingMeasurements.delete(sample.key));
  pendingMeasurements.set(sample.key, measurement);
  return measurement;
}

/** Runs `compute` with the known widths. `value` is valid only if `missingSamples` is empty. */
export function computeWithKnownWidths<TValue>(compute: MeasuredComputation<TValue>): {
  value: TValue;
  missingSamples: TextSample[];
} {
  const missingSamples: TextSample[] = [];
  const value = compute((text, fontId) => {
    const key = `${fontId} ${text}`;
    const width = widths.get(key);
    if (width === undefined) {
      missingSamples.push({ key, text, fontId });
    }
    return width ?? 0;
  });
  return { value, missingSamples };
}

/** Loads the fonts and measures the words that `compute` needs, and returns its result. */
export async function computeWithMeasurements<TValue>(
  compute: MeasuredComputation<TValue>,
): Promise<TValue> {
  const { value, missingSamples } = computeWithKnownWidths(compute);
  if (missingSamples.length === 0) {
    return value;
  }
  await Promise.all(missingSamples.map(requestMeasurement));
  return computeWithMeasurements(compute);
}
