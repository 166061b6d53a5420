import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, render, screen } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';

import createApp from '../App';
import {
  createInMemoryBackend,
  createSession,
  insertLedgerEntry,
  insertUser,
  storeBrandKit,
  storeDesign,
  type InMemoryBackend,
} from '../dev/inMemoryBackend';
import type { BrandKitInput, DesignInput, User } from '../src/api/types';
import type { RootStackParamList } from '../src/navigation/types';
import type { Store } from '../src/services/types';
import { createDraftStorage } from '../src/state/draftStorage';
import { saveLanguageChoice, type LanguageChoice } from '../src/state/interfaceLanguageStore';
import { createSessionStore } from '../src/state/sessionStore';
import { useMeasurementQueue } from '../src/state/textMeasurements';
import { hideToast } from '../src/state/toastStore';
import { createFakeServices, type FakeDevice, type FakeServices } from './createFakeServices';
import { imagesByUri } from './fakeImageManipulator';
import { buildBrandKit, buildDesign, TEST_PHONE } from './fixtures';

export type RenderAppOptions = {
  /** Defaults to true. When false, the backend has no account, and the account options are unused. */
  isSignedIn?: boolean;
  language?: User['language'];
  /** Defaults to `restaurant`. */
  categoryId?: string | null;
  /** Defaults to one kit, "Sample Cafe". With none, the app opens on Onboarding. */
  brandKits?: Partial<BrandKitInput>[];
  /** Stored on the phone and on the backend, with the default kit. */
  drafts?: Partial<DesignInput>[];
  creditBalance?: number;
  /** Makes the account a subscriber until this time. */
  premiumUntil?: string;
  /** Defaults to the sandbox store. */
  store?: Store;
  /** The phone's language tag, such as `ta-IN`. */
  deviceLocale?: string;
  /** The stored choice. Defaults to English, so that `deviceLocale` does not change the labels. */
  interfaceLanguage?: LanguageChoice;
  isOnline?: boolean;
  /** Changes the backend or the phone before the first launch. */
  beforeLaunch?: (context: Pick<RenderedApp, 'backend' | 'device'>) => void | Promise<void>;
};

export type RenderedApp = {
  backend: InMemoryBackend;
  device: FakeDevice;
  /** Quits the app and starts it again on the same phone, at `launchTime` if it is given. */
  relaunch: (launchTime?: Date) => Promise<void>;
  /** Switches airplane mode. `backend.setReachable` fails requests without the phone knowing. */
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Opens a screen without going through the ones that lead to it. */
  navigate: <TRoute extends keyof RootStackParamList>(
    route: TRoute,
    params?: RootStackParamList[TRoute],
  ) => Promise<void>;
};

/** Long enough for chained requests and renders; shorter than any delay that the app sets. */
const SETTLE_STEP_COUNT = 6;
const QUERY_CACHE_WRITE_INTERVAL_MS = 1000;
export const CHARACTER_WIDTH_EM = 0.5;

// In fake time: `findBy*` and `waitFor` outlast the sync delay and the retries of a query.
configure({ asyncUtilTimeout: 5000 });

// Jest fires no layout events, so `TextMeasurer` never answers.
useMeasurementQueue.subscribe(({ requests }) => {
  requests.forEach(({ text, resolveWidth }) => resolveWidth(text.length * CHARACTER_WIDTH_EM));
});

beforeEach(async () => {
  await AsyncStorage.clear();
  imagesByUri.clear();
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Advances the fake clock by `durationMs`, then lets pending requests and renders finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

async function signIn(
  { records }: InMemoryBackend,
  services: FakeServices,
  options: RenderAppOptions,
): Promise<void> {
  const { language = 'en', categoryId = 'restaurant', brandKits = [{}], drafts = [] } = options;
  const { premiumUntil = null } = options;
  const plan = { isPremium: premiumUntil !== null, premiumUntil };
  const user = insertUser(records, { phone: TEST_PHONE, language, categoryId, ...plan });
  brandKits.forEach((fields) => storeBrandKit(records, user, buildBrandKit(fields)));
  for (const fields of drafts) {
    const design = buildDesign({ brandKitId: user.defaultBrandKitId, ...fields });
    storeDesign(records, user, design);
    await createDraftStorage(user.id).writeRecord({ design, pendingChange: null });
  }
  if (options.creditBalance) {
    insertLedgerEntry(records, user, { delta: options.creditBalance, reason: 'purchase' });
  }
  await createSessionStore(services).getState().startSession(createSession(records, user));
}

async function launchApp(services: FakeServices): Promise<void> {
  hideToast();
  const App = createApp(services);
  render(<App />);
  await advanceTime();
}

/**
 * Mounts the whole app on an in-memory backend and a fake phone, and resolves when its first screen
 * has loaded. Timers are fake in each file that imports this module. A poster is hidden from screen
 * readers, so queries for its layers (`layer-{id}`) and text need `includeHiddenElements`.
 */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { isSignedIn = true, deviceLocale = 'en-IN', isOnline = true } = options;
  const backend = createInMemoryBackend();
  const services = createFakeServices(backend.http);
  services.store = options.store ?? services.store;
  const { device } = services;
  const locale = { languageTag: deviceLocale, languageCode: deviceLocale.split('-')[0] };
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);

  function applyConnection(isConnected: boolean): void {
    backend.setReachable(isConnected);
    onlineManager.setOnline(isConnected);
  }

  applyConnection(isOnline);
  saveLanguageChoice(options.interfaceLanguage ?? 'en');
  if (isSignedIn) {
    await signIn(backend, services, options);
  }
  await options.beforeLaunch?.({ backend, device });
  await launchApp(services);

  return {
    backend,
    device,
    async relaunch(launchTime) {
      await advanceTime(QUERY_CACHE_WRITE_INTERVAL_MS);
      await screen.unmountAsync();
      // This also resets the fake clock.
      jest.clearAllTimers();
      jest.setSystemTime(launchTime ?? Date.now());
      await launchApp(services);
    },
    async setOnline(isConnected) {
      await act(async () => applyConnection(isConnected));
      await advanceTime();
    },
    async navigate(route, params) {
      const [firstScreen] = screen.UNSAFE_root.findAll(
        ({ props }) => props.route && props.navigation,
      );
      await act(async () => firstScreen?.props.navigation.navigate(route, params));
      await advanceTime();
    },
  };
}
