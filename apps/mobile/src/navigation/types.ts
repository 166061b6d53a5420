import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Aspect } from '@toran/design';

import type { CodeDelivery, Credentials, KeptText, Suggestion, TemplateFilter } from '../api/types';
import type { DraftContent } from '../state/draftStore';
import type { BrandTextField } from '../validation/brandKitForm';

/** By default, the design has the active brand kit and no template. */
export type NewDesign = Pick<DraftContent, 'layersJson' | 'title' | 'source'> &
  Partial<Pick<DraftContent, 'brandKitId' | 'templateId'>>;

export type MainTabParamList = {
  Home: undefined;
  CreateWithAi: { scrollsToPrompt: boolean } | undefined;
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
  /** `blankAspect` and `newDesign` start a design that becomes a draft when it is first changed. */
  Editor: (
    | { templateId: string }
    | { designId: string; opensExport?: boolean }
    | { blankAspect: Aspect }
    | { newDesign: NewDesign; opensExport?: boolean }
  ) & {
    suggestion?: Suggestion;
    opensQuickEdit?: boolean;
    /** The texts that a translated copy left as they were. Quick edit opens with them first. */
    keptTexts?: KeptText[];
  };
  FestivalCalendar: undefined;
  AiJob: { jobId: string };
  /** With `isFromEditor`, a suggestion goes to the Editor below this screen. */
  Assistant: { isFromEditor: boolean } | undefined;
  /** Adds a kit when `brandKitId` is absent. */
  BrandKit: { brandKitId?: string; focusedField?: BrandTextField };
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
