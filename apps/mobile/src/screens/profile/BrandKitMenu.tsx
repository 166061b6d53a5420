import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { BrandKit } from '../../api/types';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { ConfirmSheet } from '../../components/structure/ConfirmSheet';
import { ListGroup, ListRow } from '../../components/structure/ListRow';
import { useAccount } from '../../hooks/useAppContext';
import { useDeleteBrandKit } from '../../hooks/useBrandKits';
import { useSavePreferences } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';
import { describeError } from '../../i18n/describeError';
import { updateDeviceState } from '../../state/deviceStateStore';
import { showToast } from '../../state/toastStore';

export type BrandKitMenuState = {
  /** Outlives the kit and `openSheet`, so that a sheet keeps its text while it closes. */
  brandKit: BrandKit;
  openSheet: 'actions' | 'delete' | null;
};

type BrandKitMenuProps = { state: BrandKitMenuState; onChange: (state: BrandKitMenuState) => void };

export function BrandKitMenu({ state: { brandKit, openSheet }, onChange }: BrandKitMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceState } = useAccount();
  const { defaultBrandKitId } = useProfile();
  const savePreferences = useSavePreferences();
  const deletion = useDeleteBrandKit();

  function closeSheet(): void {
    deletion.reset();
    onChange({ brandKit, openSheet: null });
  }

  function editBrandKit(): void {
    closeSheet();
    navigation.navigate('BrandKit', { brandKitId: brandKit.id });
  }

  function setDefault(): void {
    closeSheet();
    savePreferences({ defaultBrandKitId: brandKit.id });
    void updateDeviceState(deviceState, { activeBrandKitId: null });
  }

  function handleDeleted(): void {
    closeSheet();
    showToast(t('profile.kits.delete.done'), 'success');
  }

  return (
    <>
      <BottomSheet
        isOpen={openSheet === 'actions'}
        title={t('profile.kits.menuTitle')}
        subtitle={brandKit.name}
        onClose={closeSheet}
      >
        <ListGroup>
          <ListRow icon="edit-pencil" label={t('profile.kits.edit')} onPress={editBrandKit} />
          {brandKit.id !== defaultBrandKitId && (
            <ListRow icon="star" label={t('profile.kits.setDefault')} onPress={setDefault} />
          )}
          <ListRow
            icon="trash"
            label={t('common.delete')}
            isDestructive
            onPress={() => onChange({ brandKit, openSheet: 'delete' })}
          />
        </ListGroup>
      </BottomSheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title={t('profile.kits.delete.title')}
        body={t('profile.kits.delete.body', { name: brandKit.name })}
        confirmLabel={t('profile.kits.delete.confirm')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.isError ? describeError(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(brandKit.id, { onSuccess: handleDeleted })}
        onClose={closeSheet}
      />
    </>
  );
}
