import { useRoute } from '@react-navigation/native';

import type { KeptText } from '../../api/types';
import type { RootScreenProps } from '../../navigation/types';

/** Returns the texts that stayed in the owner's words, if the editor opened a translated copy. */
export function useKeptTexts(): KeptText[] {
  return useRoute<RootScreenProps<'Editor'>['route']>().params.keptTexts ?? [];
}
