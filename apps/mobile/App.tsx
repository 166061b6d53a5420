import './global.css';

import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TextMeasurer } from './src/components/poster/TextMeasurer';
import { ErrorBoundary } from './src/components/structure/ErrorBoundary';
import { ToastHost } from './src/components/structure/ToastHost';
import { ServicesContext, SessionContext } from './src/hooks/useAppContext';
import { useApplyInterfaceLanguage } from './src/hooks/useInterfaceLanguage';
import { i18n } from './src/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { configureConnectivity } from './src/services/connectivity';
import { reportError } from './src/services/crashReporting';
import { INTERFACE_FONT_ASSETS } from './src/services/fontAssets';
import type { Services } from './src/services/types';
import { restoreLanguageChoice } from './src/state/interfaceLanguageStore';
import { createSessionStore } from './src/state/sessionStore';

/** Returns the root component. The entry point chooses the implementations in `services`. */
export default function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  configureConnectivity(services.http.getUri());
  void restoreLanguageChoice();
  const sessionStore = createSessionStore(services);
  sessionStore.getState().restoreSession().catch(reportError);

  return function App() {
    const [areFontsLoaded, fontError] = useFonts(INTERFACE_FONT_ASSETS);
    const isLanguageApplied = useApplyInterfaceLanguage();
    if (!isLanguageApplied || (!areFontsLoaded && !fontError)) {
      return null;
    }
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <I18nextProvider i18n={i18n}>
              <ServicesContext value={services}>
                <SessionContext value={sessionStore}>
                  <StatusBar style="dark" />
                  <ErrorBoundary>
                    <AppNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                  <TextMeasurer />
                </SessionContext>
              </ServicesContext>
            </I18nextProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
