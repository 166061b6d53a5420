import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { createResolver } from '../../validation/createResolver';
import { INDIA_CALLING_CODE } from '../../validation/phone';
import { signInFormSchema } from '../../validation/signInForm';
import { PhoneField } from './PhoneField';
import { useCodeRequest } from './useCodeRequest';

export function PhoneForm() {
  const { t } = useTranslation();
  const { sendCode, isSending, error, clearError } = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: createResolver(signInFormSchema),
    defaultValues: { callingCode: INDIA_CALLING_CODE, phone: '' },
  });
  const submitForm = handleSubmit(sendCode);
  return (
    <View className="gap-3">
      <PhoneField
        control={control}
        requestError={error}
        onEdit={clearError}
        onSubmit={() => void submitForm()}
      />
      <Button
        label={t('signIn.sendCode')}
        isLoading={isSending}
        onPress={() => void submitForm()}
      />
    </View>
  );
}
