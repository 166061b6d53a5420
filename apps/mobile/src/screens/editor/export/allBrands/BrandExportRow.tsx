import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Export } from '../../../../api/types';
import { BrandAvatar } from '../../../../components/brand/BrandAvatar';
import { IconButton } from '../../../../components/controls/IconButton';
import { Text } from '../../../../components/controls/Text';
import { Touchable } from '../../../../components/controls/Touchable';
import { useAccount, useServices } from '../../../../hooks/useAppContext';
import { showFailure } from '../../../../state/showFailure';
import { colors, type ColorToken } from '../../../../theme/tokens';
import type { BrandExport } from './useBrandExports';

const FAILURE_STATUSES: BrandExport['status'][] = ['offline', 'storageFull', 'failed'];

const STATUS_COLORS: Record<BrandExport['status'], ColorToken> = {
  waiting: 'textSecondary',
  running: 'textSecondary',
  saved: 'success',
  denied: 'textSecondary',
  offline: 'error',
  storageFull: 'error',
  failed: 'error',
};

type BrandExportRowProps = {
  brandExport: BrandExport;
  onOpen: (item: Export) => void;
  /** Null while a batch is running. */
  onRetry: (() => void) | null;
};

/** Memoized, so that each step of a batch renders only the row of its kit. */
export const BrandExportRow = memo(function BrandExportRow(props: BrandExportRowProps) {
  const { brandExport, onOpen, onRetry } = props;
  const { brandKit, status, item } = brandExport;
  const { name } = brandKit;
  const { t } = useTranslation();
  const { exports } = useAccount();
  const { sharing } = useServices();
  const statusLabel = t(`export.allBrands.statuses.${status}`);
  const hasFailed = FAILURE_STATUSES.includes(status);

  async function shareExport(sharedItem: Export): Promise<void> {
    const uri = await exports.getState().loadFileUri(sharedItem);
    await sharing.shareFile({ uri, format: sharedItem.format });
  }

  return (
    <View className="flex-row items-center gap-1 bg-surface pr-3">
      <Touchable
        aria-label={t('export.render.step', { label: name, detail: statusLabel })}
        disabled={!item}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-3"
        onPress={() => item && onOpen(item)}
      >
        <BrandAvatar brandKit={brandKit} size={46} />
        <View className="flex-1 gap-0.5">
          <Text variant="action" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="detail" color={STATUS_COLORS[status]}>
            {statusLabel}
          </Text>
        </View>
      </Touchable>
      {status === 'running' && (
        <View aria-hidden className="size-touch items-center justify-center">
          <ActivityIndicator color={colors.secondary} />
        </View>
      )}
      {hasFailed && (
        <IconButton
          icon="refresh"
          label={t('export.allBrands.retryFor', { name })}
          variant="outlined"
          isDisabled={!onRetry}
          onPress={() => onRetry?.()}
        />
      )}
      {item && status !== 'running' && (
        <IconButton
          icon="share-android"
          label={t('export.allBrands.shareFor', { name })}
          variant="inset"
          onPress={() => void shareExport(item).catch(showFailure)}
        />
      )}
    </View>
  );
});
