import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Export } from '../../api/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRenderToastSuppression } from '../../hooks/useRenderPolling';
import { AnnouncedText } from '../controls/AnnouncedText';
import { Text } from '../controls/Text';
import { ProgressBar } from '../structure/ProgressBar';
import { describeExport } from './describeExport';
import { ExportThumbnail } from './ExportThumbnail';
import { RenderSteps } from './RenderSteps';

const THUMBNAIL_BOUNDS = { width: 88, height: 112 };

type RenderStatusProps = {
  item: Export;
  /** The buttons that say what to do next. */
  children: ReactNode;
};

/** The content of a sheet for a render that is queued, rendering or failed. */
export function RenderStatus({ item, children }: RenderStatusProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useRenderToastSuppression(item.id);
  const hasFailed = item.status === 'failed';
  const title = t(hasFailed ? 'export.render.failed' : 'export.render.title');
  const wasCharged = item.creditsCharged > 0;

  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-4">
        <ExportThumbnail item={item} bounds={THUMBNAIL_BOUNDS} />
        <View className="flex-1 gap-1">
          <AnnouncedText role="heading" variant="title" style={{ fontSize: 23 }}>
            {title}
          </AnnouncedText>
          <Text variant="detail" color="textSecondary" className="mb-2">
            {describeExport(item)}
          </Text>
          {!hasFailed && <ProgressBar label={title} progress={item.progress} />}
        </View>
      </View>
      <RenderSteps item={item} />
      {hasFailed ? (
        <View className="gap-0.5">
          <Text variant="bodyStrong" className="text-center">
            {t(wasCharged ? 'export.render.refunded' : 'export.render.notCharged')}
          </Text>
          <Text variant="detail" color="textSecondary" className="text-center">
            {t(item.error === 'render_timeout' ? 'export.render.timeout' : 'export.render.fault')}
          </Text>
        </View>
      ) : (
        <Text variant="detail" color="textSecondary" className="text-center">
          {t(isOnline ? 'export.render.canLeave' : 'export.render.offline')}
        </Text>
      )}
      <View className="gap-1">{children}</View>
    </View>
  );
}
