import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '../../api/types';
import { CategoryPicture } from '../../components/catalog/CategoryPicture';
import { TileGrid } from '../../components/catalog/TileGrid';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { SectionHeader } from '../../components/structure/SectionHeader';
import { getLocalName } from '../../i18n/names';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';
import { CardRow } from './CardRow';

type BusinessStripProps = { categories: Category[] };

/** A row of shortcuts to the template browser. "See all" shows the same shortcuts in a sheet. */
export function BusinessStrip({ categories }: BusinessStripProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('home.businesses');

  function openTemplates(categoryId: string): void {
    setIsSheetOpen(false);
    navigation.navigate('TemplateBrowser', { filter: { categoryId } });
  }

  function renderShortcut(category: Category): ReactElement {
    return (
      <Touchable
        aria-label={getLocalName(category)}
        className="min-w-[68px] items-center gap-1.5"
        onPress={() => openTemplates(category.id)}
      >
        <CategoryPicture categoryId={category.id} size={64} />
        <Text
          variant="tabLabel"
          className="text-center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={{ fontSize: 12 }}
        >
          {getLocalName(category)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className="pb-2.5">
      <SectionHeader title={title} onSeeAll={() => setIsSheetOpen(true)} />
      <CardRow items={categories} renderItem={({ item }) => renderShortcut(item)} />
      <BottomSheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <TileGrid columnCount={3}>
          {categories.map((category) => (
            <View key={category.id} className="grow">
              {renderShortcut(category)}
            </View>
          ))}
        </TileGrid>
      </BottomSheet>
    </View>
  );
}
