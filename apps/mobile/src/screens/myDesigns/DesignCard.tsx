import { useNavigation } from '@react-navigation/native';
import { getCanvasSize, type Aspect } from '@toran/design';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DesignInput } from '../../api/types';
import { Badge } from '../../components/controls/Badge';
import { Icon } from '../../components/controls/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { PosterCanvas } from '../../components/poster/PosterCanvas';
import { ThumbnailOutline } from '../../components/poster/ThumbnailOutline';
import { useBrandKit } from '../../hooks/useBrandKits';
import { formatPastDate, getLocalDate, type CalendarDate } from '../../i18n/dates';
import type { DraftRecord } from '../../state/draftStorage';

/** Every tile is 4:5, the aspect of most posters. */
export const TILE_ASPECT_RATIO = 4 / 5;
const TILE_PADDING = 10;

/** A 4:5 poster fills its tile. Any other is shown whole, inside a margin. */
function getPosterWidth(aspect: Aspect, tileWidth: number): number {
  if (aspect === '4:5') {
    return tileWidth;
  }
  const { width, height } = getCanvasSize(aspect);
  const maxHeight = tileWidth / TILE_ASPECT_RATIO - 2 * TILE_PADDING;
  return Math.min(tileWidth - 2 * TILE_PADDING, (maxHeight * width) / height);
}

type DesignCardProps = {
  record: DraftRecord;
  width: number;
  today: CalendarDate;
  onOpenMenu: (design: DesignInput) => void;
};

export const DesignCard = memo(function DesignCard(props: DesignCardProps) {
  const { record, width, today, onOpenMenu } = props;
  const { design, pendingChange } = record;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const brandKit = useBrandKit(design.brandKitId);
  return (
    <View style={{ width }}>
      <Touchable
        aria-label={design.title}
        className="items-center justify-center overflow-hidden rounded-thumbnail bg-editorBackground"
        style={{ aspectRatio: TILE_ASPECT_RATIO }}
        onPress={() => navigation.navigate('Editor', { designId: design.id })}
      >
        <View className="overflow-hidden rounded-md">
          <PosterCanvas
            // While it measures new words, a recycled canvas would keep the previous draft's text.
            key={design.id}
            document={design.layersJson}
            brand={brandKit}
            width={getPosterWidth(design.layersJson.aspect, width)}
          />
        </View>
        <ThumbnailOutline />
      </Touchable>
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
      <View className="flex-row items-center pb-1.5 pt-2">
        <View className="flex-1 gap-1">
          <Text
            variant="label"
            numberOfLines={1}
            className="self-start"
            style={{ fontSize: 14, lineHeight: 20, maxWidth: '100%' }}
          >
            {design.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Badge label={t('myDesigns.draft')} tone="neutral" icon="edit-pencil" />
            <Text variant="caption" color="textTertiary">
              {formatPastDate(getLocalDate(new Date(design.updatedAt)), today)}
            </Text>
          </View>
        </View>
        <View className="-ml-2.5 -mr-3">
          <IconButton
            icon="more-vert"
            label={t('myDesigns.openMenu', { title: design.title })}
            onPress={() => onOpenMenu(design)}
          />
        </View>
      </View>
    </View>
  );
});
