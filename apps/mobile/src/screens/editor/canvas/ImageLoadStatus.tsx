import { useQueries } from '@tanstack/react-query';
import { listImageSources } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AnnouncedText } from '../../../components/controls/AnnouncedText';
import { Button } from '../../../components/controls/Button';
import { useAccount } from '../../../hooks/useAppContext';
import { getImageUriOptions } from '../../../hooks/useImageUri';
import { colors, shadows } from '../../../theme/tokens';
import { getLayers } from '../editorStore';
import { useShallowEditor } from '../useEditor';

/**
 * Says so while the poster's pictures are downloading, and offers a retry if one has failed.
 * It is below the centre of the stage, which a video's play button takes.
 */
export function ImageLoadStatus() {
  const { t } = useTranslation();
  const { imageFiles } = useAccount();
  const sources = useShallowEditor((state) => listImageSources(getLayers(state)));
  const sourcesByPath = new Map(sources.map((source) => [imageFiles.getPath(source), source]));
  const missingImages = useQueries({
    queries: [...sourcesByPath.values()].map((source) => getImageUriOptions(imageFiles, source)),
  }).filter((query) => query.data === undefined);
  if (missingImages.length === 0) {
    return null;
  }

  const isLoading = missingImages.some((query) => query.isFetching);
  return (
    <View
      role="status"
      className="absolute bottom-[15%] min-h-touch max-w-[96%] flex-row items-center rounded-full bg-surface pl-4"
      style={shadows.medium}
    >
      <AnnouncedText variant="label" className="shrink py-1.5">
        {t(isLoading ? 'editor.images.loading' : 'editor.images.failed')}
      </AnnouncedText>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.secondary} className="mx-3" />
      ) : (
        <Button
          label={t('common.retry')}
          variant="link"
          isCompact
          onPress={() => missingImages.forEach((query) => void query.refetch())}
        />
      )}
    </View>
  );
}
