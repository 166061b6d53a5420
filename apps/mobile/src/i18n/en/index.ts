import ai from './ai.json';
import assistant from './assistant.json';
import brand from './brand.json';
import common from './common.json';
import credits from './credits.json';
import designCopy from './designCopy.json';
import editor from './editor.json';
import exportSheet from './export.json';
import festivalCalendar from './festivalCalendar.json';
import home from './home.json';
import language from './language.json';
import legal from './legal.json';
import musicTitles from './musicTitles.json';
import myDesigns from './myDesigns.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import qrCode from './qrCode.json';
import signIn from './signIn.json';
import store from './store.json';
import sync from './sync.json';
import templates from './templates.json';
import video from './video.json';

export const en = {
  ai,
  assistant,
  brand,
  common,
  credits,
  designCopy,
  editor,
  export: exportSheet,
  festivalCalendar,
  home,
  language,
  legal,
  musicTitles,
  myDesigns,
  onboarding,
  profile,
  qrCode,
  signIn,
  store,
  sync,
  templates,
  video,
};
