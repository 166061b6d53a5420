import type { Layout } from '../composition/layout';
import { archLayout } from './arch';
import { archPortraitLayout } from './archPortrait';
import { cameoLayout } from './cameo';
import { coverStoryLayout } from './coverStory';
import { curvedSplitLayout } from './curvedSplit';
import { diagonalLayout } from './diagonal';
import { editorialLayout } from './editorial';
import { flatLayLayout } from './flatLay';
import { greetingCardLayout } from './greetingCard';
import { invitationLayout } from './invitation';
import { landmarkLayout } from './landmark';
import { landscapeLayout } from './landscape';
import { medallionLayout } from './medallion';
import { menuBoardLayout } from './menuBoard';
import { numberedListLayout } from './numberedList';
import { photoSlotLayout } from './photoSlot';
import { plaqueLayout } from './plaque';
import { podiumLayout } from './podium';
import { priceListLayout } from './priceList';
import { productPanelLayout } from './productPanel';
import { quoteBubbleLayout } from './quoteBubble';
import { quoteHorizonLayout } from './quoteHorizon';
import { quoteStatementLayout } from './quoteStatement';
import { rateCardLayout } from './rateCard';
import { risingHeroLayout } from './risingHero';
import { roleCardsLayout } from './roleCards';
import { roundPortraitLayout } from './roundPortrait';
import { skylineLayout } from './skyline';
import { splitLayout } from './split';
import { spotlightLayout } from './spotlight';
import { ticketLayout } from './ticket';

export const LAYOUTS: Record<string, Layout> = {
  'arch-portrait': archPortraitLayout,
  arch: archLayout,
  cameo: cameoLayout,
  'cover-story': coverStoryLayout,
  'curved-split': curvedSplitLayout,
  diagonal: diagonalLayout,
  editorial: editorialLayout,
  'flat-lay': flatLayLayout,
  'greeting-card': greetingCardLayout,
  invitation: invitationLayout,
  landmark: landmarkLayout,
  landscape: landscapeLayout,
  medallion: medallionLayout,
  'menu-board': menuBoardLayout,
  'numbered-list': numberedListLayout,
  'photo-slot': photoSlotLayout,
  plaque: plaqueLayout,
  podium: podiumLayout,
  'price-list': priceListLayout,
  'product-panel': productPanelLayout,
  'quote-bubble': quoteBubbleLayout,
  'quote-horizon': quoteHorizonLayout,
  'quote-statement': quoteStatementLayout,
  'rate-card': rateCardLayout,
  'rising-hero': risingHeroLayout,
  'role-cards': roleCardsLayout,
  'round-portrait': roundPortraitLayout,
  skyline: skylineLayout,
  split: splitLayout,
  spotlight: spotlightLayout,
  ticket: ticketLayout,
};
