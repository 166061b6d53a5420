import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { parseMediaPath } from '@toran/design';
import { useStore } from 'zustand';

import type { BrandKit, BrandKitInput } from '../api/types';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';
import { useProfile } from './useProfile';

export function useBrandKits(): UseQueryResult<BrandKit[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.brandKits,
    queryFn: async () => (await api.listBrandKits()).items,
  });
}

/** Returns null for a deleted kit, so that its drafts never show another client's brand. */
export function useBrandKit(brandKitId: string | null): BrandKit | null {
  return useBrandKits().data?.find((brandKit) => brandKit.id === brandKitId) ?? null;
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

export function useSaveBrandKit(): UseMutationResult<BrandKit, Error, BrandKitInput> {
  const { api, imageFiles, queryClient } = useAccount();
  return useMutation({
    mutationFn: async (input) => {
      if (input.logoPath) {
        await imageFiles.uploadMedia(parseMediaPath(input.logoPath).mediaId, 'logo');
      }
      return api.saveBrandKit(input);
    },
    onSuccess: async (saved) => {
      queryClient.setQueryData<BrandKit[]>(queryKeys.brandKits, (brandKits = []) =>
        brandKits.some(({ id }) => id === saved.id)
          ? brandKits.map((brandKit) => (brandKit.id === saved.id ? saved : brandKit))
          : [...brandKits, saved],
      );
      // The server makes the first kit the default.
      await queryClient.invalidateQueries({ queryKey: queryKeys.profile });
    },
  });
}

export function useDeleteBrandKit(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (brandKitId) => api.deleteBrandKit(brandKitId),
    onSuccess: async (_result, brandKitId) => {
      // If it was the default, the server has chosen another.
      await queryClient.invalidateQueries({ queryKey: queryKeys.profile });
      queryClient.setQueryData<BrandKit[]>(queryKeys.brandKits, (brandKits) =>
        brandKits?.filter(({ id }) => id !== brandKitId),
      );
    },
  });
}
