import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CodeDelivery, Credentials, TemplateFilter } from '../api/types';

export type MainTabParamList = {
  Home: undefined;
  MyDesigns: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  PasswordSetup: { purpose: 'signUp' | 'reset'; email: string };
  /** With credentials, the code makes `password` the account's password. */
  CodeEntry: CodeDelivery & { identity: { phone: string } | Credentials };
  Onboarding: undefined;
  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;
  TemplateBrowser: { filter?: TemplateFilter; focusesSearch?: boolean } | undefined;
  Editor: { templateId: string } | { designId: string; opensExport?: boolean };
  /** Adds a kit when `brandKitId` is absent. */
  BrandKit: { brandKitId?: string };
  Store: undefined;
  CreditHistory: undefined;
  Legal: { documentId: 'terms' | 'privacy' };
  Licenses: undefined;
};

export type RootScreenProps<TRoute extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TRoute
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation declares it so.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges with its declaration.
    interface RootParamList extends RootStackParamList {}
  }
}
