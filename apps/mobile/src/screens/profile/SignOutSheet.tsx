import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../../components/structure/ConfirmSheet';
import { useAccount, useSession } from '../../hooks/useAppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingChangeCount } from '../../hooks/useSync';
import { describeError } from '../../i18n/describeError';

type SignOutSheetProps = { isOpen: boolean; onClose: () => void };

/** Syncs when it opens, and warns for as long as a change is unsynced. */
export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSession((session) => session.signOut);
  const count = usePendingChangeCount();
  const isSyncing = useStore(account.sync.status, (status) => status.isSyncing);
  const isOnline = useIsOnline();
  const signingOut = useMutation({ mutationFn: () => signOut(account) });
  const hasUnsyncedChanges = count > 0;

  useEffect(() => {
    if (isOpen && isOnline && hasUnsyncedChanges) {
      void account.sync.syncNow();
    }
  }, [isOpen, isOnline, hasUnsyncedChanges, account]);

  const warning = t(isSyncing ? 'profile.signOut.syncing' : 'profile.signOut.unsynced', { count });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('profile.signOut.title')}
      body={hasUnsyncedChanges ? warning : t('profile.signOut.synced')}
      confirmLabel={t(
        hasUnsyncedChanges ? 'profile.signOut.confirmUnsynced' : 'profile.signOut.confirm',
      )}
      isDestructive={hasUnsyncedChanges}
      isLoading={signingOut.isPending}
      error={signingOut.isError ? describeError(signingOut.error) : undefined}
      onConfirm={() => signingOut.mutate()}
      onClose={onClose}
    />
  );
}
