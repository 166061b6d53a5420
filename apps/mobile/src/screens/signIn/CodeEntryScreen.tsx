import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isTransientError } from '../../api/apiError';
import { Button } from '../../components/controls/Button';
import { CodeInput } from '../../components/controls/CodeInput';
import { FieldError } from '../../components/controls/FieldError';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { AppBar } from '../../components/structure/AppBar';
import { FormLayout } from '../../components/structure/FormLayout';
import { Screen } from '../../components/structure/Screen';
import { useSession } from '../../hooks/useAppContext';
import type { RootScreenProps } from '../../navigation/types';
import { showToast } from '../../state/toastStore';
import { CODE_LENGTH } from '../../validation/code';
import { formatInternationalPhone } from '../../validation/phone';
import { CodeStatus } from './CodeStatus';
import { describeSignInError } from './describeSignInError';
import { getRecipient } from './useCodeRequest';

const NO_BREAK_SPACE = '\u00A0';

export function CodeEntryScreen({ navigation, route }: RootScreenProps<'CodeEntry'>) {
  const { identity, ...firstDelivery } = route.params;
  const channel = 'phone' in identity ? 'phone' : 'email';
  const destination =
    'phone' in identity
      ? formatInternationalPhone(identity.phone).replaceAll(' ', NO_BREAK_SPACE)
      : identity.email;
  const { t } = useTranslation();
  const authApi = useSession((session) => session.authApi);
  const startSession = useSession((session) => session.startSession);
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  const verification = useMutation({
    mutationFn: async (completeCode: string) =>
      startSession(await authApi.verifyCode({ ...identity, code: completeCode })),
    onError: (error) => {
      // After a transient failure, Verify sends the same code again.
      if (!isTransientError(error)) {
        setCode('');
      }
    },
  });
  const resend = useMutation({
    mutationFn: () => authApi.requestCode(getRecipient(identity)),
    onSuccess: () => {
      setResendCount((count) => count + 1);
      setCode('');
      verification.reset();
      showToast(t('signIn.code.resent'), 'success');
    },
  });

  function changeCode(newCode: string): void {
    if (verification.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    } else {
      verification.reset();
    }
  }

  return (
    <Screen>
      <AppBar onBack={navigation.goBack} />
      <FormLayout
        hasDivider={false}
        footer={
          <Button
            label={t('signIn.code.verify')}
            isDisabled={code.length < CODE_LENGTH}
            isLoading={verification.isPending}
            onPress={() => verification.mutate(code)}
          />
        }
      >
        <Text role="heading" variant="display" className="mt-3">
          {t('signIn.code.title')}
        </Text>
        <View className="mb-4 flex-row items-center gap-1">
          <Text color="textSecondary" className="min-w-0 shrink py-2">
            {t(`signIn.code.sentTo.${channel}`)} <Text variant="bodyStrong">{destination}</Text>
          </Text>
          <Touchable
            aria-label={t(`signIn.code.editLabel.${channel}`)}
            className="min-h-touch justify-center px-3"
            onPress={() => navigation.goBack()}
          >
            <Text variant="bodyStrong" color="secondary">
              {t('signIn.code.edit')}
            </Text>
          </Touchable>
        </View>
        <CodeInput
          label={t('signIn.code.label')}
          code={code}
          error={describeSignInError(verification.error)}
          isRejected={verification.isError && !isTransientError(verification.error)}
          onChange={changeCode}
        />
        <CodeStatus
          key={resendCount}
          delivery={resend.data ?? firstDelivery}
          isResending={resend.isPending}
          onResend={() => resend.mutate()}
        />
        <FieldError message={describeSignInError(resend.error)} />
      </FormLayout>
    </Screen>
  );
}
