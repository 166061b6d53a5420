import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import type { CodeRecipient } from '../../api/types';
import { useSession } from '../../hooks/useAppContext';
import type { RootStackParamList } from '../../navigation/types';
import { describeSignInError } from './describeSignInError';

type Identity = RootStackParamList['CodeEntry']['identity'];

/** Omits the password, which is sent only with the code. */
export function getRecipient(identity: Identity): CodeRecipient {
  return 'phone' in identity ? identity : { email: identity.email };
}

type CodeRequest = {
  /** Requests a code, and then opens the screen on which it is entered. */
  sendCode: (identity: Identity) => void;
  isSending: boolean;
  error: string | undefined;
  clearError: () => void;
};

export function useCodeRequest(): CodeRequest {
  const navigation = useNavigation();
  const authApi = useSession((session) => session.authApi);
  const request = useMutation({
    mutationFn: (identity: Identity) => authApi.requestCode(getRecipient(identity)),
  });

  function sendCode(identity: Identity): void {
    if (!request.isPending) {
      request.mutate(identity, {
        onSuccess: (delivery) => navigation.navigate('CodeEntry', { identity, ...delivery }),
      });
    }
  }

  function clearError(): void {
    if (request.isError) {
      request.reset();
    }
  }

  return {
    sendCode,
    isSending: request.isPending,
    error: describeSignInError(request.error),
    clearError,
  };
}
