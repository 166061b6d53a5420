import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useFooterInset } from '../../hooks/useFooterInset';
import { spacing } from '../../theme/tokens';

type FormLayoutProps = {
  /** The main action. It stays above the keyboard. */
  footer: ReactNode;
  hasDivider?: boolean;
  children: ReactNode;
};

const FOOTER_PADDING = 12;
/** Leaves room for the error under the focused field. */
const FOCUSED_FIELD_MARGIN = 56;

/** Scrolls `children` above a fixed footer, and keeps the focused field visible. */
export function FormLayout({ footer, hasDivider = true, children }: FormLayoutProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = useFooterInset();
  const heightBehindKeyboard = paddingBottom - FOOTER_PADDING;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - heightBehindKeyboard + FOCUSED_FIELD_MARGIN}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: spacing.screenInset,
          paddingBottom: FOOTER_PADDING,
        }}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: heightBehindKeyboard }}>
        <View
          className={`gap-2.5 bg-background px-screenInset ${hasDivider ? 'border-t border-outline' : ''}`}
          style={{ paddingTop: FOOTER_PADDING, paddingBottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}
