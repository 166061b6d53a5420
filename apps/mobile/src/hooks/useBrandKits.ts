import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { BrandKit, BrandKitInput } from '../api/types';
import { findBrandKit, listBrandKits } from '../state/brandKitStore';
import { useAccount } from './useAppContext';
import { useProfile } from './useProfile';
import { useSyncQuery, type SyncQuery } from './useSync';

/** `data` is undefined until it is known whether the account has kits. */
export function useBrandKits(): SyncQuery<BrandKit[]> {
  const { brandKits, deviceState } = useAccount();
  const list = useStore(brandKits, useShallow(listBrandKits));
  const hasList = useStore(deviceState, (state) => state.hasBrandKitList);
  return useSyncQuery(hasList || list.length > 0 ? list : undefined);
}

/** Returns null for a deleted kit, so that its drafts never show another client's brand. */
export function useBrandKit(brandKitId: string | null): BrandKit | null {
  return useStore(useAccount().brandKits, (state) => findBrandKit(state, brandKitId));
}

/** Returns the kit that previews show and that new designs start with. */
export function useActiveBrandKit(): BrandKit | null {
  const activeBrandKitId = useStore(useAccount().deviceState, (state) => state.activeBrandKitId);
  const activeBrandKit = useBrandKit(activeBrandKitId);
  const defaultBrandKit = useBrandKit(useProfile().defaultBrandKitId);
  return activeBrandKit ?? defaultBrandKit;
}

/** Returns the id of the active kit, or of the default one while the kits have not loaded. */
export function useNewDesignBrandKitId(): string | null {
  const { defaultBrandKitId } = useProfile();
  return useActiveBrandKit()?.id ?? defaultBrandKitId;
}

/** Stores the kit on the phone, from where the sync sends it. */
export function useSaveBrandKit(): UseMutationResult<void, Error, BrandKitInput> {
  return useMutation({ mutationFn: useAccount().brandKits.getState().saveBrandKit });
}

export function useDeleteBrandKit(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useAccount().brandKits.getState().deleteRecord });
}
