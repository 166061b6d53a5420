import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppBar } from '../../components/structure/AppBar';
import { EmptyState } from '../../components/structure/EmptyState';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { Screen } from '../../components/structure/Screen';
import { SectionHeader } from '../../components/structure/SectionHeader';
import { useOccasions } from '../../hooks/useOccasions';
import { useToday } from '../../hooks/useToday';
import { hasReminder } from '../../state/reminders';
import { spacing } from '../../theme/tokens';
import { CalendarSkeleton } from './CalendarSkeleton';
import { groupByMonth } from './months';
import { OccasionRow } from './OccasionRow';
import { PermissionSheet } from './PermissionSheet';
import { ReminderCard } from './ReminderCard';
import { useReminderControls } from './useReminderControls';

export function FestivalCalendarScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const query = useOccasions();
  const today = useToday();
  const controls = useReminderControls();

  function renderContent(): ReactNode {
    if (hasLoadFailed(query)) {
      return <LoadFailure query={query} />;
    }
    if (!query.data) {
      return <CalendarSkeleton />;
    }
    const sections = groupByMonth(query.data, today);
    if (sections.length === 0) {
      return (
        <EmptyState
          illustration="noResults"
          title={t('festivalCalendar.empty.title')}
          body={t('festivalCalendar.empty.body')}
        />
      );
    }
    // Every row is mounted, so that one visit keeps every thumbnail for use offline.
    return (
      <ScrollView
        // The card is child 0, followed by a heading and a group of rows for each section.
        stickyHeaderIndices={sections.map((_, index) => 1 + 2 * index)}
        contentContainerStyle={{ paddingBottom: bottom + spacing.screenInset }}
      >
        <ReminderCard controls={controls} />
        {sections.flatMap(({ title, occasions }) => [
          <View key={title} className="bg-background">
            <SectionHeader title={title} />
          </View>,
          <View key={`${title} rows`} className="pb-2">
            {occasions.map((occasion) => (
              <OccasionRow
                key={occasion.id}
                occasion={occasion}
                today={today}
                hasReminder={hasReminder(controls.settings, occasion)}
                onChangeReminder={(isOn) => controls.setOccasionReminder(occasion, isOn)}
              />
            ))}
          </View>,
        ])}
      </ScrollView>
    );
  }

  return (
    <Screen>
      <AppBar title={t('festivalCalendar.title')} onBack={navigation.goBack} />
      {renderContent()}
      <PermissionSheet {...controls.permissionSheet} />
    </Screen>
  );
}
