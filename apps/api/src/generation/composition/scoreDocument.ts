import { getCanvasSize, type DesignDocument, type TextLayer, type TextRole } from '@toran/design';
import { getSubjectBox } from '../../catalog/composition/artworkLayers';
import { measureCopyWidth } from '../../catalog/content/copyLimits';
import type { Content } from '../../catalog/content/loadContent';
import type { Wording } from '../posterBrief';
import { DETAIL_CARD_ID } from './flow/detailCard';

/** Each measure earns its whole weight at its target. Sizes are in canvas units. */
const MEASURES = {
  headlineSize: { target: 130, weight: 3 },
  heroShare: { target: 0.2, weight: 4 },
  figureSize: { target: 120, weight: 2 },
  detailSize: { target: 38, weight: 3 },
  shownShare: { target: 1, weight: 2 },
  cardTextShare: { target: 0.16, weight: 3 },
  /** The inverse of the most lines in one text: a tall, narrow paragraph is hard to read. */
  inverseLineCount: { target: 1 / 6, weight: 3 },
  /** The same for the items of a list, each of which reads best on one line. */
  inverseItemLineCount: { target: 1, weight: 4 },
};

const DETAIL_ROLES: TextRole[] = ['body', 'listItem', 'date', 'note'];

function listSizes(texts: TextLayer[], roles: TextRole[]): number[] {
  return texts.filter(({ role }) => roles.includes(role)).map(({ fontSize }) => fontSize);
}

/** The fraction of the canvas that the solid part of the hero covers. A frame counts in full. */
function getHeroShare(content: Content, { aspect, scenes: [{ layers }] }: DesignDocument): number {
  if (layers.some(({ id }) => id === 'frame')) {
    return MEASURES.heroShare.target;
  }
  const layer = layers.find(({ id }) => id === 'hero');
  const source = layer?.kind === 'image' ? layer.source : null;
  const hero = source?.kind === 'artwork' ? content.artwork[source.artworkId] : undefined;
  if (!layer || !hero) {
    return 0;
  }
  const subject = getSubjectBox(hero);
  const canvas = getCanvasSize(aspect);
  const subjectArea = subject.width * subject.height * (layer.width / hero.width) ** 2;
  return subjectArea / (canvas.width * canvas.height);
}

/** The fraction of the card of a flow layout that its text covers. */
function getCardTextShare({ scenes: [{ layers }] }: DesignDocument, texts: TextLayer[]): number {
  const card = layers.find(({ id }) => id === DETAIL_CARD_ID);
  if (!card) {
    return Infinity;
  }
  const textArea = texts
    .filter(({ x, y }) => x >= card.x && x < card.x + card.width && y >= card.y)
    .reduce(
      (area, { text, fontSize }) =>
        area + measureCopyWidth(text.replaceAll('\n', ' ')) * fontSize ** 2,
      0,
    );
  return textArea / (card.width * card.height);
}

function getInverseLineCount(texts: TextLayer[]): number {
  return 1 / Math.max(1, ...texts.map(({ text }) => text.split('\n').length));
}

function normalizeText(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

function getShownShare(texts: TextLayer[], { copy }: Wording): number {
  const shownTexts = texts.map(({ text }) => normalizeText(text));
  const { eyebrow, subheadline, body, callToAction, items } = copy;
  const lines = [eyebrow, subheadline, body, callToAction, items[0]].flatMap((line) => line ?? []);
  const omittedLines = lines.filter(
    (line) => !shownTexts.some((text) => text.includes(normalizeText(line))),
  );
  return 1 - omittedLines.length / Math.max(1, lines.length);
}

/** Predicts how good a poster looks: a large headline, hero and price, and little omitted copy. */
export function scoreDocument(
  content: Content,
  document: DesignDocument,
  wording: Wording,
): number {
  const texts = document.scenes[0].layers.filter((layer) => layer.kind === 'text');
  const detailSizes = listSizes(texts, DETAIL_ROLES);
  const values: Record<keyof typeof MEASURES, number> = {
    headlineSize: wording.copy.quote ? Infinity : Math.min(...listSizes(texts, ['headline'])),
    heroShare: getHeroShare(content, document),
    figureSize: wording.copy.offer
      ? Math.max(0, ...listSizes(texts, ['price', 'discount']))
      : Infinity,
    detailSize: Math.min(...detailSizes),
    shownShare: getShownShare(texts, wording),
    cardTextShare: getCardTextShare(document, texts),
    inverseLineCount: getInverseLineCount(texts),
    inverseItemLineCount: getInverseLineCount(texts.filter(({ role }) => role === 'listItem')),
  };
  return (Object.keys(MEASURES) as (keyof typeof MEASURES)[]).reduce((score, name) => {
    const { target, weight } = MEASURES[name];
    return score + weight * Math.min(1, values[name] / target);
  }, 0);
}
