import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useAppContext';
import type { ExportFile, ImageFile } from '../../services/types';
import { showFailure } from '../../state/showFailure';
import { showToast } from '../../state/toastStore';

type FileActions = {
  shareFile: (file: ExportFile) => void;
  printImage: (image: ImageFile) => void;
  /** Does nothing while a file is being saved, or once one has been. */
  saveFile: (file: ExportFile) => void;
  isSaved: boolean;
  isSaveDenied: boolean;
  dismissDenial: () => void;
};

export function useFileActions(): FileActions {
  const { t } = useTranslation();
  const { photoLibrary, printing, sharing } = useServices();
  const [saveStatus, setSaveStatus] = useState<'saved' | 'denied' | null>(null);
  const isSavingRef = useRef(false);

  async function saveFile(file: ExportFile): Promise<void> {
    if (isSavingRef.current || saveStatus === 'saved') {
      return;
    }
    isSavingRef.current = true;
    const status = await photoLibrary.saveFile(file).finally(() => {
      isSavingRef.current = false;
    });
    setSaveStatus(status);
    if (status === 'saved') {
      showToast(t('export.savedToast'), 'success');
    }
  }

  return {
    shareFile: (file) => void sharing.shareFile(file).catch(showFailure),
    printImage: (image) => void printing.printImage(image).catch(showFailure),
    saveFile: (file) => void saveFile(file).catch(showFailure),
    isSaved: saveStatus === 'saved',
    isSaveDenied: saveStatus === 'denied',
    dismissDenial: () => setSaveStatus(null),
  };
}
