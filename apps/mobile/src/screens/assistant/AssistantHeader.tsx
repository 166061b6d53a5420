import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import logo from '../../../assets/images/logo.webp';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/controls/Text';
import { ConfirmSheet } from '../../components/structure/ConfirmSheet';
import { useActiveBrandKit } from '../../hooks/useBrandKits';
import { useClearChat } from '../../hooks/useChat';
import { describeError } from '../../i18n/describeError';

type AssistantHeaderProps = { canClear: boolean };

export function AssistantHeader({ canClear }: AssistantHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const brandKit = useActiveBrandKit();
  const clearing = useClearChat();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    Keyboard.dismiss();
    clearing.reset();
    setIsConfirming(true);
  }

  return (
    <View className="min-h-[60px] flex-row items-center gap-2.5 border-b border-outline pl-screenInset pr-2.5">
      <IconButton
        icon="nav-arrow-left"
        label={t('common.back')}
        variant="outlined"
        onPress={navigation.goBack}
      />
      <Image source={logo} style={{ width: 38, height: 38, borderRadius: 19 }} />
      <View className="flex-1">
        <Text role="heading" variant="action" numberOfLines={1}>
          {t('assistant.title')}
        </Text>
        {brandKit && (
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {t('assistant.subtitle', { name: brandKit.name })}
          </Text>
        )}
      </View>
      {canClear && (
        <IconButton icon="trash" label={t('assistant.clear.open')} onPress={openConfirmation} />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('assistant.clear.title')}
        body={t('assistant.clear.body')}
        confirmLabel={t('assistant.clear.action')}
        isDestructive
        isLoading={clearing.isPending}
        error={clearing.isError ? describeError(clearing.error) : undefined}
        onConfirm={() => clearing.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
