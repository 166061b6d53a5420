import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { ExportThumbnail } from '../../components/export/ExportThumbnail';
import { useToday } from '../../hooks/useToday';
import { formatPastDate, getLocalDate } from '../../i18n/dates';
import type { ExportRecord } from '../../state/exportStore';
import { describeStatus, StatusBadge } from './StatusBadge';
import { useOtherBrandName } from './useOtherBrandName';

const THUMBNAIL_BOUNDS = { width: 52, height: 60 };

type ExportRowProps = { exportRecord: ExportRecord; onOpen: () => void; onDelete: () => void };

export function ExportRow({ exportRecord, onOpen, onDelete }: ExportRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { item } = exportRecord;
  const brandName = useOtherBrandName(item);
  const summary = t('myDesigns.exports.row', {
    format: t(`export.formats.${item.format}.name`),
    quality: t(`export.qualities.${item.quality}`),
    date: formatPastDate(getLocalDate(new Date(item.createdAt)), today),
  });
  const title = brandName
    ? t('myDesigns.exports.card', { title: brandName, format: summary })
    : summary;
  return (
    <View className="flex-row items-center bg-surface pr-1.5">
      <Touchable
        aria-label={t('myDesigns.caption', { title, status: describeStatus(exportRecord) })}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3"
        onPress={onOpen}
      >
        <View className="items-center justify-center" style={THUMBNAIL_BOUNDS}>
          <ExportThumbnail item={item} bounds={THUMBNAIL_BOUNDS} />
        </View>
        <View className="flex-1 items-start gap-1">
          <Text variant="bodyStrong">{title}</Text>
          <StatusBadge exportRecord={exportRecord} />
        </View>
      </Touchable>
      <IconButton
        icon="trash"
        label={t('myDesigns.exports.delete', { title })}
        onPress={onDelete}
      />
    </View>
  );
}
