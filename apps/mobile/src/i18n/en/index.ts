import brand from './brand.json';
import common from './common.json';
import editor from './editor.json';
import exportSheet from './export.json';
import home from './home.json';
import myDesigns from './myDesigns.json';
import onboarding from './onboarding.json';
import signIn from './signIn.json';
import templates from './templates.json';

export const en = {
  brand,
  common,
  editor,
  export: exportSheet,
  home,
  myDesigns,
  onboarding,
  signIn,
  templates,
};
