import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { FieldError } from '../controls/FieldError';
import { Text } from '../controls/Text';
import { BottomSheet } from './BottomSheet';

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive: boolean;
  isLoading?: boolean;
  /** Why the last confirmation failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown between `body` and the buttons. */
  children?: ReactNode;
};

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { isOpen, title, body, confirmLabel, isDestructive, isLoading, onConfirm, onClose } = props;
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text color="textSecondary" className="-mt-2.5 mb-4">
        {body}
      </Text>
      {props.children}
      <View className="mt-1 gap-2.5">
        <FieldError message={props.error} />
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
