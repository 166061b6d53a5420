import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ArtworkQuery, ArtworkSummary } from '../../../api/types';
import { PreviewImage } from '../../../components/catalog/PreviewImage';
import { AnnouncedText } from '../../../components/controls/AnnouncedText';
import { Button } from '../../../components/controls/Button';
import { Icon, type IconName } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { hasLoadFailed } from '../../../components/structure/LoadFailure';
import { Skeleton, SkeletonGroup } from '../../../components/structure/Skeleton';
import { useAccount } from '../../../hooks/useAppContext';
import { queryKeys } from '../../../state/queryKeys';
import { useEditorStore } from '../useEditor';
import { createNewArtworkLayer } from './newLayers';
import { useAddLayer } from './useAddLayer';

const COLUMN_COUNT = 3;
/** Fills the panel of a tall phone. */
const SKELETON_ROW_COUNT = 4;

type GridMessageProps = { icon: IconName; text: string; children?: ReactNode };

function GridMessage({ icon, text, children }: GridMessageProps) {
  return (
    <View role="status" className="flex-1 items-center justify-center gap-3 px-8">
      <View className="size-14 items-center justify-center rounded-full bg-accentSubtle">
        <Icon name={icon} color="accentText" />
      </View>
      <AnnouncedText color="textSecondary" className="text-center">
        {text}
      </AnnouncedText>
      {children}
    </View>
  );
}

function GridSkeleton() {
  return (
    <SkeletonGroup className="flex-1 gap-2 overflow-hidden px-4 pt-1">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
            <Skeleton key={columnIndex} style={{ flex: 1, aspectRatio: 1 }} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

type ArtworkTileProps = { artwork: ArtworkSummary; onPress: () => void };

function ArtworkTile({ artwork, onPress }: ArtworkTileProps) {
  const longSide = Math.max(artwork.width, artwork.height);
  return (
    <Touchable
      aria-label={artwork.description}
      className="m-1 aspect-square items-center justify-center rounded-thumbnail bg-surfaceInset p-2"
      onPress={onPress}
    >
      <View
        style={{
          width: `${(artwork.width / longSide) * 100}%`,
          height: `${(artwork.height / longSide) * 100}%`,
        }}
      >
        <PreviewImage url={artwork.thumbnailUrl} />
      </View>
    </Touchable>
  );
}

type ArtworkGridProps = { filter: ArtworkQuery };

/** A tap adds the artwork to the scene. */
export function ArtworkGrid({ filter }: ArtworkGridProps) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const editorStore = useEditorStore();
  const addLayer = useAddLayer();
  const query = useQuery({
    queryKey: queryKeys.artwork(filter),
    queryFn: async () => (await api.listArtwork(filter)).items,
    // Offline, the list would offer artwork whose file cannot be downloaded.
    meta: { isPersisted: false },
  });

  function addArtwork(artwork: ArtworkSummary): void {
    const { layersJson } = editorStore.getState().design;
    addLayer((id) => createNewArtworkLayer(layersJson, id, artwork));
  }

  if (hasLoadFailed(query)) {
    return query.isPaused ? (
      <GridMessage icon="wifi-off" text={t('editor.artwork.offline')} />
    ) : (
      <GridMessage icon="warning-triangle" text={t('editor.artwork.failed')}>
        <Button
          label={t('common.retry')}
          variant="secondary"
          isCompact
          isLoading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </GridMessage>
    );
  }
  if (!query.data) {
    return <GridSkeleton />;
  }
  if (query.data.length === 0) {
    return <GridMessage icon="search" text={t('editor.artwork.empty')} />;
  }
  return (
    <FlashList
      // A new list starts at the top.
      key={JSON.stringify(filter)}
      data={query.data}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 12 }}
      renderItem={({ item }) => <ArtworkTile artwork={item} onPress={() => addArtwork(item)} />}
    />
  );
}
