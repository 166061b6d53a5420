import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import type { AiJobInput } from '../../api/types';
import { InsufficientCreditsSheet } from '../../components/credits/InsufficientCreditsSheet';
import { useAccount } from '../../hooks/useAppContext';
import { useNewDesignBrandKitId } from '../../hooks/useBrandKits';
import { useCredits } from '../../hooks/useCredits';
import { AI_JOB_COST, hasPendingRequest, startAiJob } from '../../state/aiJobs';

export type Generation = {
  /** Uses the active brand kit. With too few credits, it opens `creditsSheet` instead. */
  start: (input: AiJobInput) => void;
  isStarting: boolean;
  /** Why the last request failed, unless `creditsSheet` says it. */
  error: Error | null;
  clearError: () => void;
  creditsSheet: ReactNode;
};

/** `onStarted` is skipped when the user has left the screen; the job is then in the recent list. */
export function useGeneration(onStarted: (jobId: string) => void): Generation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const brandKitId = useNewDesignBrandKitId();
  const credits = useCredits();
  const balance = credits.data?.balance;
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const request = useMutation({ mutationFn: (input: AiJobInput) => startAiJob(account, input) });

  function start(input: AiJobInput): void {
    Keyboard.dismiss();
    const isUnaffordable = balance !== undefined && balance < AI_JOB_COST;
    // The balance may be low because the pending request was charged.
    if (isUnaffordable && !hasPendingRequest(account, input)) {
      setIsSheetOpen(true);
      // Credits may have been bought on another phone.
      void credits.refetch().then(({ data }) => {
        if (data && data.balance >= AI_JOB_COST) {
          setIsSheetOpen(false);
        }
      });
      return;
    }
    request.mutate(
      { ...input, brandKitId },
      {
        onSuccess: ({ id }) => navigation.isFocused() && onStarted(id),
        onError: (error) => setIsSheetOpen(hasErrorCode(error, 'insufficient_credits')),
      },
    );
  }

  function openStore(): void {
    setIsSheetOpen(false);
    navigation.navigate('Store');
  }

  return {
    start,
    isStarting: request.isPending,
    error: hasErrorCode(request.error, 'insufficient_credits') ? null : request.error,
    clearError: () => request.isError && request.reset(),
    creditsSheet: (
      <InsufficientCreditsSheet
        isOpen={isSheetOpen && isFocused}
        missingCount={Math.max(AI_JOB_COST - (balance ?? 0), 1)}
        body={t('ai.insufficient', { cost: AI_JOB_COST, balance: balance ?? 0 })}
        onOpenStore={openStore}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
