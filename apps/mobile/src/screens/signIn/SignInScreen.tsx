import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '../../../assets/images/logo.webp';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/controls/Text';
import { Garland } from '../../components/structure/Garland';
import { Screen } from '../../components/structure/Screen';
import { colors, typography } from '../../theme/tokens';
import { EmailForm } from './EmailForm';
import { LanguageButton } from './LanguageButton';
import { LegalNotice } from './LegalNotice';
import { PhoneForm } from './PhoneForm';
import { PosterCollage } from './PosterCollage';

/** The narrowest window in which each line of the headline fits at its full size. */
const HEADLINE_WINDOW_WIDTH = 390;

function Headline() {
  const { t } = useTranslation();
  const scale = Math.min(1, useWindowDimensions().width / HEADLINE_WINDOW_WIDTH);
  const size = { fontSize: typography.display.fontSize * scale };
  return (
    <View className="items-center gap-2.5">
      <View className="flex-row items-center gap-2">
        <Image source={logo} style={{ width: 32, height: 32 }} />
        <Text variant="title" style={{ fontSize: 22 }}>
          {t('common.appName')}
        </Text>
      </View>
      <Text
        role="heading"
        variant="display"
        allowFontScaling={false}
        className="text-center"
        style={size}
      >
        {`${t('signIn.headline')}\n`}
        <Text variant="display" color="secondary" allowFontScaling={false} style={size}>
          {t('signIn.headlineAccent')}
        </Text>
      </Text>
    </View>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const bottomInset = useSafeAreaInsets().bottom;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [usesEmail, setUsesEmail] = useState(false);

  return (
    <Screen>
      <LinearGradient
        colors={[colors.celebration, colors.background]}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: '55%' }}
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          bounces={false}
          contentContainerClassName="grow"
          keyboardShouldPersistTaps="handled"
        >
          {!isKeyboardVisible && <Garland />}
          <PosterCollage />
          {!isKeyboardVisible && <LanguageButton />}
          <View
            className="px-screenInset pt-4"
            style={{ paddingBottom: isKeyboardVisible ? 12 : bottomInset + 4 }}
          >
            <Headline />
            <View className="mt-5">{usesEmail ? <EmailForm /> : <PhoneForm />}</View>
            {!isKeyboardVisible && (
              <>
                <Button
                  label={t(usesEmail ? 'signIn.usePhone' : 'signIn.useEmail')}
                  icon={usesEmail ? 'phone' : 'mail'}
                  variant="secondary"
                  className="mt-2.5"
                  onPress={() => setUsesEmail(!usesEmail)}
                />
                <LegalNotice />
              </>
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}
