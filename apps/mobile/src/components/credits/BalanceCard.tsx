import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import coin from '../../../assets/images/coin.webp';
import { useCredits } from '../../hooks/useCredits';
import { Button } from '../controls/Button';
import { Text } from '../controls/Text';

type BalanceCardProps = { storeLabel: string };

export function BalanceCard({ storeLabel }: BalanceCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = useCredits().data?.balance;
  return (
    <View className="mx-screenInset min-h-[84px] flex-row items-center gap-3 rounded-banner bg-accentSubtle px-4 py-3">
      <Image source={coin} style={{ width: 48, height: 48 }} />
      <View accessible className="flex-1">
        <Text variant="title">{balance ?? '–'}</Text>
        <Text variant="detail" color="textSecondary">
          {t('credits.left', { count: balance ?? 0 })}
        </Text>
      </View>
      <Button
        label={storeLabel}
        isCompact
        className="max-w-[45%]"
        onPress={() => navigation.navigate('Store')}
      />
    </View>
  );
}
