import { useState } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Credentials } from '../../api/types';
import { IconButton } from '../../components/controls/IconButton';
import { TextField } from '../../components/controls/TextField';
import { MIN_PASSWORD_LENGTH } from '../../validation/credentialsForm';

type CredentialFieldsProps = {
  form: UseFormReturn<Credentials>;
  /** Makes the phone offer to create a password, instead of filling in a saved one. */
  isNewPassword: boolean;
  onEdit: () => void;
  onSubmit: () => void;
};

export function CredentialFields({ form, isNewPassword, onEdit, onSubmit }: CredentialFieldsProps) {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <View className="gap-2.5">
      <Controller
        control={form.control}
        name="email"
        rules={{ onChange: onEdit }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('signIn.email.label')}
            error={fieldState.error?.message}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            enterKeyHint="next"
            inputMode="email"
            submitBehavior="submit"
            textContentType="username"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="password"
        rules={{ onChange: onEdit }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t(isNewPassword ? 'signIn.password.newLabel' : 'signIn.password.label')}
            error={fieldState.error?.message}
            accessory={
              <IconButton
                icon={isPasswordVisible ? 'eye-closed' : 'eye'}
                label={t(isPasswordVisible ? 'signIn.password.hide' : 'signIn.password.show')}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
            autoCapitalize="none"
            autoComplete={isNewPassword ? 'new-password' : 'current-password'}
            autoCorrect={false}
            enterKeyHint="go"
            passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
            secureTextEntry={!isPasswordVisible}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={onSubmit}
          />
        )}
      />
    </View>
  );
}
