import { useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceMessage } from '../../hooks/useAnnouncement';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { hideToast, useToastStore, type Toast } from '../../state/toastStore';
import { shadows } from '../../theme/tokens';
import { Icon, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';

const TONES: Record<Toast['tone'], { icon: IconName; durationMs: number }> = {
  success: { icon: 'check', durationMs: 2200 },
  info: { icon: 'info-circle', durationMs: 6000 },
  error: { icon: 'warning-triangle', durationMs: 6000 },
};

const APP_BAR_HEIGHT = 64;

/** Shows the message of `showToast` above every screen and sheet. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const top = useSafeAreaInsets().top + APP_BAR_HEIGHT;
  const bottom = useTabBarInset();
  const isTabBarVisible = useToastStore((state) => state.isTabBarVisible);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // A tab has its banners at the top. Other screens have their actions at the bottom.
  const position = isTabBarVisible && !isKeyboardVisible ? { bottom } : { top };

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    announceMessage(toast.message);
    const timer = setTimeout(hideToast, TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      style={{ position: 'absolute', ...position, left: 0, right: 0, pointerEvents: 'none' }}
    >
      <View
        role="alert"
        className="mx-screenInset flex-row items-center gap-2.5 self-center rounded-banner border border-textInverse/25 bg-textPrimary px-4 py-3"
        style={shadows.high}
      >
        <Icon name={TONES[toast.tone].icon} size={20} color="accent" />
        <Text variant="bodyStrong" color="textInverse" className="shrink">
          {toast.message}
        </Text>
      </View>
    </Animated.View>
  );
}
