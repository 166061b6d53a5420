import type { Area, Scene } from '../appDriver';
import type { Variant } from '../variants';
import { ASSISTANT } from './assistant';
import { BRAND_KIT } from './brandKit';
import { CREATE_WITH_AI } from './createWithAi';
import { EXPORTS } from './exports';
import { FESTIVAL_CALENDAR } from './festivalCalendar';
import { HOME } from './home';
import { MY_DESIGNS } from './myDesigns';
import { ONBOARDING } from './onboarding';
import { POSTER_EDITOR } from './posterEditor';
import { PROFILE } from './profile';
import { SIGN_IN } from './signIn';
import { STORE } from './store';
import { SYNC_NOTICES } from './syncNotices';
import { TEMPLATE_BROWSER } from './templateBrowser';
import { VIDEO_EDITOR } from './videoEditor';

export const AREAS: Record<string, Area> = {
  signIn: SIGN_IN,
  onboarding: ONBOARDING,
  home: HOME,
  festivalCalendar: FESTIVAL_CALENDAR,
  templateBrowser: TEMPLATE_BROWSER,
  createWithAi: CREATE_WITH_AI,
  assistant: ASSISTANT,
  posterEditor: POSTER_EDITOR,
  videoEditor: VIDEO_EDITOR,
  exports: EXPORTS,
  myDesigns: MY_DESIGNS,
  syncNotices: SYNC_NOTICES,
  profile: PROFILE,
  brandKit: BRAND_KIT,
  store: STORE,
};

export function getScenes(area: Area, variant: Variant): Record<string, Scene> {
  return { ...area.filledScenes, ...(variant.hasEveryState ? area.otherScenes : {}) };
}
