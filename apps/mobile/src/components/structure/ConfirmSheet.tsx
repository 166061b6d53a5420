import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { BottomSheet } from './BottomSheet';

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { isOpen, title, body, confirmLabel, isDestructive, isLoading, onConfirm, onClose } = props;
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} title={title} subtitle={body} onClose={onClose}>
      <View className="mt-1 gap-2.5">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}
