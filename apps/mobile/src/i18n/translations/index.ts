import { en } from '../en';
import type { InterfaceLanguage } from '../languages';
import bn from './bn.json';
import gu from './gu.json';
import hi from './hi.json';
import kn from './kn.json';
import ml from './ml.json';
import mr from './mr.json';
import pa from './pa.json';
import ta from './ta.json';
import te from './te.json';

export const TRANSLATIONS: Record<InterfaceLanguage, object> = {
  en,
  hi,
  ta,
  te,
  kn,
  ml,
  bn,
  mr,
  gu,
  pa,
};
