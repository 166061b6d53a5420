import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import type { ExportRecord } from '../../state/exportStore';
import { describeStatus, StatusBadge } from './StatusBadge';

type CardCaptionProps = {
  title: string;
  exportRecord: ExportRecord | null;
  /** Shown beside a short status: a date or a format. */
  detail: string;
  onPress: () => void;
  onOpenMenu: () => void;
};

export function CardCaption({
  title,
  exportRecord,
  detail,
  onPress,
  onOpenMenu,
}: CardCaptionProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const status = exportRecord?.item.status;
  const hasLongStatus = status === 'rendering' || exportRecord?.pendingChange === 'save';
  return (
    <View className="pb-1.5 pt-2">
      <Touchable
        aria-label={t('myDesigns.caption', { title, status: describeStatus(exportRecord) })}
        className="min-h-touch items-start gap-1"
        onPress={onPress}
      >
        <Text
          variant="label"
          numberOfLines={fontScale > 1 ? 2 : 1}
          style={{ fontSize: 14, lineHeight: 21, maxWidth: '86%' }}
        >
          {title}
        </Text>
        <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
          <StatusBadge exportRecord={exportRecord} />
          {status === 'failed' && <Text variant="label">{t('export.retry')}</Text>}
          {status !== 'failed' && !hasLongStatus && (
            <Text variant="caption" color="textTertiary">
              {detail}
            </Text>
          )}
        </View>
      </Touchable>
      <View className="absolute -right-3 -top-0.5">
        <IconButton
          icon="more-vert"
          label={t('myDesigns.openMenu', { title })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}
