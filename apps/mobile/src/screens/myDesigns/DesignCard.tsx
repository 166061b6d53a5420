import { getCanvasSize, getVideoDuration } from '@toran/design';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DesignInput, Export } from '../../api/types';
import { Icon } from '../../components/controls/Icon';
import { DesignThumbnail } from '../../components/export/DesignThumbnail';
import { formatPastDate, getLocalDate, type CalendarDate } from '../../i18n/dates';
import type { DraftRecord } from '../../state/draftStorage';
import type { ExportRecord } from '../../state/exportStore';
import { CardCaption } from './CardCaption';
import { CardTile, getPictureBounds } from './CardTile';

type DesignTileProps = { design: DesignInput; width: number; onOpen: (designId: string) => void };

/** A render's progress changes the caption only, so the poster is not drawn again. */
const DesignTile = memo(function DesignTile({ design, width, onOpen }: DesignTileProps) {
  const { layersJson } = design;
  return (
    <CardTile
      label={design.title}
      durationSec={layersJson.video ? getVideoDuration(layersJson) : null}
      onPress={() => onOpen(design.id)}
    >
      <DesignThumbnail
        design={design}
        bounds={getPictureBounds(getCanvasSize(layersJson.aspect), width)}
      />
    </CardTile>
  );
});

type DesignCardProps = {
  draft: DraftRecord;
  /** The export that gives the design its status. */
  exportRecord: ExportRecord | null;
  width: number;
  today: CalendarDate;
  onOpenDesign: (designId: string) => void;
  onOpenExport: (item: Export) => void;
  onOpenMenu: (design: DesignInput) => void;
};

export const DesignCard = memo(function DesignCard(props: DesignCardProps) {
  const { draft, exportRecord, width, today, onOpenDesign, onOpenExport, onOpenMenu } = props;
  const { design, pendingChange } = draft;
  const { t } = useTranslation();
  return (
    <View style={{ width }}>
      <DesignTile design={design} width={width} onOpen={onOpenDesign} />
      {pendingChange !== null && (
        <View
          accessible
          role="img"
          aria-label={t('myDesigns.notBackedUp')}
          className="pointer-events-none absolute right-2 top-2 size-7 items-center justify-center rounded-full bg-surface"
        >
          <Icon name="cloud-sync" size={16} color="textSecondary" />
        </View>
      )}
      <CardCaption
        title={design.title}
        exportRecord={exportRecord}
        detail={
          exportRecord
            ? t(`export.formats.${exportRecord.item.format}.name`)
            : formatPastDate(getLocalDate(new Date(design.updatedAt)), today)
        }
        onPress={() => (exportRecord ? onOpenExport(exportRecord.item) : onOpenDesign(design.id))}
        onOpenMenu={() => onOpenMenu(design)}
      />
    </View>
  );
});
