import { getReadableTextColor, parseMediaPath } from '@toran/design';
import { Image } from 'expo-image';
import { View } from 'react-native';

import type { BrandKit } from '../../api/types';
import { useImageUri } from '../../hooks/useImageUri';
import { colors } from '../../theme/tokens';
import { Text } from '../controls/Text';
import { getInitials } from './getInitials';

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
