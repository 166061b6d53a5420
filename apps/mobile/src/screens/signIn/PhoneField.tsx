import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FieldError } from '../../components/controls/FieldError';
import { FieldFrame } from '../../components/controls/FieldFrame';
import { Icon } from '../../components/controls/Icon';
import { Input } from '../../components/controls/Input';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { parsePhone } from '../../validation/phone';
import type { SignInFormValues } from '../../validation/signInForm';
import { CallingCodeSheet } from './CallingCodeSheet';

type PhoneFieldProps = {
  control: Control<SignInFormValues, unknown, unknown>;
  /** Shown when the number itself is valid. */
  requestError: string | undefined;
  onEdit: () => void;
  onSubmit: () => void;
};

export function PhoneField({ control, requestError, onEdit, onSubmit }: PhoneFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field: callingCode } = useController({
    control,
    name: 'callingCode',
    rules: { deps: 'phone' },
  });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'phone' });

  function changePhone(text: string): void {
    const internationalPhone = parsePhone(text);
    onChange(internationalPhone?.nationalNumber ?? text);
    if (internationalPhone) {
      callingCode.onChange(internationalPhone.countryCallingCode);
    }
    onEdit();
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View>
      <FieldFrame isFocused={isFocused} hasError={error !== undefined} className="flex-row">
        <Touchable
          aria-label={t('signIn.country.button', { callingCode: callingCode.value })}
          className="flex-row items-center gap-1 pl-4 pr-3"
          onPress={openSheet}
        >
          <Text variant="action">{`+${callingCode.value}`}</Text>
          <Icon name="nav-arrow-down" size={17} strokeWidth={2.4} />
        </Touchable>
        <View className="my-[15px] w-px bg-outline" />
        <Input
          ref={ref}
          aria-label={t('signIn.phone.label')}
          autoComplete="tel"
          inputMode="tel"
          placeholder={t('signIn.phone.label')}
          style={{ flex: 1, paddingHorizontal: 14 }}
          value={value}
          onBlur={() => setIsFocused(false)}
          onChangeText={changePhone}
          onFocus={() => setIsFocused(true)}
          onSubmitEditing={onSubmit}
        />
      </FieldFrame>
      <FieldError message={error?.message ?? requestError} />
      <CallingCodeSheet
        isOpen={isSheetOpen}
        selectedCallingCode={callingCode.value}
        onSelect={callingCode.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
