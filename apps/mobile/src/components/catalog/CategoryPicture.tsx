import { Image } from 'expo-image';
import { View } from 'react-native';

import agriculture from '../../../assets/categories/agriculture.webp';
import automotive from '../../../assets/categories/automotive.webp';
import clinic from '../../../assets/categories/clinic.webp';
import clothing from '../../../assets/categories/clothing.webp';
import coaching from '../../../assets/categories/coaching.webp';
import construction from '../../../assets/categories/construction.webp';
import electronics from '../../../assets/categories/electronics.webp';
import fitness from '../../../assets/categories/fitness.webp';
import general from '../../../assets/categories/general.webp';
import grocery from '../../../assets/categories/grocery.webp';
import homeServices from '../../../assets/categories/home-services.webp';
import jewellery from '../../../assets/categories/jewellery.webp';
import pharmacy from '../../../assets/categories/pharmacy.webp';
import professionalServices from '../../../assets/categories/professional-services.webp';
import realEstate from '../../../assets/categories/real-estate.webp';
import restaurant from '../../../assets/categories/restaurant.webp';
import salon from '../../../assets/categories/salon.webp';
import startupAgency from '../../../assets/categories/startup-agency.webp';
import sweetsBakery from '../../../assets/categories/sweets-bakery.webp';
import travel from '../../../assets/categories/travel.webp';
import wholesale from '../../../assets/categories/wholesale.webp';
import { colors, type ColorToken } from '../../theme/tokens';

type Picture = { source: number; background: ColorToken };

const GENERAL_PICTURE: Picture = { source: general, background: 'infoSubtle' };

const PICTURES: Record<string, Picture> = {
  agriculture: { source: agriculture, background: 'successSubtle' },
  automotive: { source: automotive, background: 'errorSubtle' },
  clinic: { source: clinic, background: 'infoSubtle' },
  clothing: { source: clothing, background: 'accentSubtle' },
  coaching: { source: coaching, background: 'successSubtle' },
  construction: { source: construction, background: 'accentSubtle' },
  electronics: { source: electronics, background: 'infoSubtle' },
  fitness: { source: fitness, background: 'errorSubtle' },
  grocery: { source: grocery, background: 'successSubtle' },
  'home-services': { source: homeServices, background: 'accentSubtle' },
  jewellery: { source: jewellery, background: 'secondarySubtle' },
  pharmacy: { source: pharmacy, background: 'successSubtle' },
  'professional-services': { source: professionalServices, background: 'errorSubtle' },
  'real-estate': { source: realEstate, background: 'infoSubtle' },
  restaurant: { source: restaurant, background: 'accentSubtle' },
  salon: { source: salon, background: 'secondarySubtle' },
  'startup-agency': { source: startupAgency, background: 'infoSubtle' },
  'sweets-bakery': { source: sweetsBakery, background: 'secondarySubtle' },
  travel: { source: travel, background: 'infoSubtle' },
  wholesale: { source: wholesale, background: 'accentSubtle' },
};

type CategoryPictureProps = { categoryId: string; size: number };

/** A category without a bundled picture gets that of the general category. */
export function CategoryPicture({ categoryId, size }: CategoryPictureProps) {
  const { source, background } = PICTURES[categoryId] ?? GENERAL_PICTURE;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Image source={source} style={{ width: '66%', height: '66%' }} />
    </View>
  );
}
