import { detectScript, getReadableTextColor, parseMediaPath } from '@toran/design';
import { Image } from 'expo-image';
import { View } from 'react-native';

import type { BrandKit } from '../../api/types';
import { useImageUri } from '../../hooks/useImageUri';
import { colors } from '../../theme/tokens';
import { Text } from '../controls/Text';

/** A letter with its marks, and with the letters that a virama joins to it. */
const SYLLABLE_PATTERN =
  /[\p{L}\p{N}](?:[\u094d\u09cd\u0a4d\u0acd\u0b4d\u0c4d\u0ccd\u0d4d]\p{L}|\p{M})*/u;

/** Returns two Latin initials, or one syllable of another script, where two would join or overflow. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(SYLLABLE_PATTERN) ?? []);
  const initialCount = detectScript(name) === 'latin' ? 2 : 1;
  return initials.slice(0, initialCount).join('').toUpperCase();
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
