import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TileGrid } from '../../components/catalog/TileGrid';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { SectionHeader } from '../../components/structure/SectionHeader';
import type { RootStackParamList } from '../../navigation/types';
import { CardRow } from './CardRow';

type OpenTemplates = (params: RootStackParamList['TemplateBrowser']) => void;

type ShortcutSectionProps<TItem> = {
  title: string;
  items: TItem[];
  sheetColumnCount: number;
  renderShortcut: (item: TItem, index: number, openTemplates: OpenTemplates) => ReactNode;
};

/** A row of shortcuts to the template browser. "See all" shows the same shortcuts in a sheet. */
export function ShortcutSection<TItem extends { id: string }>(props: ShortcutSectionProps<TItem>) {
  const { title, items, sheetColumnCount, renderShortcut } = props;
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openTemplates: OpenTemplates = (params) => {
    setIsSheetOpen(false);
    navigation.navigate('TemplateBrowser', params);
  };

  return (
    <View className="pb-2.5">
      <SectionHeader title={title} onSeeAll={() => setIsSheetOpen(true)} />
      <CardRow
        items={items}
        renderItem={({ item, index }) => <>{renderShortcut(item, index, openTemplates)}</>}
      />
      <BottomSheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <TileGrid columnCount={sheetColumnCount}>
          {items.map((item, index) => (
            <View key={item.id}>{renderShortcut(item, index, openTemplates)}</View>
          ))}
        </TileGrid>
      </BottomSheet>
    </View>
  );
}
