import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Occasion } from '../../api/types';
import { useAccount, useServices } from '../../hooks/useAppContext';
import { useNotificationPermission, useReminderSettings } from '../../hooks/useReminders';
import { getLocalName } from '../../i18n/names';
import { updateDeviceState } from '../../state/deviceStateStore';
import { queryKeys } from '../../state/queryKeys';
import { hasAnyReminder, listReminders, type ReminderSettings } from '../../state/reminders';
import { showFailure } from '../../state/showFailure';
import { showToast } from '../../state/toastStore';
import type { PermissionSheetProps } from './PermissionSheet';

type ReminderChange = { settings: ReminderSettings; confirmation?: string };

export type ReminderControls = {
  settings: ReminderSettings;
  /** Reminders are on, but the phone would not show them. */
  isBlocked: boolean;
  setObservedReminders: (isOn: boolean) => void;
  setOccasionReminder: (occasion: Occasion, isOn: boolean) => void;
  /** Asks for the permission again while `isBlocked`. */
  openPermissionSheet: () => void;
  permissionSheet: PermissionSheetProps;
};

/** Turning a reminder on waits for the permission, which is explained before it is requested. */
export function useReminderControls(): ReminderControls {
  const { t } = useTranslation();
  const { deviceState, queryClient } = useAccount();
  const { notifications } = useServices();
  const settings = useReminderSettings();
  const permission = useNotificationPermission();
  const [pendingChange, setPendingChange] = useState<ReminderChange | null>(null);
  const [wasRefused, setWasRefused] = useState(false);

  function applyChange(change: ReminderChange): void {
    setPendingChange(null);
    void updateDeviceState(deviceState, { reminderSettings: change.settings });
    if (change.confirmation) {
      showToast(change.confirmation, 'success');
    }
  }

  function requestChange(change: ReminderChange, isOn: boolean): void {
    if (isOn && permission !== 'granted') {
      setPendingChange(change);
    } else {
      applyChange(change);
    }
  }

  function setObservedReminders(isOn: boolean): void {
    // The occasions that the user added one by one keep their reminders.
    const additions = Object.entries(settings.overrides).filter(([, isAdded]) => isAdded);
    const overrides = Object.fromEntries(additions);
    requestChange({ settings: { includesObserved: isOn, overrides } }, isOn);
  }

  function setOccasionReminder(occasion: Occasion, isOn: boolean): void {
    const changed = { ...settings, overrides: { ...settings.overrides, [occasion.id]: isOn } };
    const isInTime = listReminders([occasion], changed, Date.now()).length > 0;
    const confirmation = t(
      `festivalCalendar.reminders.${isInTime ? 'added' : 'addedForNextTime'}`,
      { name: getLocalName(occasion) },
    );
    requestChange({ settings: changed, confirmation: isOn ? confirmation : undefined }, isOn);
  }

  async function requestPermission(): Promise<void> {
    const answer = await notifications.requestPermission();
    queryClient.setQueryData(queryKeys.notificationPermission, answer);
    setWasRefused(answer !== 'granted');
    if (answer === 'granted' && pendingChange) {
      applyChange(pendingChange);
    }
  }

  function openSettings(): void {
    // The choice takes effect when the user returns with the permission.
    applyChange({ settings: pendingChange?.settings ?? settings });
    void Linking.openSettings();
  }

  return {
    settings,
    isBlocked: hasAnyReminder(settings) && permission !== undefined && permission !== 'granted',
    setObservedReminders,
    setOccasionReminder,
    openPermissionSheet: () => setPendingChange({ settings }),
    permissionSheet: {
      isOpen: pendingChange !== null,
      isDenied: wasRefused || permission === 'denied',
      onContinue: () => void requestPermission().catch(showFailure),
      onOpenSettings: openSettings,
      onClose: () => setPendingChange(null),
    },
  };
}
