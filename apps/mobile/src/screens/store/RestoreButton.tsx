import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';

type RestoreButtonProps = { isRestoring: boolean; onRestore: () => void };

export function RestoreButton({ isRestoring, onRestore }: RestoreButtonProps) {
  const { t } = useTranslation();
  return (
    <View className="-mt-3 px-screenInset">
      <Button
        label={t('store.restore')}
        variant="plain"
        isCompact
        isLoading={isRestoring}
        onPress={onRestore}
      />
    </View>
  );
}
