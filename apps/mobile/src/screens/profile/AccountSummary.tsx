import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { useProfile } from '../../hooks/useProfile';
import { formatFullDate, getLocalDate } from '../../i18n/dates';
import { formatInternationalPhone } from '../../validation/phone';

export function AccountSummary() {
  const { t } = useTranslation();
  const { phone, email, isPremium, premiumUntil } = useProfile();
  const plan =
    isPremium && premiumUntil !== null
      ? t('profile.plan.premium', { date: formatFullDate(getLocalDate(new Date(premiumUntil))) })
      : t('profile.plan.free');
  return (
    <View accessible className="max-w-[62%] items-end">
      <Text variant="label" numberOfLines={1} ellipsizeMode="middle" className="max-w-full">
        {phone === null ? email : formatInternationalPhone(phone)}
      </Text>
      <Text
        variant="caption"
        color={isPremium ? 'accentText' : 'textTertiary'}
        className="text-right"
      >
        {plan}
      </Text>
    </View>
  );
}
