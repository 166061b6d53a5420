import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';

/** Looks like a search field, and opens the template browser with the keyboard up. */
export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('home.search')}
      className="mx-screenInset mb-2 mt-1 min-h-12 flex-row items-center gap-[9px] rounded-full bg-surfaceInset px-4 py-1.5"
      onPress={() => navigation.navigate('TemplateBrowser', { focusesSearch: true })}
    >
      <Icon name="search" size={21} color="textSecondary" />
      <Text color="textTertiary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="shrink">
        {t('home.search')}
      </Text>
    </Touchable>
  );
}
