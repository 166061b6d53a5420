import { createContext, useCallback, useState, type ReactNode } from 'react';

import type { TemplateSummary } from '../../api/types';
import { useRequiredContext } from '../../hooks/useAppContext';
import { UnlockFlow } from './UnlockFlow';

type RequestUnlock = (template: TemplateSummary) => void;

const UnlockContext = createContext<RequestUnlock | null>(null);

/** Returns a function that offers a premium template, and opens the Editor once it is paid for. */
export function useRequestUnlock(): RequestUnlock {
  return useRequiredContext(UnlockContext, 'UnlockContext');
}

type UnlockProviderProps = { children: ReactNode };

/** Holds the unlock sheets of one screen. A card cannot, because its list recycles it. */
export function UnlockProvider({ children }: UnlockProviderProps) {
  const [request, setRequest] = useState<{ id: number; template: TemplateSummary } | null>(null);
  const requestUnlock = useCallback<RequestUnlock>(
    (template) => setRequest((previous) => ({ id: (previous?.id ?? 0) + 1, template })),
    [],
  );
  return (
    <UnlockContext value={requestUnlock}>
      {children}
      {request && <UnlockFlow key={request.id} template={request.template} />}
    </UnlockContext>
  );
}
