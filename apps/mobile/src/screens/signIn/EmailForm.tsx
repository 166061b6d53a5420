import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Credentials } from '../../api/types';
import { Button } from '../../components/controls/Button';
import { FieldError } from '../../components/controls/FieldError';
import { TextLink } from '../../components/controls/TextLink';
import { useSession } from '../../hooks/useAppContext';
import { createResolver } from '../../validation/createResolver';
import { logInFormSchema } from '../../validation/credentialsForm';
import { CredentialFields } from './CredentialFields';
import { describeSignInError } from './describeSignInError';

export function EmailForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const authApi = useSession((session) => session.authApi);
  const startSession = useSession((session) => session.startSession);
  const form = useForm({
    resolver: createResolver(logInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const login = useMutation({
    mutationFn: async (credentials: Credentials) => startSession(await authApi.logIn(credentials)),
  });

  const logIn = form.handleSubmit((credentials) => {
    if (!login.isPending) {
      login.mutate(credentials);
    }
  });

  function openPasswordSetup(purpose: 'signUp' | 'reset'): void {
    navigation.navigate('PasswordSetup', { purpose, email: form.getValues('email') });
  }

  return (
    <View>
      <CredentialFields
        form={form}
        isNewPassword={false}
        onEdit={() => login.isError && login.reset()}
        onSubmit={() => void logIn()}
      />
      <FieldError message={describeSignInError(login.error)} />
      <View className="flex-row flex-wrap justify-between gap-x-4 px-1">
        <TextLink label={t('signIn.email.signUp')} onPress={() => openPasswordSetup('signUp')} />
        <TextLink label={t('signIn.email.reset')} onPress={() => openPasswordSetup('reset')} />
      </View>
      <Button
        label={t('signIn.email.submit')}
        isLoading={login.isPending}
        onPress={() => void logIn()}
      />
    </View>
  );
}
