import { useIsMutating, useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '../api/apiError';
import type { Export } from '../api/types';
import { queryKeys } from '../state/queryKeys';
import { requestRender } from '../state/renderRequests';
import { useAccount } from './useAppContext';

export type RenderRequestState = {
  /** Ignored while a request for the design is in progress. */
  sendRequest: (quality: Export['quality']) => void;
  isPending: boolean;
  error: Error | null;
  /** Clears `error`. A request in progress continues, but no longer calls `onQueued`. */
  reset: () => void;
};

export function useRenderRequest(
  designId: string,
  onQueued: (item: Export) => void,
): RenderRequestState {
  const account = useAccount();
  const { queryClient } = account;
  const mutationKey = ['renderRequest', designId];
  const { mutate, error, reset } = useMutation({
    mutationKey,
    mutationFn: (quality: Export['quality']) => requestRender(account, { designId, quality }),
    onError: async (failure) => {
      if (hasErrorCode(failure, 'insufficient_credits')) {
        // The balance or the plan that this phone shows is outdated.
        void queryClient.invalidateQueries({ queryKey: queryKeys.profile });
        await queryClient.invalidateQueries({ queryKey: queryKeys.credits });
      }
    },
  });

  function sendRequest(quality: Export['quality']): void {
    if (queryClient.isMutating({ mutationKey }) === 0) {
      mutate(quality, { onSuccess: onQueued });
    }
  }

  return { sendRequest, isPending: useIsMutating({ mutationKey }) > 0, error, reset };
}
