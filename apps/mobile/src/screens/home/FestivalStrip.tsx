import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FESTIVAL_CARD_SIZE, FestivalCard } from '../../components/catalog/FestivalCard';
import { hasLoadFailed } from '../../components/structure/LoadFailure';
import { SectionHeader } from '../../components/structure/SectionHeader';
import { useUpcomingFestivals } from '../../hooks/useOccasions';
import { useToday } from '../../hooks/useToday';
import { CardRowSkeleton } from './CardRow';
import { ShortcutSection } from './ShortcutSection';

export function FestivalStripSkeleton() {
  const { minWidth, minHeight } = FESTIVAL_CARD_SIZE;
  return <CardRowSkeleton cardWidth={minWidth} cardHeight={minHeight} />;
}

export function FestivalStrip() {
  const { t } = useTranslation();
  const festivals = useUpcomingFestivals();
  const today = useToday();

  if (hasLoadFailed(festivals) || festivals.data?.length === 0) {
    return null;
  }
  if (!festivals.data) {
    return (
      <View className="pb-2.5">
        <SectionHeader title={t('home.festivals')} />
        <FestivalStripSkeleton />
      </View>
    );
  }
  return (
    <ShortcutSection
      title={t('home.festivals')}
      items={festivals.data}
      sheetColumnCount={2}
      renderShortcut={(occasion, { index, isInGrid, openTemplates }) => (
        <FestivalCard
          occasion={occasion}
          today={today}
          index={index}
          isInGrid={isInGrid}
          onPress={() => openTemplates({ occasionId: occasion.id })}
        />
      )}
    />
  );
}
