import type { Size } from '@toran/design';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Export } from '../../api/types';
import { useAccount } from '../../hooks/useAppContext';
import { useExportThumbnailUri } from '../../hooks/useExportFile';
import { Icon } from '../controls/Icon';
import { DesignThumbnail, fitSize } from './DesignThumbnail';

type ExportThumbnailProps = { item: Export; bounds: Size };

function FileThumbnail({ item, bounds }: ExportThumbnailProps) {
  const uri = useExportThumbnailUri(item);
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

/** Shows the exported file, or the design while there is no file. */
export function ExportThumbnail({ item, bounds }: ExportThumbnailProps) {
  const design = useStore(useAccount().drafts, ({ records }) =>
    item.status === 'ready' ? undefined : records[item.designId]?.design,
  );
  return design ? (
    <DesignThumbnail design={design} bounds={bounds} />
  ) : (
    <FileThumbnail item={item} bounds={bounds} />
  );
}
