import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TemplateFilter } from '../../api/types';
import { TileGrid } from '../../components/catalog/TileGrid';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { SectionHeader } from '../../components/structure/SectionHeader';
import { CardRow } from './CardRow';

type ShortcutContext = {
  index: number;
  isInGrid: boolean;
  openTemplates: (filter: TemplateFilter) => void;
};

type ShortcutSectionProps<TItem> = {
  title: string;
  items: TItem[];
  sheetColumnCount: number;
  renderShortcut: (item: TItem, context: ShortcutContext) => ReactNode;
};

/** A row of shortcuts to the template browser. "See all" shows the same shortcuts in a sheet. */
export function ShortcutSection<TItem extends { id: string }>(props: ShortcutSectionProps<TItem>) {
  const { title, items, sheetColumnCount, renderShortcut } = props;
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openTemplates(filter: TemplateFilter): void {
    setIsSheetOpen(false);
    navigation.navigate('TemplateBrowser', { filter });
  }

  return (
    <View className="pb-2.5">
      <SectionHeader title={title} onSeeAll={() => setIsSheetOpen(true)} />
      <CardRow
        items={items}
        renderItem={({ item, index }) => (
          <>{renderShortcut(item, { index, isInGrid: false, openTemplates })}</>
        )}
      />
      <BottomSheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <TileGrid columnCount={sheetColumnCount}>
          {items.map((item, index) => (
            <View key={item.id} className="grow">
              {renderShortcut(item, { index, isInGrid: true, openTemplates })}
            </View>
          ))}
        </TileGrid>
      </BottomSheet>
    </View>
  );
}
