import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { AppBar } from '../../components/structure/AppBar';
import { EmptyState } from '../../components/structure/EmptyState';
import { Screen } from '../../components/structure/Screen';
import { useBrandKit } from '../../hooks/useBrandKits';
import type { RootScreenProps } from '../../navigation/types';
import { BrandKitEditor } from './BrandKitEditor';

export function BrandKitScreen({ navigation, route }: RootScreenProps<'BrandKit'>) {
  const { t } = useTranslation();
  const { brandKitId = null, focusedField } = route.params;
  // A kit is opened from a list of kits, so it is missing only after a sync found it deleted.
  const brandKit = useBrandKit(brandKitId);
  const isDeleted = brandKitId !== null && brandKit === null;
  return (
    <Screen>
      <AppBar
        title={t(brandKitId === null ? 'brand.kit.addTitle' : 'brand.kit.editTitle')}
        onBack={navigation.goBack}
      />
      {isDeleted ? (
        <EmptyState
          illustration="noResults"
          title={t('brand.kit.missing.title')}
          body={t('brand.kit.missing.body')}
        >
          <Button label={t('common.close')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <BrandKitEditor brandKit={brandKit} focusedField={focusedField} />
      )}
    </Screen>
  );
}
