import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '../../../assets/images/logo.webp';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/controls/Text';
import { Garland } from '../../components/structure/Garland';
import { Screen } from '../../components/structure/Screen';
import { useSession } from '../../hooks/useAppContext';
import type { RootScreenProps } from '../../navigation/types';
import { colors, typography } from '../../theme/tokens';
import { INDIA_CALLING_CODE } from '../../validation/phone';
import { signInFormSchema } from '../../validation/signInForm';
import { describeSignInError } from './describeSignInError';
import { PhoneField } from './PhoneField';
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

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const authApi = useSession((session) => session.authApi);
  const bottomInset = useSafeAreaInsets().bottom;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { callingCode: INDIA_CALLING_CODE, phone: '' },
  });
  const codeRequest = useMutation({
    mutationFn: authApi.requestCode,
    onSuccess: (delivery, phone) => navigation.navigate('CodeEntry', { phone, ...delivery }),
  });

  const sendCode = handleSubmit(({ phone }) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(phone);
    }
  });

  function clearRequestError(): void {
    if (codeRequest.isError) {
      codeRequest.reset();
    }
  }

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
          <View
            className="gap-3 px-screenInset pt-4"
            style={{ paddingBottom: isKeyboardVisible ? 12 : bottomInset + 24 }}
          >
            <Headline />
            <View className="mt-2">
              <PhoneField
                control={control}
                requestError={describeSignInError(codeRequest.error)}
                onEdit={clearRequestError}
                onSubmit={() => void sendCode()}
              />
            </View>
            <Button
              label={t('signIn.sendCode')}
              isLoading={codeRequest.isPending}
              onPress={() => void sendCode()}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}
