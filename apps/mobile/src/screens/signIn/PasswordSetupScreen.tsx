import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { FieldError } from '../../components/controls/FieldError';
import { Text } from '../../components/controls/Text';
import { AppBar } from '../../components/structure/AppBar';
import { FormLayout } from '../../components/structure/FormLayout';
import { Screen } from '../../components/structure/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { createResolver } from '../../validation/createResolver';
import { MIN_PASSWORD_LENGTH, newPasswordFormSchema } from '../../validation/credentialsForm';
import { CredentialFields } from './CredentialFields';
import { useCodeRequest } from './useCodeRequest';

/** Sign-up and reset send the same requests, so that neither reveals whether an account exists. */
export function PasswordSetupScreen({ navigation, route }: RootScreenProps<'PasswordSetup'>) {
  const { purpose, email } = route.params;
  const { t } = useTranslation();
  const { sendCode, isSending, error, clearError } = useCodeRequest();
  const form = useForm({
    resolver: createResolver(newPasswordFormSchema),
    defaultValues: { email, password: '' },
  });
  const submitForm = form.handleSubmit(sendCode);
  return (
    <Screen>
      <AppBar onBack={navigation.goBack} />
      <FormLayout
        hasDivider={false}
        footer={
          <>
            <FieldError message={error} />
            <Button
              label={t('signIn.sendCode')}
              isLoading={isSending}
              onPress={() => void submitForm()}
            />
          </>
        }
      >
        <Text role="heading" variant="display" className="mt-3">
          {t(`signIn.setup.${purpose}.title`)}
        </Text>
        <Text color="textSecondary" className="mb-5 mt-2.5">
          {t(`signIn.setup.${purpose}.body`, { minLength: MIN_PASSWORD_LENGTH })}
        </Text>
        <CredentialFields
          form={form}
          isNewPassword
          onEdit={clearError}
          onSubmit={() => void submitForm()}
        />
      </FormLayout>
    </Screen>
  );
}
