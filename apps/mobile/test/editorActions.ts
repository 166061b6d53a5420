import { fireEvent, screen } from '@testing-library/react-native';
import type { Layer } from '@toran/design';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { act } from 'react';

import type { DesignInput } from '../src/api/types';
import { createDraftStorage } from '../src/state/draftStorage';
import { pressButton, selectOption } from './formActions';
import { advanceTime, renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

/** Gives the canvas 0.5 points per unit. */
const STAGE_LAYOUT = { x: 0, y: 0, width: 568, height: 1000 };
const AUTOSAVE_WAIT_MS = 500;

export async function layOutStage(): Promise<void> {
  fireEvent(screen.getByTestId('editor-stage'), 'layout', {
    nativeEvent: { layout: STAGE_LAYOUT },
  });
  await advanceTime();
}

/** Opens the template `restaurant-en`, whose layers are `hero`, `headline` and `body`. */
export async function openEditor(options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.navigate('Editor', { templateId: 'restaurant-en' });
  await layOutStage();
  return app;
}

export async function selectLayer(name: string): Promise<void> {
  const [touchTarget] = screen.getAllByRole('button', { name });
  fireEvent(touchTarget!, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await advanceTime();
}

/** `x` and `y` are in points. */
export async function dragGesture(testId: string, x: number, y: number): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: x, translationY: y },
      { state: State.END, translationX: x, translationY: y },
    ]),
  );
  await advanceTime();
}

/** Returns the drafts in the phone's storage, after the autosave delay. */
export async function readStoredDrafts({ backend }: RenderedApp): Promise<DesignInput[]> {
  await advanceTime(AUTOSAVE_WAIT_MS);
  const { records } = await createDraftStorage(backend.records.users[0]!.id).readRecords();
  return records.map((record) => record.design);
}

export async function readStoredLayer(
  app: RenderedApp,
  layerId: string,
): Promise<Layer | undefined> {
  const [design] = await readStoredDrafts(app);
  return design?.layersJson.scenes[0].layers.find((layer) => layer.id === layerId);
}

export async function exportPoster(formatName: 'JPG' | 'PNG'): Promise<void> {
  await pressButton('Export');
  await selectOption(formatName);
  await pressButton(`Export ${formatName}`);
  const canvas = screen.queryByTestId('export-canvas', { includeHiddenElements: true });
  if (canvas) {
    fireEvent(canvas, 'layout');
  }
  await advanceTime(100);
}
