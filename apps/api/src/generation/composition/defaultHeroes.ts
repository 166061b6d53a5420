import type { ContentType } from '../../catalog/content/schemas';

/** Content types whose subject is the message itself, and not what the shop sells. */
const CONTENT_TYPE_HERO_IDS: Partial<Record<ContentType, string[]>> = {
  notice: ['megaphone-and-bell', 'clock-and-calendar'],
  birthday: ['birthday-cake-and-candles', 'birthday-gifts-and-balloons'],
  anniversary: ['gold-balloons-and-party-hats', 'shop-front-with-ribbon'],
  quote: ['mountain-path-at-sunrise', 'sapling-in-clay-pot', 'open-book-and-lamp'],
  hiring: ['magnifier-over-resumes', 'megaphone-and-bell'],
  'good-morning': ['morning-tea-and-flowers', 'mountain-path-at-sunrise', 'sail-boat'],
  'good-night': ['moon-among-clouds', 'night-lantern-and-jasmine'],
  'festival-greeting': ['birthday-gifts-and-balloons', 'mithai-gift-box'],
};

/** Heroes that stand for a whole trade, so that they suit a product without an illustration. */
const CATEGORY_HERO_IDS: Record<string, string[]> = {
  agriculture: ['tractor-with-crops', 'seed-fertiliser-sprayer'],
  automotive: ['tyre-and-service-kit', 'compact-suv'],
  clinic: ['stethoscope-and-heart'],
  clothing: ['kurti-dress-rail', 'shopping-bags-and-gifts'],
  coaching: ['books-and-cap', 'study-desk-and-globe'],
  construction: ['building-and-tower-crane', 'bricks-cement-and-hard-hat'],
  electronics: ['home-appliances', 'smartphones-and-wearables'],
  fitness: ['dumbbell', 'kettlebell-and-running-shoes', 'bench-press-rack'],
  grocery: ['grocery-delivery-bag', 'rice-dal-sacks'],
  'home-services': ['open-toolbox'],
  jewellery: ['temple-necklace-bust', 'gold-bangles-ring-box'],
  pharmacy: ['first-aid-box-and-medicines'],
  'professional-services': ['calculator-and-ledgers'],
  'real-estate': ['house-keys-and-plans', 'apartment-towers'],
  restaurant: ['veg-thali'],
  salon: ['hair-dryer-and-brushes', 'cosmetics-and-spa-jars'],
  'startup-agency': ['rocket-from-laptop', 'phone-and-megaphone'],
  'sweets-bakery': ['mithai-gift-box'],
  travel: ['suitcases-and-aeroplane'],
  wholesale: ['warehouse-stacked-goods', 'pallet-cartons-trolley'],
};

const GENERAL_HERO_IDS: Partial<Record<ContentType, string[]>> = {
  offer: ['shopping-bags-and-gifts'],
  event: ['stage-and-microphone', 'clock-and-calendar'],
};

/** Returns the heroes for a prompt that names no illustrated product and no occasion. */
export function listDefaultHeroIds(contentType: ContentType, categoryId: string): string[] {
  return (
    CONTENT_TYPE_HERO_IDS[contentType] ??
    CATEGORY_HERO_IDS[categoryId] ??
    GENERAL_HERO_IDS[contentType] ?? ['shop-front-with-ribbon', 'megaphone-and-bell']
  );
}
