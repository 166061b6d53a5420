import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { applyLanguage } from '../i18n/applyLanguage';
import {
  findInterfaceLanguage,
  isInterfaceLanguage,
  type InterfaceLanguage,
} from '../i18n/languages';
import { reportError } from '../services/crashReporting';
import { INTERFACE_LANGUAGE_STORAGE_KEY } from './storageKeys';

/** `device` follows the phone's settings. */
export type LanguageChoice = InterfaceLanguage | 'device';

type InterfaceLanguageState = {
  /** Belongs to the phone, not to an account. Null until `restoreLanguageChoice` has ended. */
  choice: LanguageChoice | null;
};

export const useInterfaceLanguageStore = create<InterfaceLanguageState>(() => ({ choice: null }));

/** Applies the stored choice before it is published, so the first screen never shows English. */
export async function restoreLanguageChoice(): Promise<void> {
  useInterfaceLanguageStore.setState({ choice: null });
  const stored = await AsyncStorage.getItem(INTERFACE_LANGUAGE_STORAGE_KEY).catch(reportError);
  const choice = isInterfaceLanguage(stored) ? stored : 'device';
  const language = choice === 'device' ? findInterfaceLanguage(getLocales()) : choice;
  await applyLanguage(language).catch(reportError);
  useInterfaceLanguageStore.setState({ choice });
}

export function saveLanguageChoice(choice: LanguageChoice): void {
  useInterfaceLanguageStore.setState({ choice });
  AsyncStorage.setItem(INTERFACE_LANGUAGE_STORAGE_KEY, choice).catch(reportError);
}
