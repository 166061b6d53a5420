import { useMutation } from '@tanstack/react-query';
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
  const save = useMutation({
    mutationFn: () => photoLibrary.saveImage(image),
    onSuccess: (status) => status === 'saved' && showToast(t('export.savedToast'), 'success'),
    onError: showFailure,
  });
  const isSaved = save.data === 'saved';
  return {
    shareImage: () => void sharing.shareImage(image).catch(showFailure),
    printImage: () => void printing.printImage(image).catch(showFailure),
    saveImage: () => !save.isPending && !isSaved && save.mutate(),
    isSaved,
    isSaveDenied: save.data === 'denied',
    dismissDenial: save.reset,
  };
}
