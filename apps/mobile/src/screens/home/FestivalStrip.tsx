import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FESTIVAL_CARD_SIZE, FestivalCard } from '../../components/catalog/FestivalCard';
import { hasLoadFailed } from '../../components/structure/LoadFailure';
import { SectionHeader } from '../../components/structure/SectionHeader';
import { useUpcomingFestivals } from '../../hooks/useOccasions';
import { useToday } from '../../hooks/useToday';
import { CardRow, CardRowSkeleton } from './CardRow';

export function FestivalStripSkeleton() {
  const { minWidth, minHeight } = FESTIVAL_CARD_SIZE;
  return <CardRowSkeleton cardWidth={minWidth} cardHeight={minHeight} />;
}

export function FestivalStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const festivals = useUpcomingFestivals();
  const today = useToday();

  if (hasLoadFailed(festivals) || festivals.data?.length === 0) {
    return null;
  }
  return (
    <View className="pb-2.5">
      <SectionHeader
        title={t('home.festivals')}
        onSeeAll={() => navigation.navigate('FestivalCalendar')}
      />
      {festivals.data ? (
        <CardRow
          items={festivals.data}
          renderItem={({ item, index }) => (
            <FestivalCard
              occasion={item}
              today={today}
              index={index}
              onPress={() =>
                navigation.navigate('TemplateBrowser', { filter: { occasionId: item.id } })
              }
            />
          )}
        />
      ) : (
        <FestivalStripSkeleton />
      )}
    </View>
  );
}
