import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { reportError } from '../services/crashReporting';
import type { NotificationPermission } from '../services/types';
import { queryKeys } from '../state/queryKeys';
import { listReminders, type ReminderSettings } from '../state/reminders';
import { useAccount, useServices } from './useAppContext';
import { useOccasions } from './useOccasions';
import { useToday } from './useToday';

export function useReminderSettings(): ReminderSettings {
  return useStore(useAccount().deviceState, (state) => state.reminderSettings);
}

/** Is read again on each return to the foreground, because Settings can change it. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: useServices().notifications.getPermission,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { isPersisted: false },
  }).data;
}

/** Schedules the reminders at launch, each day, and when the settings or the dates change. */
export function useReminderSchedule(): void {
  const { notifications } = useServices();
  const { language } = useTranslation().i18n;
  const occasions = useOccasions().data;
  const settings = useReminderSettings();
  const permission = useNotificationPermission();
  const today = useToday();

  useEffect(() => {
    if (occasions && permission) {
      const reminders =
        permission === 'granted' ? listReminders(occasions, settings, Date.now()) : [];
      notifications.replaceReminders(reminders).catch(reportError);
    }
  }, [notifications, occasions, settings, permission, today, language]);
}

/** Opens the templates of a reminder that is tapped, or that launched the app. */
export function useReminderTaps(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const { dismissAll } = useBottomSheetModal();

  useEffect(
    () =>
      notifications.subscribeToTaps((occasionId) => {
        // A sheet is drawn above every screen.
        dismissAll();
        navigation.dispatch(StackActions.push('TemplateBrowser', { filter: { occasionId } }));
      }),
    [notifications, navigation, dismissAll],
  );
}
