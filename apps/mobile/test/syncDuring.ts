import { waitFor } from '@testing-library/react-native';

import type { InMemoryBackend } from '../dev/inMemoryBackend';
import type { OperationId } from '../dev/inMemoryBackend/handler';
import type { Account } from '../src/state/account';

/** Runs a sync, and calls `action` between the arrival of `operationId` and its response. */
export async function syncDuring(
  { backend, account }: { backend: InMemoryBackend; account: Account },
  operationId: OperationId,
  action: () => Promise<void>,
): Promise<void> {
  const releaseResponse = backend.holdNextResponse(operationId);
  const requestCount = backend.listRequests(operationId).length;
  const sync = account.sync.syncNow();
  await waitFor(() => expect(backend.listRequests(operationId)).toHaveLength(requestCount + 1));
  await action();
  releaseResponse();
  await sync;
}
