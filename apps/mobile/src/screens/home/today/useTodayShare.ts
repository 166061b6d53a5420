import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import type { DesignInput } from '../../../api/types';
import { useFileActions } from '../../../components/export/useFileActions';
import { useAccount } from '../../../hooks/useAppContext';
import { useActiveBrandKit, useNewDesignBrandKitId } from '../../../hooks/useBrandKits';
import type { DraftContent } from '../../../state/draftStore';
import { openTemplate } from '../../../state/openTemplate';
import { createDesignFromTemplate } from '../../../state/templateDesign';
import { usePosterExport } from '../../editor/export/usePosterExport';
import { hasOffer } from './selectDrafts';

type TodayShare = {
  /** Shares at once, unless the poster still has the template's sample prices. */
  requestShare: () => void;
  isSharing: boolean;
  error: Error | null;
  /** True while the user is asked to check the sample prices. */
  needsConfirmation: boolean;
  confirmShare: () => void;
  cancelShare: () => void;
  /** The off-screen canvas, which the screen must render. */
  captureCanvas: ReactNode;
};

/** Exports and shares `draft`, or a new design from the template if there is none yet. */
export function useTodayShare(templateId: string, draft: DesignInput | undefined): TodayShare {
  const account = useAccount();
  const brand = useActiveBrandKit();
  const brandKitId = useNewDesignBrandKitId();
  const { shareFile } = useFileActions();
  const { startExport, progress, error, clearError, captureCanvas } = usePosterExport(shareFile);
  const [unconfirmedDesign, setUnconfirmedDesign] = useState<DraftContent | null>(null);

  function shareDesign(design: DraftContent): void {
    setUnconfirmedDesign(null);
    startExport({ design, document: design.layersJson, brand, format: 'jpg', quality: 'standard' });
  }

  const preparation = useMutation({
    mutationFn: async () =>
      draft ?? createDesignFromTemplate(await openTemplate(account, templateId), brandKitId),
  });

  function requestShare(): void {
    clearError();
    preparation.mutate(undefined, {
      onSuccess: (design) =>
        !draft && hasOffer(design.layersJson) ? setUnconfirmedDesign(design) : shareDesign(design),
    });
  }

  return {
    requestShare,
    isSharing: preparation.isPending || progress !== null,
    error: preparation.error ?? error,
    needsConfirmation: unconfirmedDesign !== null,
    confirmShare: () => unconfirmedDesign && shareDesign(unconfirmedDesign),
    cancelShare: () => setUnconfirmedDesign(null),
    captureCanvas,
  };
}
