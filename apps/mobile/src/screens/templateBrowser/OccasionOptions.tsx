import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { THUMBNAIL_ASPECT_RATIO } from '../../components/catalog/FestivalCard';
import { formatOccasionDate } from '../../components/catalog/occasionDates';
import { PreviewImage } from '../../components/catalog/PreviewImage';
import { searchByName } from '../../components/catalog/searchByName';
import { SearchField } from '../../components/controls/SearchField';
import { Text } from '../../components/controls/Text';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { Skeleton, SkeletonGroup } from '../../components/structure/Skeleton';
import { filterUpcoming, useOccasions, type OccasionWithTemplates } from '../../hooks/useOccasions';
import { useToday } from '../../hooks/useToday';
import type { CalendarDate } from '../../i18n/dates';
import { getLocalName } from '../../i18n/names';
import { radii } from '../../theme/tokens';
import { OptionRow } from './OptionRow';

type OccasionGroup = { id: 'upcoming' | 'seasons' | 'others'; items: OccasionWithTemplates[] };

const UPCOMING_COUNT = 5;
const SKELETON_COUNT = 6;
/** Approximately the height of the sheet's handle, heading and padding. */
const SHEET_FRAME_HEIGHT = 110;

function groupOccasions(occasions: OccasionWithTemplates[], today: CalendarDate): OccasionGroup[] {
  const upcoming: OccasionWithTemplates[] = filterUpcoming(occasions, today).slice(
    0,
    UPCOMING_COUNT,
  );
  const remaining = occasions.filter((occasion) => !upcoming.includes(occasion));
  return [
    { id: 'upcoming', items: upcoming },
    { id: 'seasons', items: remaining.filter(({ date }) => date === null) },
    { id: 'others', items: remaining.filter(({ date }) => date !== null) },
  ];
}

type OccasionOptionsProps = {
  selectedOccasionId: string | undefined;
  onSelect: (occasionId: string) => void;
};

export function OccasionOptions({ selectedOccasionId, onSelect }: OccasionOptionsProps) {
  const { t } = useTranslation();
  const occasions = useOccasions();
  const today = useToday();
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');

  if (hasLoadFailed(occasions)) {
    return <LoadFailure query={occasions} />;
  }
  if (!occasions.data) {
    return (
      <SkeletonGroup className="gap-2">
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <Skeleton key={index} style={{ height: 66, borderRadius: radii.container }} />
        ))}
      </SkeletonGroup>
    );
  }

  const groups = groupOccasions(occasions.data, today)
    .map(({ id, items }) => ({ id, items: searchByName(items, searchText) }))
    .filter(({ items }) => items.length > 0);
  return (
    // The sheet keeps its height while the list shrinks, so the field stays above the keyboard.
    <View className="gap-4" style={{ minHeight: height - SHEET_FRAME_HEIGHT }}>
      <SearchField
        label={t('templates.occasions.search')}
        inputComponent={BottomSheetTextInput}
        value={searchText}
        onChangeText={setSearchText}
      />
      {groups.map(({ id, items }) => (
        <View key={id} role="radiogroup" className="gap-2">
          <Text role="heading" variant="label" color="textSecondary">
            {t(`templates.occasions.${id}`)}
          </Text>
          {items.map((occasion) => (
            <OptionRow
              key={occasion.id}
              picture={
                <View
                  className="h-10 overflow-hidden rounded-[10px] bg-outline"
                  style={{ aspectRatio: THUMBNAIL_ASPECT_RATIO }}
                >
                  <PreviewImage url={occasion.thumbnailUrl} />
                </View>
              }
              name={getLocalName(occasion)}
              detail={formatOccasionDate(occasion, today)}
              isSelected={occasion.id === selectedOccasionId}
              onSelect={() => onSelect(occasion.id)}
            />
          ))}
        </View>
      ))}
      {groups.length === 0 && (
        <Text color="textSecondary" className="px-4 pt-4 text-center">
          {t('templates.occasions.noMatch')}
        </Text>
      )}
    </View>
  );
}
