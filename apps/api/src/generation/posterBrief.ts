import type { Aspect, Color, LanguageCode } from '@toran/design';
import type { ContentType, Copy, CopyField } from '../catalog/content/schemas';

export const POSTER_STYLES = [
  'festive',
  'bold',
  'elegant',
  'classic',
  'playful',
  'minimal',
] as const;

export type PosterRequest = {
  prompt: string;
  categoryId: string;
  /** The language of the poster, which may differ from that of the prompt. */
  language: LanguageCode;
  style: (typeof POSTER_STYLES)[number];
  aspect: Aspect;
  /** The primary colour of the user's brand kit. */
  brandColor: Color | null;
};

export type MessageLine = { role: 'body' | 'price' | 'discount'; text: string };

/** One way to say what the prompt asks for. Each wording of a brief carries every fact. */
export type Wording = {
  /** Fields hold the owner's words, so they may be wider than the catalog's copy limits. */
  copy: Copy;
  /** The fields of `copy` that carry a fact. A layout may omit the others, except the headline. */
  factFields: CopyField[];
  /** Prices and discounts besides `copy.offer`, with their words: "Starting ₹499". */
  extraOffers: { role: 'price' | 'discount'; text: string }[];
  /** Facts that fit no field of `copy`, such as a phone number or a condition. One line each. */
  notes: string[];
  /** The owner's message, line by line. Layouts keep the lines together, in order and at one size. */
  messageLines?: MessageLine[];
};

/** What the prompt says about the look. None of it appears as copy. */
export type DesignHints = {
  /** The colours that the prompt names, the main one first. */
  colors: Color[];
  /** A style that the prompt names, which overrides that of the request. */
  style: PosterRequest['style'] | null;
  /** True if the prompt speaks of a death, which overrides every style. */
  isMourning?: boolean;
};

/** What a poster says and shows, apart from its layout. */
export type PosterBrief = {
  contentType: ContentType;
  occasionId: string | null;
  /** The hero illustrations of the products and subjects that the prompt names, best first. */
  heroIds: string[];
  /** At least one, best first. */
  wordings: Wording[];
  designHints: DesignHints;
};

/** Interprets a prompt and writes its copy. Another `seed` selects other phrasing. */
export type BriefWriter = {
  writeBrief: (request: PosterRequest, seed: string) => Promise<PosterBrief>;
};
