import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Makes React Query's "online" mean that the API answers, and "focused" that the app is open. */
export function configureConnectivity(apiBaseUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Both are null until known, and requests need not wait for the first check.
      setOnline(isConnected !== false && isInternetReachable !== false);
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      setFocused(status === 'active');
      if (status === 'active') {
        // iOS delivers no network events to an app in the background.
        void NetInfo.refresh();
      }
    });
    return () => subscription.remove();
  });
}
