import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { THUMBNAIL_ASPECT_RATIO } from '../../components/catalog/FestivalCard';
import { formatOccasionDate } from '../../components/catalog/occasionDates';
import { PreviewImage } from '../../components/catalog/PreviewImage';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { ThumbnailOutline } from '../../components/poster/ThumbnailOutline';
import type { OccasionWithTemplates } from '../../hooks/useOccasions';
import { addDays, type CalendarDate } from '../../i18n/dates';
import { getLocalName } from '../../i18n/names';

export const THUMBNAIL_SIZE = { width: 64 * THUMBNAIL_ASPECT_RATIO, height: 64 };

type OccasionRowProps = {
  occasion: OccasionWithTemplates;
  today: CalendarDate;
  hasReminder: boolean;
  onChangeReminder: (isOn: boolean) => void;
};

export function OccasionRow({ occasion, today, hasReminder, onChangeReminder }: OccasionRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getLocalName(occasion);
  const date = formatOccasionDate(occasion, today) ?? t('festivalCalendar.seasonDate');
  const isImminent = occasion.date !== null && occasion.date <= addDays(today, 1);
  return (
    <View className="flex-row items-center gap-2 px-screenInset py-1.5">
      <Touchable
        aria-label={t('festivalCalendar.occasion', { name, date })}
        className="flex-1 flex-row items-center gap-3"
        onPress={() =>
          navigation.navigate('TemplateBrowser', { filter: { occasionId: occasion.id } })
        }
      >
        <View className="overflow-hidden rounded-thumbnail bg-outline" style={THUMBNAIL_SIZE}>
          <PreviewImage url={occasion.thumbnailUrl} />
          <ThumbnailOutline />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{name}</Text>
          <Text
            variant={isImminent ? 'label' : 'detail'}
            color={isImminent ? 'accentText' : 'textSecondary'}
          >
            {date}
          </Text>
        </View>
      </Touchable>
      {occasion.date !== null && (
        <Touchable
          role="switch"
          aria-label={t('festivalCalendar.reminders.one', { name })}
          aria-checked={hasReminder}
          className={`size-touch items-center justify-center rounded-full border ${hasReminder ? 'border-textPrimary bg-textPrimary' : 'border-outline bg-surface'}`}
          onPress={() => onChangeReminder(!hasReminder)}
        >
          <Icon
            name={hasReminder ? 'bell-notification' : 'bell'}
            size={20}
            color={hasReminder ? 'accent' : 'textSecondary'}
          />
        </Touchable>
      )}
    </View>
  );
}
