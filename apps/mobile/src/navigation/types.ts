import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TemplateFilter } from '../api/types';

export type MainTabParamList = {
  Home: undefined;
  MyDesigns: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  CodeEntry: { phone: string; expiresInSec: number; resendAfterSec: number };
  Onboarding: undefined;
  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;
  TemplateBrowser: { title: string; filter: TemplateFilter };
  Editor: { templateId: string } | { designId: string; opensExport?: boolean };
  /** Adds a kit when `brandKitId` is absent. */
  BrandKit: { brandKitId?: string };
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
