import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';

import type { BrandTextField } from '../../validation/brandKitForm';
import { TextField } from '../controls/TextField';
import { BrandPreview } from './BrandPreview';
import { LogoField } from './LogoField';
import type { BrandKitFormModel } from './useBrandKitForm';

const INPUT_PROPS: Record<BrandTextField, TextInputProps> = {
  name: { autoCapitalize: 'words', autoCorrect: false, textContentType: 'organizationName' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  address: { autoCapitalize: 'words', autoComplete: 'street-address', autoCorrect: false },
  email: { autoCapitalize: 'none', autoComplete: 'email', autoCorrect: false, inputMode: 'email' },
  website: { autoCapitalize: 'none', autoCorrect: false, inputMode: 'url', textContentType: 'URL' },
  tagline: { autoCapitalize: 'sentences', autoComplete: 'off' },
  upiId: { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false, inputMode: 'email' },
};

type BrandFieldProps = {
  form: BrandKitFormModel['form'];
  name: BrandTextField;
  /** Focused by the keyboard's Next key. Without it, the key closes the keyboard. */
  nextName?: BrandTextField;
  className?: string;
};

function BrandField({ form, name, nextName, className }: BrandFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      label={t(`brand.form.labels.${name}`)}
      error={error?.message}
      className={className}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      value={value}
      onBlur={onBlur}
      onChangeText={onChange}
      onSubmitEditing={() => nextName && form.setFocus(nextName)}
      {...INPUT_PROPS[name]}
    />
  );
}

type BrandKitFormProps = {
  model: BrandKitFormModel;
  /** Onboarding asks only for what a poster's footer shows. */
  hasUpiField?: boolean;
};

export function BrandKitForm({ model, hasUpiField }: BrandKitFormProps) {
  const { form } = model;
  return (
    <View className="gap-2.5">
      <BrandPreview model={model} />
      <View className="mt-1 flex-row items-start gap-3">
        <LogoField form={form} />
        <BrandField form={form} name="name" nextName="phone" className="flex-1" />
      </View>
      <BrandField form={form} name="phone" nextName="address" />
      <BrandField form={form} name="address" nextName="email" />
      <BrandField form={form} name="email" nextName="website" />
      <BrandField form={form} name="website" nextName="tagline" />
      <BrandField form={form} name="tagline" nextName={hasUpiField ? 'upiId' : undefined} />
      {hasUpiField && <BrandField form={form} name="upiId" />}
    </View>
  );
}
