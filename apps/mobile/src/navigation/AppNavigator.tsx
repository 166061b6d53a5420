import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { UnlockProvider } from '../components/catalog/UnlockProvider';
import { ModalBackground } from '../components/structure/ModalContainer';
import { useSession } from '../hooks/useAppContext';
import { useTokenRevocation } from '../hooks/useTokenRevocation';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { BrandKitScreen } from '../screens/brandKit/BrandKitScreen';
import { AiJobScreen } from '../screens/createWithAi/job/AiJobScreen';
import { CreditHistoryScreen } from '../screens/creditHistory/CreditHistoryScreen';
import { EditorScreen } from '../screens/editor/EditorScreen';
import { FestivalCalendarScreen } from '../screens/festivalCalendar/FestivalCalendarScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { LicensesScreen } from '../screens/legal/LicensesScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { CodeEntryScreen } from '../screens/signIn/CodeEntryScreen';
import { PasswordSetupScreen } from '../screens/signIn/PasswordSetupScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { StoreScreen } from '../screens/store/StoreScreen';
import { TemplateBrowserScreen } from '../screens/templateBrowser/TemplateBrowserScreen';
import { createQueryClient } from '../state/queryClient';
import { colors } from '../theme/tokens';
import { AccountProvider } from './AccountProvider';
import { MainTabs } from './MainTabs';
import { selectFlow, type Flow } from './selectFlow';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

function renderWithUnlockSheets({ children }: { children: ReactElement }): ReactElement {
  return <UnlockProvider>{children}</UnlockProvider>;
}

function renderBehindSheets({ children }: { children: ReactNode }): ReactElement {
  return <ModalBackground>{children}</ModalBackground>;
}

type RootStackProps = { flow: Flow };

function RootStack({ flow }: RootStackProps) {
  // This component mounts again at each sign-in and sign-out.
  useTokenRevocation();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={hideSplashScreen}>
      <BottomSheetModalProvider>
        <Stack.Navigator
          layout={renderBehindSheets}
          screenOptions={{
            headerShown: false,
            title: 'Toran',
            animation: isMotionReduced ? 'fade' : 'default',
          }}
        >
          {flow === 'signIn' && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="PasswordSetup" component={PasswordSetupScreen} />
              <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
            </>
          )}
          {flow === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
          {flow === 'main' && (
            <Stack.Group screenLayout={renderWithUnlockSheets}>
              <Stack.Screen name="MainTabs" component={MainTabs} />
              <Stack.Screen name="TemplateBrowser" component={TemplateBrowserScreen} />
              <Stack.Screen name="FestivalCalendar" component={FestivalCalendarScreen} />
              <Stack.Screen name="AiJob" component={AiJobScreen} />
              <Stack.Screen name="Assistant" component={AssistantScreen} />
              <Stack.Screen name="BrandKit" component={BrandKitScreen} />
              {/* The back swipe would compete with dragging a layer. */}
              <Stack.Screen
                name="Editor"
                component={EditorScreen}
                options={{ gestureEnabled: false }}
              />
              {/* A native modal would cover the sheets and the toasts. */}
              <Stack.Screen
                name="Store"
                component={StoreScreen}
                options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
              />
              <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
              <Stack.Screen name="Licenses" component={LicensesScreen} />
            </Stack.Group>
          )}
          <Stack.Screen name="Legal" component={LegalScreen} navigationKey={flow} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

export function AppNavigator() {
  const flow = useSession(selectFlow);
  const account = useSession((session) => session.account);
  const [signedOutQueryClient] = useState(createQueryClient);
  if (flow === null) {
    return null;
  }
  return account ? (
    <AccountProvider account={account}>
      <RootStack flow={flow} />
    </AccountProvider>
  ) : (
    <QueryClientProvider client={signedOutQueryClient}>
      <RootStack flow={flow} />
    </QueryClientProvider>
  );
}
