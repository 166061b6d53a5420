import { listImageSources } from '@toran/design';
import { useEffect } from 'react';

import { prepareLayers } from '../../components/poster/prepareLayers';
import { useAccount } from '../../hooks/useAppContext';
import { getImageUriOptions } from '../../hooks/useImageUri';
import { reportError } from '../../services/crashReporting';
import { findBrandKit } from '../../state/brandKitStore';
import type { DraftContent } from '../../state/draftStore';

/** The canvas mounts only after the editor's layout. Its words and image files load meanwhile. */
export function useScenePreload({ layersJson, brandKitId }: DraftContent): void {
  const { brandKits, imageFiles, queryClient } = useAccount();
  useEffect(() => {
    prepareLayers(layersJson, findBrandKit(brandKits.getState(), brandKitId)).catch(reportError);
    for (const source of listImageSources(layersJson.scenes[0].layers)) {
      void queryClient.prefetchQuery(getImageUriOptions(imageFiles, source));
    }
  }, [layersJson, brandKitId, brandKits, imageFiles, queryClient]);
}
