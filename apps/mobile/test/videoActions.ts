import { fireEvent, screen } from '@testing-library/react-native';

import type { DesignInput } from '../src/api/types';
import { layOutStage, readStoredDrafts } from './editorActions';
import { advanceTime, renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';
import { buildVideoDesign, VIDEO_ID, type VideoOptions } from './videoFixtures';

export async function showVideo(app: RenderedApp): Promise<void> {
  await app.navigate('Editor', { designId: VIDEO_ID });
  await layOutStage();
}

export async function openVideo(
  options: VideoOptions & RenderAppOptions = {},
): Promise<RenderedApp> {
  const { id, type, layersJson, musicTrackId } = buildVideoDesign(options);
  const app = await renderApp({ ...options, drafts: [{ id, type, layersJson, musicTrackId }] });
  await showVideo(app);
  return app;
}

export async function readStoredVideo(app: RenderedApp): Promise<DesignInput> {
  return (await readStoredDrafts(app))[0]!;
}

export async function adjustValue(
  label: string,
  actionName: 'increment' | 'decrement',
): Promise<void> {
  const control = screen.getByRole('adjustable', { name: label });
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
