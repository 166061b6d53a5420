import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../../api/apiError';
import type { Export } from '../../../api/types';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/controls/Text';
import { ErrorNotice } from '../../../components/structure/ErrorNotice';
import { ProgressBar } from '../../../components/structure/ProgressBar';
import { useBrandKits } from '../../../hooks/useBrandKits';
import { useProfile } from '../../../hooks/useProfile';
import type { PosterExport } from './usePosterExport';

type PosterButtonProps = {
  label: string;
  quality: Export['quality'];
  posterExport: PosterExport;
  onPress: () => void;
  onChooseBrands: () => void;
  onOpenStore: () => void;
};

/** Starts a poster's export, and then shows its progress. HD leads a free user to the Store. */
export function PosterButton(props: PosterButtonProps) {
  const { label, quality, posterExport, onPress, onChooseBrands, onOpenStore } = props;
  const { t } = useTranslation();
  const { isPremium } = useProfile();
  const brandKitCount = useBrandKits().data?.length ?? 0;
  const { progress, error } = posterExport;

  if (progress !== null) {
    return (
      <View className="min-h-14 justify-center gap-2">
        <Text variant="bodyStrong">{t('export.poster.progress')}</Text>
        <ProgressBar label={t('export.poster.progress')} progress={progress} />
      </View>
    );
  }
  if (quality === 'hd' && !isPremium) {
    return (
      <Button label={t('export.getPremium')} icon="crown" variant="accent" onPress={onOpenStore} />
    );
  }
  const errorKey = hasErrorCode(error, 'unreachable') ? 'imagesUnavailable' : 'failed';
  return (
    <View className="gap-2.5">
      {error && <ErrorNotice message={t(`export.poster.${errorKey}`)} />}
      <Button label={label} onPress={onPress} />
      {brandKitCount > 1 && (
        <Button
          label={t('export.allBrands.open')}
          icon="shop"
          variant="link"
          isCompact
          onPress={onChooseBrands}
        />
      )}
    </View>
  );
}
