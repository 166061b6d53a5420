import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FESTIVAL_CARD_SIZE, FestivalCard } from '../../components/catalog/FestivalCard';
import { hasLoadFailed } from '../../components/structure/LoadFailure';
import { SectionHeader } from '../../components/structure/SectionHeader';
import { useOccasions } from '../../hooks/useOccasions';
import { useToday } from '../../hooks/useToday';
import { CardRowSkeleton } from './CardRow';
import { ShortcutSection } from './ShortcutSection';

export function FestivalStripSkeleton() {
  const { minWidth, minHeight } = FESTIVAL_CARD_SIZE;
  return <CardRowSkeleton cardWidth={minWidth} cardHeight={minHeight} />;
}

export function FestivalStrip() {
  const { t } = useTranslation();
  const occasions = useOccasions();
  const today = useToday();

  if (hasLoadFailed(occasions) || occasions.data?.length === 0) {
    return null;
  }
  if (!occasions.data) {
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
      items={occasions.data}
      sheetColumnCount={2}
      renderShortcut={(occasion, index, openTemplates) => (
        <FestivalCard
          occasion={occasion}
          today={today}
          index={index}
          onPress={() =>
            openTemplates({ title: occasion.name.en, filter: { occasionId: occasion.id } })
          }
        />
      )}
    />
  );
}
