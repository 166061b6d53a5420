import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../../components/structure/ConfirmSheet';
import { useAccount, useSession } from '../../hooks/useAppContext';
import { useDraftSyncQuery } from '../../hooks/useDraftSync';
import { describeError } from '../../i18n/describeError';
import { listPendingRecords } from '../../state/draftStore';

type SignOutSheetProps = { isOpen: boolean; onClose: () => void };

/** Syncs when it opens, and warns for as long as a draft is unsynced. */
export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const signOut = useSession((session) => session.signOut);
  const count = useStore(account.drafts, ({ records }) => listPendingRecords(records).length);
  const { refetch: syncDrafts, isFetching: isSyncing } = useDraftSyncQuery();
  const signingOut = useMutation({ mutationFn: () => signOut(account) });
  const hasUnsyncedDrafts = count > 0;

  useEffect(() => {
    if (isOpen && hasUnsyncedDrafts) {
      void syncDrafts();
    }
  }, [isOpen, hasUnsyncedDrafts, syncDrafts]);

  const warning = t(isSyncing ? 'profile.signOut.syncing' : 'profile.signOut.unsynced', { count });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('profile.signOut.title')}
      body={hasUnsyncedDrafts ? warning : t('profile.signOut.synced')}
      confirmLabel={t(
        hasUnsyncedDrafts ? 'profile.signOut.confirmUnsynced' : 'profile.signOut.confirm',
      )}
      isDestructive={hasUnsyncedDrafts}
      isLoading={signingOut.isPending}
      error={signingOut.isError ? describeError(signingOut.error) : undefined}
      onConfirm={() => signingOut.mutate()}
      onClose={onClose}
    />
  );
}
