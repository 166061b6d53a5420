import type { BrandKit } from '../../../api/types';
import { useBrandKit } from '../../../hooks/useBrandKits';
import { useEditor } from '../useEditor';

export function useDesignBrandKit(): BrandKit | null {
  return useBrandKit(useEditor((state) => state.design.brandKitId));
}
