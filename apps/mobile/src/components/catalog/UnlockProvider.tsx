import { createContext, useCallback, useState, type ReactNode } from 'react';

import type { Suggestion, TemplateSummary } from '../../api/types';
import { useRequiredContext } from '../../hooks/useAppContext';
import { UnlockFlow } from './UnlockFlow';

/** `suggestion` is put in the design once it is unlocked. */
type RequestUnlock = (template: TemplateSummary, suggestion?: Suggestion) => void;

type UnlockRequest = { id: number; template: TemplateSummary; suggestion?: Suggestion };

const UnlockContext = createContext<RequestUnlock | null>(null);

/** Returns a function that offers a premium template, and opens the Editor once it is paid for. */
export function useRequestUnlock(): RequestUnlock {
  return useRequiredContext(UnlockContext, 'UnlockContext');
}

type UnlockProviderProps = { children: ReactNode };

/** Holds the unlock sheets of one screen. A card cannot, because its list recycles it. */
export function UnlockProvider({ children }: UnlockProviderProps) {
  const [request, setRequest] = useState<UnlockRequest | null>(null);
  const requestUnlock = useCallback<RequestUnlock>(
    (template, suggestion) =>
      setRequest((previous) => ({ id: (previous?.id ?? 0) + 1, template, suggestion })),
    [],
  );
  return (
    <UnlockContext value={requestUnlock}>
      {children}
      {request && (
        <UnlockFlow key={request.id} template={request.template} suggestion={request.suggestion} />
      )}
    </UnlockContext>
  );
}
