import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useAppContext';
import { describeError } from '../../../i18n/describeError';
import { reportError } from '../../../services/crashReporting';
import type { ImageFile } from '../../../services/types';
import { showToast } from '../../../state/toastStore';

export type ImageActions = {
  shareImage: () => void;
  printImage: () => void;
  /** Does nothing while the image is being saved, or once it has been. */
  saveImage: () => void;
  isSaved: boolean;
  isSaveDenied: boolean;
  dismissDenial: () => void;
};

function showFailure(error: unknown): void {
  reportError(error);
  showToast(describeError(error), 'error');
}

export function useImageActions(image: ImageFile): ImageActions {
  const { t } = useTranslation();
  const { photoLibrary, printing, sharing } = useServices();
  const [saveStatus, setSaveStatus] = useState<'saved' | 'denied' | null>(null);
  const isSavingRef = useRef(false);

  async function saveImage(): Promise<void> {
    if (isSavingRef.current || saveStatus === 'saved') {
      return;
    }
    isSavingRef.current = true;
    const status = await photoLibrary.saveImage(image).finally(() => {
      isSavingRef.current = false;
    });
    setSaveStatus(status);
    if (status === 'saved') {
      showToast(t('export.savedToast'), 'success');
    }
  }

  return {
    shareImage: () => void sharing.shareImage(image).catch(showFailure),
    printImage: () => void printing.printImage(image).catch(showFailure),
    saveImage: () => void saveImage().catch(showFailure),
    isSaved: saveStatus === 'saved',
    isSaveDenied: saveStatus === 'denied',
    dismissDenial: () => setSaveStatus(null),
  };
}
