import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import { Icon, type IconName } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { ConfirmSheet } from '../../components/structure/ConfirmSheet';
import { useAccount, useSession } from '../../hooks/useAppContext';
import { useCredits } from '../../hooks/useCredits';
import { describeError } from '../../i18n/describeError';
import { showToast } from '../../state/toastStore';

type ConsequenceProps = { icon: IconName; text: string };

function Consequence({ icon, text }: ConsequenceProps) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} color="error" />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

type DeleteAccountSheetProps = { isOpen: boolean; onClose: () => void };

export function DeleteAccountSheet({ isOpen, onClose }: DeleteAccountSheetProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const deleteAccount = useSession((session) => session.deleteAccount);
  const balance = useCredits().data?.balance ?? 0;
  const deletion = useMutation({
    mutationFn: () => deleteAccount(account),
    onSuccess: () => showToast(t('profile.deletion.done'), 'info'),
    onError: (error) => {
      // Sign-in replaces this sheet, which would look as if the deletion had succeeded.
      if (hasErrorCode(error, 'unauthorized')) {
        showToast(t('profile.deletion.sessionExpired'), 'error');
      }
    },
  });

  function closeSheet(): void {
    deletion.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('profile.deletion.title')}
      body={t('profile.deletion.body')}
      confirmLabel={t('profile.deletion.confirm')}
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.isError ? describeError(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onClose={closeSheet}
    >
      <View className="mb-3 gap-3 rounded-container border border-outline bg-surface p-4">
        <Consequence icon="trash" text={t('profile.deletion.data')} />
        {balance > 0 && (
          <Consequence icon="wallet" text={t('profile.deletion.credits', { count: balance })} />
        )}
        <Consequence icon="crown" text={t('profile.deletion.subscription')} />
      </View>
    </ConfirmSheet>
  );
}
