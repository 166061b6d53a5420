import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { TemplateFilter } from '../../api/types';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { useCategories } from '../../hooks/useCategories';
import { useOccasions } from '../../hooks/useOccasions';
import { useProfile } from '../../hooks/useProfile';
import { ActiveFilterChip, FilterChip } from './FilterChip';
import { FilterOptions } from './FilterOptions';
import { FILTER_KEYS, getValueNames, type FilterKey } from './filters';

type FilterBarProps = { filter: TemplateFilter; onChange: (changes: TemplateFilter) => void };

/** The filter chips, active ones first, and the sheet that each of them opens. */
export function FilterBar({ filter, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const valueNames = getValueNames(filter, {
    occasions: useOccasions().data,
    categories: useCategories(useProfile().language).data,
  });
  const [openKey, setOpenKey] = useState<FilterKey | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const activeKeys = FILTER_KEYS.filter((key) => filter[key] !== undefined);
  const inactiveKeys = FILTER_KEYS.filter((key) => filter[key] === undefined);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: !isMotionReduced });
  }, [activeKeys.length, isMotionReduced]);

  function openSheet(key: FilterKey): void {
    Keyboard.dismiss();
    setOpenKey(key);
  }

  function closeSheet(): void {
    Keyboard.dismiss();
    setOpenKey(null);
  }

  function selectOption(changes: TemplateFilter): void {
    closeSheet();
    onChange(changes);
  }

  const removePicks = (): void => onChange({ pickDate: undefined });

  return (
    <View testID="filter-bar" className="pb-2 pt-1">
      <ScrollView
        ref={scrollRef}
        horizontal
        contentContainerClassName="gap-2 px-screenInset"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {filter.pickDate !== undefined && (
          <ActiveFilterChip
            value={t('home.picks')}
            accessibilityLabel={t('home.picks')}
            onPress={removePicks}
            onRemove={removePicks}
          />
        )}
        {activeKeys.map((key) => {
          const name = t(`templates.filters.names.${key}`);
          const value = valueNames[key] ?? name;
          return (
            <ActiveFilterChip
              key={key}
              value={value}
              accessibilityLabel={t('templates.filters.active', { name, value })}
              onPress={() => openSheet(key)}
              onRemove={() => onChange({ [key]: undefined })}
            />
          );
        })}
        {inactiveKeys.map((key) => (
          <FilterChip
            key={key}
            name={t(`templates.filters.names.${key}`)}
            onPress={() => openSheet(key)}
          />
        ))}
      </ScrollView>
      {FILTER_KEYS.map((key) => (
        <BottomSheet
          key={key}
          isOpen={openKey === key}
          title={t(`templates.filters.names.${key}`)}
          onClose={closeSheet}
        >
          <FilterOptions filterKey={key} filter={filter} onSelect={selectOption} />
        </BottomSheet>
      ))}
    </View>
  );
}
