import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Export } from '../../../../api/types';
import { AnnouncedText } from '../../../../components/controls/AnnouncedText';
import { Button } from '../../../../components/controls/Button';
import { Text } from '../../../../components/controls/Text';
import { ProgressBar } from '../../../../components/structure/ProgressBar';
import { BrandExportRow } from './BrandExportRow';
import { KitList } from './KitList';
import type { BatchProgress, BrandExport, BrandExports } from './useBrandExports';

const RESERVED_HEIGHT = 370;

function Progress({ finishedCount, totalCount }: BatchProgress) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-3">
        <Text variant="bodyStrong" className="shrink">
          {t('export.allBrands.running')}
        </Text>
        <AnnouncedText variant="bodyStrong" color="textSecondary">
          {t('export.allBrands.progress', { number: finishedCount + 1, total: totalCount })}
        </AnnouncedText>
      </View>
      <ProgressBar label={t('export.allBrands.running')} progress={finishedCount / totalCount} />
    </View>
  );
}

type SummaryProps = { brandExports: BrandExport[] };

function Summary({ brandExports }: SummaryProps) {
  const { t } = useTranslation();
  const total = brandExports.length;
  const saved = brandExports.filter(({ status }) => status === 'saved').length;
  return (
    <View role="alert" className="gap-0.5">
      <AnnouncedText variant="bodyStrong" color={saved === total ? 'success' : 'textPrimary'}>
        {saved === total
          ? t('export.allBrands.saved', { count: total })
          : t('export.allBrands.partlySaved', { saved, total })}
      </AnnouncedText>
      {brandExports.some(({ item }) => item) && (
        <Text variant="detail" color="textSecondary">
          {t('export.allBrands.kept')}
        </Text>
      )}
    </View>
  );
}

type BatchStatusProps = {
  batch: BrandExports;
  onOpen: (item: Export) => void;
  onRetry: (brandExports: BrandExport[]) => void;
  onDone: () => void;
};

/** Shows each kit's poster while a batch runs, and after it has ended. */
export function BatchStatus({ batch, onOpen, onRetry, onDone }: BatchStatusProps) {
  const { brandExports, progress, cancelBatch } = batch;
  const { t } = useTranslation();
  const unsavedExports = brandExports.filter(({ status }) => status !== 'saved');
  const canFinish = !progress && unsavedExports.length > 0;

  return (
    <View className="gap-4">
      <View className="min-h-touch justify-center">
        {progress ? <Progress {...progress} /> : <Summary brandExports={brandExports} />}
      </View>
      <KitList reservedHeight={RESERVED_HEIGHT}>
        {brandExports.map((brandExport) => (
          <BrandExportRow
            key={brandExport.brandKit.id}
            brandExport={brandExport}
            onOpen={onOpen}
            onRetry={progress ? null : () => onRetry([brandExport])}
          />
        ))}
      </KitList>
      {progress && (
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isLoading={progress.isCancelled}
          onPress={cancelBatch}
        />
      )}
      {canFinish && (
        <View className="gap-1">
          <Button
            label={t('export.allBrands.finish', { count: unsavedExports.length })}
            onPress={() => onRetry(unsavedExports)}
          />
          <Button label={t('common.done')} variant="plain" isCompact onPress={onDone} />
        </View>
      )}
      {!progress && !canFinish && <Button label={t('common.done')} onPress={onDone} />}
    </View>
  );
}
