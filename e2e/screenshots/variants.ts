import type { BrandKitInput } from '../../apps/mobile/src/api/types';
import type { InterfaceLanguage } from '../../apps/mobile/src/i18n/languages';

export type Variant = {
  name: string;
  language: InterfaceLanguage;
  /** False selects only the filled scenes. */
  hasEveryState: boolean;
  /** The phone's font size setting, as a multiplier. */
  fontScale?: number;
  brandKit: Partial<BrandKitInput> & { name: string };
  otherBrandNames: string[];
  designTitles: string[];
  prompt: string;
  email: string;
};

export const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
] as const;

function repeatToLength(text: string, length: number): string {
  return `${text} `.repeat(length).slice(0, length).replace(/ $/, 's');
}

const ENGLISH: Variant = {
  name: 'english',
  language: 'en',
  hasEveryState: true,
  brandKit: { name: 'Malli Cafe', tagline: 'Fresh every morning' },
  otherBrandNames: ['Meera Salon', 'Udaan Classes'],
  designTitles: ['Breakfast offer', 'Sunday special', 'Weekend video'],
  prompt: 'Masala dosa at ₹49 this Sunday',
  email: 'owner@example.com',
};

/** Each name has the maximum length that its form accepts. */
const LONG_NAMES: Variant = {
  name: 'long-names',
  language: 'en',
  hasEveryState: false,
  brandKit: {
    name: repeatToLength('Sri Venkateswara Mahalakshmi Vegetarian Family Restaurant', 60),
    address: repeatToLength('Shop 14, Ground Floor, Annapoorneshwari Complex, Madurai,', 160),
    tagline: repeatToLength('Wholesome Chettinad meals made fresh every morning', 80),
    email: 'reservations.and.catering@srivenkateswaramahalakshmi.example',
    website: 'https://srivenkateswaramahalakshmi.example/branches/madurai/weekend-menu',
  },
  otherBrandNames: [
    repeatToLength('Meenakshi Sundareswarar Bridal Makeover and Wellness Studio', 60),
    'W'.repeat(60),
  ],
  designTitles: [
    repeatToLength('Breakfast offer for families and working women', 80),
    'W'.repeat(80),
    repeatToLength('Weekend video for every branch and WhatsApp group', 80),
  ],
  prompt: repeatToLength('Masala dosa with filter coffee at ₹49 this Sunday for the family.', 500),
  email: `${'reservations.and.catering'.repeat(2)}@srivenkateswaramahalakshmi.example`,
};

/** Malayalam has the longest labels. */
const MALAYALAM: Variant = {
  name: 'malayalam',
  language: 'ml',
  hasEveryState: false,
  brandKit: { name: 'മുല്ല ഭക്ഷണശാല', address: 'എം.ജി. റോഡ്, തിരുവനന്തപുരം' },
  otherBrandNames: ['മീര സലൂൺ', 'ഉദയം ക്ലാസുകൾ'],
  designTitles: ['പ്രഭാതഭക്ഷണ ഓഫർ', 'ഞായറാഴ്ച സ്പെഷ്യൽ', 'വാരാന്ത്യ വീഡിയോ'],
  prompt: 'ഈ ഞായറാഴ്ച മസാല ദോശ ₹49',
  email: 'owner@example.com',
};

const LARGE_FONT: Variant = { ...ENGLISH, name: 'font-130', fontScale: 1.3, hasEveryState: false };
const LARGEST_FONT: Variant = { ...ENGLISH, name: 'font-200', fontScale: 2 };

export const VARIANTS = [ENGLISH, LONG_NAMES, MALAYALAM, LARGE_FONT, LARGEST_FONT];
