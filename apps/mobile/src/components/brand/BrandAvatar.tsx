import { getReadableTextColor, parseMediaPath } from '@toran/design';
import { Image } from 'expo-image';
import { View } from 'react-native';

import type { BrandKit } from '../../api/types';
import { useImageUri } from '../../hooks/useImageUri';
import { colors } from '../../theme/tokens';
import { Text } from '../controls/Text';

/** Returns the first letter, with its marks, of the first two words of `name`. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

type LogoImageProps = { logoPath: string };

export function LogoImage({ logoPath }: LogoImageProps) {
  const uri = useImageUri(parseMediaPath(logoPath)).data;
  return <Image source={uri} contentFit="contain" style={{ width: '100%', height: '100%' }} />;
}

type BrandAvatarProps = {
  brandKit: Pick<BrandKit, 'name' | 'logoPath' | 'primaryColor'>;
  size: number;
};

export function BrandAvatar({ brandKit, size }: BrandAvatarProps) {
  const { name, logoPath, primaryColor } = brandKit;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: logoPath ? colors.surface : primaryColor,
      }}
    >
      {logoPath ? (
        <LogoImage logoPath={logoPath} />
      ) : (
        <Text
          variant="heading"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ color: getReadableTextColor(primaryColor), fontSize: size * 0.38 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
