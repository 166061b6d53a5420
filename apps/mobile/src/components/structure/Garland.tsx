import { Image } from 'expo-image';

import garland from '../../../assets/images/garland.webp';

export function Garland() {
  return <Image source={garland} style={{ width: '100%', aspectRatio: 390 / 52 }} />;
}
