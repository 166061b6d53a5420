import type { Layout } from '../composition/layout';
import { archLayout } from './arch';
import { diagonalLayout } from './diagonal';
import { flatLayLayout } from './flatLay';
import { landmarkLayout } from './landmark';
import { landscapeLayout } from './landscape';
import { medallionLayout } from './medallion';
import { photoSlotLayout } from './photoSlot';
import { plaqueLayout } from './plaque';
import { priceListLayout } from './priceList';
import { risingHeroLayout } from './risingHero';
import { roleCardsLayout } from './roleCards';
import { skylineLayout } from './skyline';
import { splitLayout } from './split';
import { spotlightLayout } from './spotlight';

export const LAYOUTS: Record<string, Layout> = {
  arch: archLayout,
  diagonal: diagonalLayout,
  'flat-lay': flatLayLayout,
  landmark: landmarkLayout,
  landscape: landscapeLayout,
  medallion: medallionLayout,
  'photo-slot': photoSlotLayout,
  plaque: plaqueLayout,
  'price-list': priceListLayout,
  'rising-hero': risingHeroLayout,
  'role-cards': roleCardsLayout,
  skyline: skylineLayout,
  split: splitLayout,
  spotlight: spotlightLayout,
};
