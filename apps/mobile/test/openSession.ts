import AsyncStorage from '@react-native-async-storage/async-storage';
import { createImageLayer, type DesignDocument } from '@toran/design';

import { FIXED_CODE, type InMemoryBackend } from '../dev/inMemoryBackend';
import type { Services } from '../src/services/types';
import type { Account } from '../src/state/account';
import { createSessionStore, type SessionStore } from '../src/state/sessionStore';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { buildDesign, TEST_PHONE } from './fixtures';

/** Does what a launch does, without rendering. */
export async function restoreSession(services: Services): Promise<SessionStore> {
  const session = createSessionStore(services);
  await session.getState().restoreSession();
  return session;
}

/** Returns the account that a relaunch opens. */
export async function restoreAccount(services: Services): Promise<Account> {
  return (await restoreSession(services)).getState().account!;
}

export async function signIn(session: SessionStore, phone = TEST_PHONE): Promise<Account> {
  const { authApi, startSession } = session.getState();
  await startSession(await authApi.verifyCode({ phone, code: FIXED_CODE }));
  return session.getState().account!;
}

/** Signs in on a new installation. An account that is open already keeps its state in memory. */
export async function signInOnNewDevice(
  backend: InMemoryBackend,
): Promise<{ services: FakeServices; session: SessionStore; account: Account }> {
  await AsyncStorage.clear();
  const services = createFakeServices(backend.http);
  const session = await restoreSession(services);
  return { services, session, account: await signIn(session) };
}

export function listDraftTitles({ drafts }: Account): string[] {
  return Object.values(drafts.getState().records).map(({ design }) => design.title);
}

export function buildPhotoDocument(mediaId: string): DesignDocument {
  const { layersJson } = buildDesign();
  const source = { kind: 'media', mediaId } as const;
  const box = { x: 0, y: 0, width: 500, height: 500 };
  const layers = [createImageLayer({ id: 'photo', role: 'photo', source, ...box })];
  return { ...layersJson, scenes: [{ ...layersJson.scenes[0], layers }] };
}
