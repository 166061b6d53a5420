import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BrandKit } from '../../../../api/types';
import { BrandKitSummary } from '../../../../components/brand/BrandKitSummary';
import { CheckMark } from '../../../../components/catalog/CheckMark';
import { containsEveryWord } from '../../../../components/catalog/searchByName';
import { AnnouncedText } from '../../../../components/controls/AnnouncedText';
import { Button } from '../../../../components/controls/Button';
import { SearchField } from '../../../../components/controls/SearchField';
import { Text } from '../../../../components/controls/Text';
import { TextLink } from '../../../../components/controls/TextLink';
import { Touchable } from '../../../../components/controls/Touchable';
import { useBrandKits } from '../../../../hooks/useBrandKits';
import { KitList } from './KitList';

const MIN_SEARCHABLE_KIT_COUNT = 7;
const RESERVED_HEIGHT = 380;

type KitOptionProps = { brandKit: BrandKit; isSelected: boolean; onToggle: () => void };

function KitOption({ brandKit, isSelected, onToggle }: KitOptionProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={brandKit.name}
      aria-checked={isSelected}
      className="min-h-16 flex-row items-center gap-3 bg-surface py-2 pl-3 pr-4"
      onPress={onToggle}
    >
      <BrandKitSummary brandKit={brandKit} isDefault={false} />
      {isSelected ? (
        <CheckMark size={24} />
      ) : (
        <View className="size-6 rounded-full border border-outlineInput" />
      )}
    </Touchable>
  );
}

type KitChooserProps = { isBrandHidden: boolean; onConfirm: (brandKits: BrandKit[]) => void };

/** Starts with every kit selected. */
export function KitChooser({ isBrandHidden, onConfirm }: KitChooserProps) {
  const { t } = useTranslation();
  const brandKits = useBrandKits().data ?? [];
  const [selectedIds, setSelectedIds] = useState(() => brandKits.map(({ id }) => id));
  const [query, setQuery] = useState('');
  const selectedKits = brandKits.filter(({ id }) => selectedIds.includes(id));
  const listedKits = brandKits.filter(({ name }) => containsEveryWord(name, query));
  const listedIds = listedKits.map(({ id }) => id);
  const areAllSelected = listedIds.every((id) => selectedIds.includes(id));
  const count = selectedKits.length;

  function setSelected(ids: string[], isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    setSelectedIds(isSelected ? [...otherIds, ...ids] : otherIds);
  }

  return (
    <>
      {brandKits.length >= MIN_SEARCHABLE_KIT_COUNT && (
        <SearchField
          label={t('export.allBrands.search')}
          inputComponent={BottomSheetTextInput}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View className="min-h-touch flex-row items-center justify-between gap-3">
        <AnnouncedText variant="label" className="shrink">
          {t('export.allBrands.selectedCount', { selected: count, total: brandKits.length })}
        </AnnouncedText>
        {listedKits.length > 0 && (
          <TextLink
            label={t(areAllSelected ? 'export.allBrands.clear' : 'export.allBrands.selectAll')}
            onPress={() => setSelected(listedIds, !areAllSelected)}
          />
        )}
      </View>
      <KitList reservedHeight={RESERVED_HEIGHT}>
        {listedKits.map((brandKit) => (
          <KitOption
            key={brandKit.id}
            brandKit={brandKit}
            isSelected={selectedIds.includes(brandKit.id)}
            onToggle={() => setSelected([brandKit.id], !selectedIds.includes(brandKit.id))}
          />
        ))}
        {listedKits.length === 0 && (
          <Text color="textSecondary" className="bg-surface px-4 py-6 text-center">
            {t('export.allBrands.noMatch')}
          </Text>
        )}
      </KitList>
      {isBrandHidden && (
        <Text variant="detail" color="textSecondary" className="mt-3 text-center">
          {t('export.allBrands.brandHidden')}
        </Text>
      )}
      <Button
        label={
          count > 0 ? t('export.allBrands.start', { count }) : t('export.allBrands.chooseBrand')
        }
        isDisabled={count === 0}
        className="mt-4"
        onPress={() => onConfirm(selectedKits)}
      />
    </>
  );
}
