import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Export } from '../../api/types';
import { ExportThumbnail } from '../../components/export/ExportThumbnail';
import type { ExportRecord } from '../../state/exportStore';
import { CardCaption } from './CardCaption';
import { CardTile, getPictureBounds } from './CardTile';
import { useOtherBrandName } from './useOtherBrandName';

type ExportCardProps = {
  title: string;
  exportRecord: ExportRecord;
  width: number;
  onOpen: (item: Export) => void;
  onOpenMenu: (item: Export) => void;
};

export const ExportCard = memo(function ExportCard(props: ExportCardProps) {
  const { exportRecord, width, onOpen, onOpenMenu } = props;
  const { item } = exportRecord;
  const { t } = useTranslation();
  const title = useOtherBrandName(item) ?? props.title;
  const format = t(`export.formats.${item.format}.name`);
  const detail = item.quality === 'hd' ? t('myDesigns.exports.hdFormat', { format }) : format;
  return (
    <View style={{ width }}>
      <CardTile
        label={t('myDesigns.exports.card', { title, format: detail })}
        durationSec={item.durationSec}
        onPress={() => onOpen(item)}
      >
        <ExportThumbnail item={item} bounds={getPictureBounds(item, width)} />
      </CardTile>
      <CardCaption
        title={title}
        exportRecord={exportRecord}
        detail={detail}
        onPress={() => onOpen(item)}
        onOpenMenu={() => onOpenMenu(item)}
      />
    </View>
  );
});
