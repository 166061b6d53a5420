import type { Size } from '@toran/design';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Export } from '../../api/types';
import { useAccount } from '../../hooks/useAppContext';
import { useExportThumbnailUri } from '../../hooks/useExportFile';
import { Icon } from '../controls/Icon';
import { fitSize } from '../poster/canvasSize';
import { DesignThumbnail } from './DesignThumbnail';

type ExportThumbnailProps = { item: Export; bounds: Size };

type FileThumbnailProps = ExportThumbnailProps & { uri: string | null };

function FileThumbnail({ item, bounds, uri }: FileThumbnailProps) {
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-lg bg-surfaceInset"
      style={fitSize(item, bounds)}
    >
      {uri === null ? (
        <Icon name={item.format === 'mp4' ? 'media-video' : 'media-image'} color="outlineInput" />
      ) : (
        <Image source={{ uri }} recyclingKey={item.id} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** Shows the exported file, or the design until a video is rendered and its thumbnail has loaded. */
export function ExportThumbnail({ item, bounds }: ExportThumbnailProps) {
  const uri = useExportThumbnailUri(item);
  const showsDesign = item.status !== 'ready' || (item.format === 'mp4' && uri === null);
  const design = useStore(useAccount().drafts, ({ records }) =>
    showsDesign ? records[item.designId]?.design : undefined,
  );
  return design ? (
    <DesignThumbnail design={design} bounds={bounds} />
  ) : (
    <FileThumbnail item={item} bounds={bounds} uri={uri} />
  );
}
