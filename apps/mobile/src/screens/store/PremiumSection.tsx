import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { ConnectionNote } from '../../components/structure/ConnectionNote';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../hooks/useProfile';
import { formatFullDate, getLocalDate } from '../../i18n/dates';
import { PremiumBanner } from './PremiumBanner';

type FootnoteProps = { text: string };

function Footnote({ text }: FootnoteProps) {
  return (
    <Text variant="caption" color="premiumTextSecondary" className="text-center">
      {text}
    </Text>
  );
}

type PremiumSectionProps = {
  /** Undefined when the store does not offer Premium. */
  price: string | undefined;
  isPurchasing: boolean;
  onPurchase: () => void;
};

export function PremiumSection({ price, isPurchasing, onPurchase }: PremiumSectionProps) {
  const { t } = useTranslation();
  const { isPremium, premiumUntil } = useProfile();
  const isOnline = useIsOnline();

  if (isPremium && premiumUntil !== null) {
    const date = formatFullDate(getLocalDate(new Date(premiumUntil)));
    return (
      <PremiumBanner>
        <View className="min-h-14 flex-row items-center justify-center gap-2 rounded-input bg-textInverse/10 px-4">
          <Icon name="crown" color="premiumAccent" />
          <Text variant="action" color="textInverse" className="shrink">
            {t('store.premium.activeUntil', { date })}
          </Text>
        </View>
        <Footnote text={t('store.premium.manage')} />
      </PremiumBanner>
    );
  }
  if (price === undefined) {
    return null;
  }
  return (
    <PremiumBanner>
      <Button
        label={t('store.premium.buy', { price })}
        variant="accent"
        isDisabled={!isOnline}
        isLoading={isPurchasing}
        onPress={onPurchase}
      />
      {isOnline ? (
        <Footnote text={t('store.premium.renewal')} />
      ) : (
        <ConnectionNote color="premiumTextSecondary" />
      )}
    </PremiumBanner>
  );
}
