import type { BrandOverlay, BrandOverlayStyle, DesignDocument, Layer, Scene } from '@toran/design';
import {
  composeWithLayout,
  createBrandOverlay,
  type PosterStyle,
} from '../composition/composePoster';
import type { BaseLayout, LayoutInput } from '../composition/layout';
import { rotateLayers } from '../composition/shapes';
import { createStack } from '../composition/stack';
import { adaptToSurface } from '../composition/surfaceColors';
import { getRecord, type Content } from '../content/loadContent';
import type { Message } from '../content/schemas';
import { LAYOUTS } from '../layouts';
import { selectParticles, selectTrackId } from './ambience';
import { createListLayers } from './listScene';
import {
  listClosingItems,
  listDateItems,
  listFigureItems,
  listSentenceItems,
  type ListSceneItems,
} from './sceneItems';
import { writeScript, type SceneKind, type ScriptedScene } from './script';
import { STORYBOARDS, type Storyboard, type StoryboardId } from './storyboards';
import type { CreateSurface } from './surfaces/surface';

const EYEBROW_SCALE = 1.6;
/** These overlays reach into the top or the middle of the page, which later scenes use. */
const REPLACED_BRAND_STYLES: BrandOverlayStyle[] = ['split', 'crest'];

/** The set's poster layout. A square podium is replaced, because its text column is too narrow. */
function getOpeningLayout({ artworkSet, aspect }: PosterStyle): BaseLayout {
  const isSquarePodium = artworkSet.layoutId === 'podium' && aspect === '1:1';
  const layoutId = isSquarePodium ? 'rising-hero' : artworkSet.layoutId;
  const options = isSquarePodium ? { ...artworkSet, backingShape: 'disc' as const } : artworkSet;
  const { brandStyle, createLayers } = getRecord(LAYOUTS, layoutId, 'layout');
  return {
    brandStyle: REPLACED_BRAND_STYLES.includes(brandStyle) ? 'bar' : brandStyle,
    createLayers: (input) => createLayers({ ...input, options, eyebrowScale: EYEBROW_SCALE }),
  };
}

export function createVideoBrandOverlay(style: PosterStyle): BrandOverlay {
  return createBrandOverlay(style, getOpeningLayout(style).brandStyle);
}

function fillSurface(
  input: LayoutInput,
  createSurface: CreateSurface,
  listItems: ListSceneItems,
): Layer[] {
  const { layers, color, textZone, alignment, textRotation = 0 } = createSurface(input);
  const text = createStack(listItems(adaptToSurface(input, color)), textZone, { alignment });
  return [...layers, ...rotateLayers(text, textRotation, textZone)];
}

function getSceneLayouts(
  opening: BaseLayout,
  { highlight, sentence, closing }: Storyboard,
): Record<SceneKind, BaseLayout['createLayers']> {
  return {
    opening: opening.createLayers,
    figure: (input) => fillSurface(input, highlight, listFigureItems),
    date: (input) => fillSurface(input, highlight, listDateItems),
    list: createListLayers,
    sentence: (input) => fillSurface(input, sentence, listSentenceItems),
    closing: (input) => fillSurface(input, closing, listClosingItems),
  };
}

/** Later scenes keep the set's pattern and header, and cycle through the heroes that suit the palette. */
function getLaterStyle(
  content: Content,
  message: Message,
  style: PosterStyle,
  sceneIndex: number,
): PosterStyle {
  const { artworkSet, palette } = style;
  const { backdrop, header, hero: openingHeroId = '' } = artworkSet.slots;
  const heroIds = message.heroIds.filter((heroId) =>
    getRecord(content.artwork, heroId, 'artwork').paletteIds.includes(palette.id),
  );
  const hero = heroIds[(heroIds.indexOf(openingHeroId) + sceneIndex) % heroIds.length];
  const slots = { hero, ...(backdrop && { backdrop }), ...(header && { header }) };
  const backingShape = artworkSet.backingShape ?? 'rings';
  return { ...style, artworkSet: { ...artworkSet, slots, backingShape } };
}

type ScenePlan = ScriptedScene & { style: PosterStyle; layout: BaseLayout };

/** Returns what each scene of the video is composed from. */
export function planScenes(
  content: Content,
  message: Message,
  style: PosterStyle,
  storyboardId: StoryboardId,
): ScenePlan[] {
  const openingLayout = getOpeningLayout(style);
  const sceneLayouts = getSceneLayouts(openingLayout, STORYBOARDS[storyboardId]);
  return writeScript(content, message, style.language).map((scene, index) => ({
    ...scene,
    style: index === 0 ? style : getLaterStyle(content, message, style, index),
    layout: { ...openingLayout, createLayers: sceneLayouts[scene.kind] },
  }));
}

/** The same arguments always give the same document. */
export function composeVideo(
  content: Content,
  message: Message,
  style: PosterStyle,
  storyboardId: StoryboardId,
): DesignDocument {
  const storyboard = STORYBOARDS[storyboardId];
  const plans = planScenes(content, message, style, storyboardId);
  const posters = plans.map((plan) =>
    composeWithLayout(content, plan.style, plan.layout, plan.copy),
  ) as [DesignDocument, ...DesignDocument[]];
  const scenes = posters.map(({ scenes: [scene] }, index) => ({
    ...scene,
    id: `scene-${index + 1}`,
    durationSec: plans[index]?.durationSec,
  })) as [Scene, ...Scene[]];
  return {
    ...posters[0],
    scenes,
    video: {
      transition: storyboard.transition,
      particles: selectParticles(message, scenes[0].layers),
      music: { trackId: selectTrackId(message), startSec: 0 },
    },
  };
}
