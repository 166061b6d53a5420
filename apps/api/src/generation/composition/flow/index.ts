import { archwayLayout } from './archwayLayout';
import { bannerLayout } from './bannerLayout';
import { cardLayout } from './cardLayout';
import type { FlowLayout } from './flowLayout';
import { showcaseLayout } from './showcaseLayout';
import { sideCardLayout } from './sideCardLayout';
import { towerLayout } from './towerLayout';

/** Stored compositions refer to these ids. */
export const FLOW_LAYOUTS: Record<string, FlowLayout> = {
  'flow-archway': archwayLayout,
  'flow-banner': bannerLayout,
  'flow-card': cardLayout,
  'flow-showcase': showcaseLayout,
  'flow-side-card': sideCardLayout,
  'flow-tower': towerLayout,
};
