import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import coin from '../../../assets/images/coin.webp';
import { useCredits } from '../../hooks/useCredits';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

type CreditBalanceProps = { onOpenStore?: () => void };

/** Renders nothing until the balance is known. With `onOpenStore`, it is a button. */
export function CreditBalance({ onOpenStore }: CreditBalanceProps) {
  const { t } = useTranslation();
  const balance = useCredits().data?.balance;
  if (balance === undefined) {
    return null;
  }
  const pillProps = {
    'aria-label': t('common.creditCount', { count: balance }),
    className:
      'min-h-touch flex-row items-center gap-1.5 rounded-full bg-accentSubtle pl-2.5 pr-3.5',
    children: (
      <>
        <Image source={coin} style={{ width: 22, height: 22 }} />
        <Text variant="bodyStrong">{balance}</Text>
      </>
    ),
  };
  return onOpenStore ? (
    <Touchable {...pillProps} accessibilityHint={t('credits.openStore')} onPress={onOpenStore} />
  ) : (
    <View {...pillProps} accessible />
  );
}
