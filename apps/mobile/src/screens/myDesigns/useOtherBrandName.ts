import { useStore } from 'zustand';

import type { Export } from '../../api/types';
import { useAccount } from '../../hooks/useAppContext';
import { useBrandKit } from '../../hooks/useBrandKits';

/** Returns the name of the kit that `item` shows, or null if that is the kit of its design. */
export function useOtherBrandName({ designId, brandKitId }: Export): string | null {
  const design = useStore(useAccount().drafts, ({ records }) => records[designId]?.design);
  const brandKit = useBrandKit(brandKitId);
  return brandKit && brandKit.id !== design?.brandKitId ? brandKit.name : null;
}
