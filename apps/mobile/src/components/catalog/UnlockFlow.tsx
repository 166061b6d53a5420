import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import type { Suggestion, TemplateSummary } from '../../api/types';
import { useAccount } from '../../hooks/useAppContext';
import { useNewDesignBrandKitId } from '../../hooks/useBrandKits';
import { useCredits } from '../../hooks/useCredits';
import { describeError } from '../../i18n/describeError';
import { unlockTemplate } from '../../state/templateUnlock';
import { showToast } from '../../state/toastStore';
import { InsufficientCreditsSheet } from '../credits/InsufficientCreditsSheet';
import { BottomSheet } from '../structure/BottomSheet';
import { UnlockOffer } from './UnlockOffer';

type UnlockFlowProps = { template: TemplateSummary; suggestion?: Suggestion };

export function UnlockFlow({ template, suggestion }: UnlockFlowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const brandKitId = useNewDesignBrandKitId();
  const balance = useCredits().data?.balance ?? 0;
  const [step, setStep] = useState<'offer' | 'insufficientCredits' | 'closed'>('offer');
  // A sheet would cover the Store, so it closes while the Store is open and returns afterwards.
  const visibleStep = useIsFocused() ? step : 'closed';

  const unlock = useMutation({
    mutationFn: () => unlockTemplate(account, template.id, brandKitId),
    onSuccess: () => showToast(t('templates.unlock.done'), 'success'),
  });

  function openDesign(designId: string): void {
    setStep('closed');
    navigation.navigate('Editor', { designId, suggestion });
  }

  function handleFailure(error: Error): void {
    if (hasErrorCode(error, 'insufficient_credits')) {
      unlock.reset();
      setStep('insufficientCredits');
    }
  }

  function confirmUnlock(): void {
    // A closing sheet still receives taps.
    if (visibleStep === 'offer') {
      unlock.mutate(undefined, { onSuccess: openDesign, onError: handleFailure });
    }
  }

  function openStore(): void {
    setStep('offer');
    navigation.navigate('Store');
  }

  function closeSheet(): void {
    // A request in progress still saves its design, but no longer opens it.
    unlock.reset();
    setStep('closed');
  }

  return (
    <>
      <BottomSheet isOpen={visibleStep === 'offer'} onClose={closeSheet}>
        <UnlockOffer
          template={template}
          isUnlocking={unlock.isPending || unlock.isSuccess}
          error={unlock.isError ? describeError(unlock.error) : undefined}
          onConfirm={confirmUnlock}
          onOpenStore={openStore}
          onClose={closeSheet}
        />
      </BottomSheet>
      <InsufficientCreditsSheet
        isOpen={visibleStep === 'insufficientCredits'}
        missingCount={Math.max(template.creditCost - balance, 1)}
        body={t('templates.unlock.insufficient', { count: template.creditCost, balance })}
        onOpenStore={openStore}
        onClose={closeSheet}
      />
    </>
  );
}
