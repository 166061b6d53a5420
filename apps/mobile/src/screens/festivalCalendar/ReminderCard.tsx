import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Switch } from '../../components/controls/Switch';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import type { ReminderControls } from './useReminderControls';

type ReminderCardProps = { controls: ReminderControls };

export function ReminderCard({ controls }: ReminderCardProps) {
  const { t } = useTranslation();
  const title = t('festivalCalendar.reminders.all');
  return (
    <View className="mx-screenInset mb-1 mt-1 overflow-hidden rounded-container bg-accentSubtle">
      <View className="flex-row items-center gap-3 px-4 py-3.5">
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="textSecondary">
            {t('festivalCalendar.reminders.allHint')}
          </Text>
        </View>
        <Switch
          label={title}
          isLabelHidden
          isOn={controls.settings.includesObserved}
          onChange={controls.setObservedReminders}
        />
      </View>
      {controls.isBlocked && (
        <Touchable
          className="min-h-touch flex-row items-center gap-2 bg-errorSubtle px-4 py-2"
          onPress={() => controls.openPermissionSheet()}
        >
          <Icon name="bell-off" size={18} color="error" />
          <Text variant="label" color="error" className="flex-1">
            {t('festivalCalendar.blocked.title')}
          </Text>
          <Icon name="nav-arrow-right" size={16} color="error" strokeWidth={2.2} />
        </Touchable>
      )}
    </View>
  );
}
