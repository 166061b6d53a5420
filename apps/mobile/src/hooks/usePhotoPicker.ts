import { useState } from 'react';

import { describeError } from '../i18n/describeError';
import { preparePhoto } from '../services/imageProcessing';
import type { ImageFile } from '../services/types';
import { showToast } from '../state/toastStore';
import { useServices } from './useAppContext';

export type PhotoPicker = {
  /** Calls `onPicked` with the prepared photo. A failure, also of `onPicked`, is shown. */
  pickPhoto: (onPicked: (photo: ImageFile) => void | Promise<void>) => Promise<void>;
  isPreparing: boolean;
  /** The props of the `PhotoAccessSheet` that the screen must render. */
  accessSheetProps: { purpose: 'pick'; isOpen: boolean; onClose: () => void };
};

export function usePhotoPicker(): PhotoPicker {
  const { files, photoLibrary } = useServices();
  const [isPreparing, setIsPreparing] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  const pickPhoto: PhotoPicker['pickPhoto'] = async (onPicked) => {
    try {
      const result = await photoLibrary.pickImage();
      setIsDenied(result.status === 'denied');
      if (result.status === 'picked') {
        setIsPreparing(true);
        await onPicked(await preparePhoto(files, result.uri));
      }
    } catch (error) {
      showToast(describeError(error), 'error');
    } finally {
      setIsPreparing(false);
    }
  };

  return {
    pickPhoto,
    isPreparing,
    accessSheetProps: { purpose: 'pick', isOpen: isDenied, onClose: () => setIsDenied(false) },
  };
}
