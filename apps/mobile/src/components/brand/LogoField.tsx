import { useMutation } from '@tanstack/react-query';
import { getMediaPath, type Box } from '@toran/design';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { useAccount, useServices } from '../../hooks/useAppContext';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { describeError } from '../../i18n/describeError';
import { cropLogo } from '../../services/imageProcessing';
import type { ImageFile } from '../../services/types';
import { showToast } from '../../state/toastStore';
import { colors } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { BottomSheet } from '../structure/BottomSheet';
import { PhotoAccessSheet } from '../structure/PhotoAccessSheet';
import { LogoImage } from './BrandAvatar';
import { LogoCropper } from './LogoCropper';
import type { BrandKitFormModel } from './useBrandKitForm';

type LogoButtonProps = { logoPath: string | null; isLoading: boolean; onPress: () => void };

function LogoButton({ logoPath, isLoading, onPress }: LogoButtonProps) {
  const { t } = useTranslation();
  const frameClassName = logoPath
    ? 'border-outline bg-surface'
    : 'border-dashed border-outlineInput bg-surfaceInset';
  return (
    <Touchable
      aria-label={t(logoPath ? 'brand.logo.edit' : 'brand.logo.add')}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
    >
      <View
        className={`size-14 items-center justify-center overflow-hidden rounded-input border ${frameClassName}`}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors.textPrimary} />}
        {!isLoading && logoPath && <LogoImage logoPath={logoPath} />}
        {!isLoading && !logoPath && (
          <>
            <Icon name="media-image-plus" color="textSecondary" />
            <Text variant="tabLabel" color="textSecondary" allowFontScaling={false}>
              {t('brand.logo.caption')}
            </Text>
          </>
        )}
      </View>
      {logoPath && (
        <View className="absolute -bottom-1 -right-1.5 size-[26px] items-center justify-center rounded-full border-2 border-background bg-textPrimary">
          <Icon name="edit-pencil" size={13} color="textInverse" strokeWidth={2.2} />
        </View>
      )}
    </Touchable>
  );
}

type LogoFieldProps = { form: BrandKitFormModel['form'] };

export function LogoField({ form }: LogoFieldProps) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { imageFiles } = useAccount();
  const { field } = useController({ control: form.control, name: 'logoPath' });
  const { pickPhoto, isPreparing, accessSheetProps } = usePhotoPicker();
  const [openSheet, setOpenSheet] = useState<'options' | 'crop' | null>(null);
  const [photo, setPhoto] = useState<ImageFile | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function changeLogo(logoPath: string | null): void {
    field.onChange(logoPath);
    closeSheet();
  }

  const logoImport = useMutation({
    mutationFn: async ({ image, region }: { image: ImageFile; region: Box }) =>
      imageFiles.importMedia((await cropLogo(files, image, region)).uri),
    onSuccess: (mediaId) => changeLogo(getMediaPath(mediaId)),
    onError: (error) => showToast(describeError(error), 'error'),
  });

  function pickLogo(): void {
    closeSheet();
    void pickPhoto((pickedPhoto) => {
      setPhoto(pickedPhoto);
      setOpenSheet('crop');
    });
  }

  function handlePress(): void {
    Keyboard.dismiss();
    if (field.value) {
      setOpenSheet('options');
    } else {
      pickLogo();
    }
  }

  return (
    <View>
      <LogoButton logoPath={field.value} isLoading={isPreparing} onPress={handlePress} />
      <BottomSheet
        isOpen={openSheet === 'options'}
        title={t('brand.logo.title')}
        onClose={closeSheet}
      >
        <View className="gap-2.5">
          <Button label={t('brand.logo.change')} icon="media-image" onPress={pickLogo} />
          <Button
            label={t('brand.logo.remove')}
            icon="trash"
            variant="secondary"
            onPress={() => changeLogo(null)}
          />
        </View>
      </BottomSheet>
      <BottomSheet
        isOpen={openSheet === 'crop'}
        isDraggable={false}
        title={t('brand.logo.crop.title')}
        subtitle={t('brand.logo.crop.subtitle')}
        onClose={closeSheet}
      >
        {photo && (
          <LogoCropper
            key={photo.uri}
            photo={photo}
            isSaving={logoImport.isPending}
            onConfirm={(region) => logoImport.mutate({ image: photo, region })}
          />
        )}
      </BottomSheet>
      <PhotoAccessSheet {...accessSheetProps} />
    </View>
  );
}
