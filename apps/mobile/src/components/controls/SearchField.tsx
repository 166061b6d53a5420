import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

type SearchFieldProps = Omit<InputProps, 'style' | 'variant' | 'placeholder'> & {
  /** Also the placeholder. */
  label: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, className = '', ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View className={`min-h-12 flex-row items-center rounded-full bg-surfaceInset ${className}`}>
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" size={21} color="textSecondary" />
      </View>
      <Input
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        placeholder={label}
        variant="body"
        style={{ flex: 1, alignSelf: 'stretch', paddingLeft: 46, paddingRight: 8 }}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="xmark"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
