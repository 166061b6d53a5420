import type { Size } from '@toran/design';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Export } from '../../api/types';
import type { ExportFileState } from '../../hooks/useExportFile';
import { describeError } from '../../i18n/describeError';
import { AnnouncedText } from '../controls/AnnouncedText';
import { Button } from '../controls/Button';
import { Text } from '../controls/Text';
import { ProgressBar } from '../structure/ProgressBar';
import { CaptionButton } from './CaptionButton';
import { describeExport, getPercentage, type ExportDetails } from './describeExport';
import { FileButtons } from './FileButtons';
import { ResultPreview } from './ResultPreview';
import { VideoPlayer } from './VideoPlayer';

type DownloadStatusProps = { file: Exclude<ExportFileState, { status: 'loaded' }> };

/** As tall as `FileButtons`, so that the sheet does not move when the download ends. */
function DownloadStatus({ file }: DownloadStatusProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[150px] justify-center gap-3 rounded-container border border-outline bg-surface p-4">
      {file.status === 'loading' ? (
        <>
          <View className="flex-row justify-between gap-3">
            <Text variant="bodyStrong" className="shrink">
              {t('export.download.progress')}
            </Text>
            <Text variant="bodyStrong" color="textSecondary">
              {t('export.percentage', { percentage: getPercentage(file.progress) })}
            </Text>
          </View>
          <ProgressBar label={t('export.download.progress')} progress={file.progress} />
        </>
      ) : (
        <>
          <View role="alert" className="gap-0.5">
            <AnnouncedText variant="bodyStrong" className="text-center">
              {t('export.download.failed')}
            </AnnouncedText>
            <Text variant="detail" color="textSecondary" className="text-center">
              {describeError(file.error)}
            </Text>
          </View>
          <Button label={t('export.retry')} icon="refresh" isCompact onPress={file.retry} />
        </>
      )}
    </View>
  );
}

type ExportResultProps = {
  details: ExportDetails & Pick<Export, 'caption'>;
  file: ExportFileState;
  /** Shown until `file` is on the phone. */
  renderThumbnail?: (size: Size) => ReactNode;
  onDone: () => void;
};

/** The content of a sheet for a finished export. */
export function ExportResult({ details, file, renderThumbnail, onDone }: ExportResultProps) {
  const { t } = useTranslation();
  const isVideo = details.format === 'mp4';

  function renderContent(size: Size): ReactNode {
    if (file.status !== 'loaded') {
      return renderThumbnail?.(size);
    }
    const { uri } = file;
    return isVideo ? (
      <VideoPlayer uri={uri} />
    ) : (
      <Image
        accessible
        accessibilityLabel={t('export.poster.preview')}
        source={{ uri }}
        style={size}
      />
    );
  }

  return (
    <>
      <ResultPreview fileSize={details} isTilted={!isVideo} renderContent={renderContent} />
      <AnnouncedText role="heading" variant="title" className="mt-5 text-center">
        {t(isVideo ? 'export.video.ready' : 'export.poster.ready')}
      </AnnouncedText>
      <Text variant="detail" color="textSecondary" className="mb-4 mt-1 text-center">
        {describeExport(details)}
      </Text>
      {file.status === 'loaded' ? (
        <FileButtons details={details} uri={file.uri} />
      ) : (
        <DownloadStatus file={file} />
      )}
      <View className="mt-1 flex-row gap-2.5">
        {Boolean(details.caption) && <CaptionButton caption={details.caption} />}
        <Button
          label={t('common.done')}
          variant="plain"
          isCompact
          className="grow"
          onPress={onDone}
        />
      </View>
    </>
  );
}
