import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LanguageCode } from '@toran/design';

import type { Category } from '../api/types';
import { queryKeys } from '../state/queryKeys';
import { useAccount } from './useAppContext';

/** Holds the templates that suit any business, so it is not a business type itself. */
export const GENERAL_CATEGORY_ID = 'general';

/** Returns every category, including `GENERAL_CATEGORY_ID`. `language` limits `templateCount`. */
export function useCategories(language?: LanguageCode): UseQueryResult<Category[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.categories(language),
    queryFn: async () => (await api.listCategories({ language })).items,
  });
}
