import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { durations } from '../../theme/tokens';
import { createResolver } from '../../validation/createResolver';
import { renameFormSchema } from './designTitle';

type RenameFormProps = { title: string; onRename: (title: string) => void };

function RenameForm({ title, onRename }: RenameFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: createResolver(renameFormSchema),
    defaultValues: { title },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'title' });
  const submit = handleSubmit((values) => onRename(values.title));

  useEffect(() => {
    // The keyboard opens once the sheet is in place.
    const timer = setTimeout(() => setFocus('title'), durations.sheetTransition);
    return () => clearTimeout(timer);
  }, [setFocus]);

  return (
    <View className="gap-4">
      <TextField
        ref={ref}
        selectTextOnFocus
        label={t('myDesigns.rename.label')}
        value={value}
        error={fieldState.error?.message}
        inputComponent={BottomSheetTextInput}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={onChange}
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common.save')} onPress={submit} />
    </View>
  );
}

type RenameSheetProps = RenameFormProps & { isOpen: boolean; onClose: () => void };

export function RenameSheet({ isOpen, onClose, ...formProps }: RenameSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} title={t('myDesigns.rename.title')} onClose={onClose}>
      <RenameForm {...formProps} />
    </BottomSheet>
  );
}
