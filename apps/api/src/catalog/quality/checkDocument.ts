import {
  EMOJI_FONT_ID,
  getBrandZones,
  getCanvasSize,
  getChannelContrastRatio,
  parseChannels,
  type DesignDocument,
  type Scene,
  type TextLayer,
  type TextRole,
} from '@toran/design';
import type { LoadImage } from '../../rendering';
import { createArtworkLoader } from '../artworkLoader';
import { MIN_FONT_SIZE } from '../composition/fitText';
import { STORY_SAFE_MARGIN } from '../composition/page';
import {
  createBackgroundSampler,
  SAMPLE_IMAGE_WIDTH,
  type BackgroundSample,
} from './backgroundSamples';
import { doFramesOverlap, listCorners, measureTextLayer, type MeasuredText } from './textGeometry';

type TextContext = MeasuredText & {
  document: DesignDocument;
  otherTexts: MeasuredText[];
  samples: BackgroundSample[];
  maxFailingShare: number;
};

const EDGE_MARGIN = 32;
const MIN_SPARE_WIDTH_RATIO = 1.04;
const MIN_CONTRAST = 4.5;
const MIN_HEADLINE_CONTRAST = 3;
/** A price, a discount or a name of at least this size dominates the poster, as a headline does. */
const MIN_FIGURE_HEADLINE_SIZE = 64;
const FIGURE_ROLES: TextRole[] = ['price', 'discount', 'personName'];
/** The share of a text's area that may fail, such as a speck or the corner of its bounding box. */
const MAX_FAILING_SHARE = 0.02;

function isHeadline({ role, fontSize }: TextLayer): boolean {
  return (
    role === 'headline' || (FIGURE_ROLES.includes(role) && fontSize >= MIN_FIGURE_HEADLINE_SIZE)
  );
}

/** A blank text has no glyph frame to compare. */
function hasVisibleGlyphs({ layout }: MeasuredText): boolean {
  return layout.lines.some((line) => line.runs.length > 0);
}

function isFailingShare(
  { samples, maxFailingShare }: TextContext,
  isFailing: (sample: BackgroundSample) => boolean,
): boolean {
  return samples.filter(isFailing).length > samples.length * maxFailingShare;
}

/** Each rule returns true for a text that breaks it. */
const RULES = {
  overflowsBox: ({ layer, layout }) =>
    layout.fontSize < layer.fontSize ||
    layout.lines.length !== layer.text.split('\n').length ||
    layout.lines.some((line) => line.width * MIN_SPARE_WIDTH_RATIO > layer.width),
  outsideSafeArea: ({ glyphFrame, document: { aspect } }) => {
    const { width, height } = getCanvasSize(aspect);
    const verticalMargin = aspect === '9:16' ? STORY_SAFE_MARGIN : EDGE_MARGIN;
    return listCorners(glyphFrame).some(
      ({ x, y }) =>
        Math.min(x, width - x) < EDGE_MARGIN || Math.min(y, height - y) < verticalMargin,
    );
  },
  overlapsText: ({ glyphFrame, otherTexts }) =>
    otherTexts.some((other) => doFramesOverlap(glyphFrame, other.glyphFrame)),
  overlapsBrand: ({ glyphFrame, document }) =>
    getBrandZones(document.brandOverlay, document.aspect).some((zone) =>
      doFramesOverlap(glyphFrame, { ...zone, rotation: 0 }),
    ),
  overlapsIllustration: (context) => isFailingShare(context, (sample) => sample.isOnIllustration),
  // A character that no bundled font has falls back to the emoji font.
  missingGlyph: ({ layout }) =>
    layout.lines
      .flatMap((line) => line.runs)
      .some((run) => run.fontId === EMOJI_FONT_ID && !/\p{Emoji}/u.test(run.text)),
  tooSmall: ({ layout }) => layout.fontSize < MIN_FONT_SIZE,
  lowContrast: (context) => {
    const { layer } = context;
    const textChannels = parseChannels(layer.color);
    const minContrast = isHeadline(layer) ? MIN_HEADLINE_CONTRAST : MIN_CONTRAST;
    return isFailingShare(
      context,
      (sample) => getChannelContrastRatio(textChannels, sample.rgb) < minContrast,
    );
  },
} satisfies Record<string, (context: TextContext) => boolean>;

type QualityFault = { rule: keyof typeof RULES; layerId: string };

const RULE_NAMES = Object.keys(RULES) as QualityFault['rule'][];

const loadSampleArtwork = createArtworkLoader(SAMPLE_IMAGE_WIDTH);

async function checkScene(
  document: DesignDocument,
  scene: Scene,
  loadImage: LoadImage,
  maxFailingShare: number,
): Promise<QualityFault[]> {
  const sampleBackground = await createBackgroundSampler(scene, document.aspect, loadImage);
  const texts = scene.layers
    .filter((layer) => layer.kind === 'text')
    .map(measureTextLayer)
    .filter(hasVisibleGlyphs);
  return texts.flatMap((text) => {
    const otherTexts = texts.filter((other) => other !== text);
    const samples = sampleBackground(text.glyphFrame);
    const context = { ...text, document, otherTexts, samples, maxFailingShare };
    return RULE_NAMES.filter((rule) => RULES[rule](context)).map((rule) => ({
      rule,
      layerId: text.layer.id,
    }));
  });
}

/** Returns each rule that a text of `document` breaks. A finished poster breaks none. */
export async function checkDocument(
  document: DesignDocument,
  loadImage: LoadImage = loadSampleArtwork,
  maxFailingShare = MAX_FAILING_SHARE,
): Promise<QualityFault[]> {
  const faults = document.scenes.map((scene) =>
    checkScene(document, scene, loadImage, maxFailingShare),
  );
  return (await Promise.all(faults)).flat();
}
