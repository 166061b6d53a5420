import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { BrandKit } from '../../api/types';
import { BrandColorField } from '../../components/brand/BrandColorField';
import { BrandKitForm } from '../../components/brand/BrandKitForm';
import { useBrandKitForm } from '../../components/brand/useBrandKitForm';
import { Button } from '../../components/controls/Button';
import { FieldError } from '../../components/controls/FieldError';
import { ConfirmSheet } from '../../components/structure/ConfirmSheet';
import { FormLayout } from '../../components/structure/FormLayout';
import { useAccount } from '../../hooks/useAppContext';
import { useSaveBrandKit } from '../../hooks/useBrandKits';
import { describeError } from '../../i18n/describeError';
import { updateDeviceState } from '../../state/deviceStateStore';
import { showToast } from '../../state/toastStore';
import type { BrandTextField } from '../../validation/brandKitForm';

/** Adds a kit when `brandKit` is null. */
type BrandKitEditorProps = { brandKit: BrandKit | null; focusedField?: BrandTextField };

export function BrandKitEditor({ brandKit, focusedField }: BrandKitEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { brandKits, deviceState } = useAccount();
  const model = useBrandKitForm(brandKit);
  const { isDirty } = model.form.formState;
  const saving = useSaveBrandKit();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !saving.isSuccess, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  useEffect(
    () => brandKits.getState().beginEditing(model.brandKitId),
    [brandKits, model.brandKitId],
  );

  useEffect(() => {
    if (focusedField) {
      model.form.setFocus(focusedField);
    }
  }, [focusedField, model.form]);

  // An effect, so that `usePreventRemove` has been lifted when the screen closes.
  useEffect(() => {
    if (saving.isSuccess) {
      navigation.goBack();
    }
  }, [saving.isSuccess, navigation]);

  function handleSaved(): void {
    if (brandKit === null) {
      void updateDeviceState(deviceState, { activeBrandKitId: model.brandKitId });
    }
    showToast(t('brand.kit.saved'), 'success');
  }

  const saveBrandKit = model.form.handleSubmit((fields) =>
    saving.mutate({ ...fields, id: model.brandKitId }, { onSuccess: handleSaved }),
  );

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <>
      <FormLayout
        footer={
          <>
            {saving.isError && <FieldError message={describeError(saving.error)} />}
            <Button
              label={t('brand.kit.save')}
              isLoading={saving.isPending}
              onPress={() => void saveBrandKit()}
            />
          </>
        }
      >
        <BrandKitForm model={model} hasUpiField />
        <BrandColorField form={model.form} />
      </FormLayout>
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title={t('brand.kit.discard.title')}
        body={t('brand.kit.discard.body')}
        confirmLabel={t('brand.kit.discard.confirm')}
        isDestructive
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    </>
  );
}
