import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import confetti from '../../../../assets/images/confetti.webp';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/controls/Text';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import { Garland } from '../../../components/structure/Garland';
import { PhotoAccessSheet } from '../../../components/structure/PhotoAccessSheet';
import type { ImageFile } from '../../../services/types';
import { colors, radii, shadows } from '../../../theme/tokens';
import { useImageActions } from './useImageActions';

/** The points that everything but the preview takes, with the system bars. */
const RESERVED_HEIGHT = 490;
const MIN_PREVIEW_HEIGHT = 180;
const MAX_PREVIEW_WIDTH_RATIO = 0.72;

function Decoration() {
  return (
    <View className="absolute inset-x-0 top-0 h-[420px] pt-4">
      <LinearGradient
        colors={[colors.celebration, colors.background]}
        style={StyleSheet.absoluteFill}
      />
      <Garland />
    </View>
  );
}

type PosterPreviewProps = { image: ImageFile };

function PosterPreview({ image }: PosterPreviewProps) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const aspectRatio = image.width / image.height;
  const maxHeight = Math.max(windowSize.height - RESERVED_HEIGHT, MIN_PREVIEW_HEIGHT);
  const width = Math.min(windowSize.width * MAX_PREVIEW_WIDTH_RATIO, maxHeight * aspectRatio);
  return (
    <View className="-mx-screenInset mt-12 items-center">
      <Image source={confetti} contentFit="cover" style={StyleSheet.absoluteFill} />
      <View className="-rotate-2 rounded-thumbnail" style={shadows.high}>
        <Image
          accessibilityLabel={t('export.preview')}
          source={{ uri: image.uri }}
          style={{ width, aspectRatio, borderRadius: radii.thumbnail }}
        />
      </View>
    </View>
  );
}

type ExportDoneSheetProps = { image: ImageFile; isOpen: boolean; onClose: () => void };

export function ExportDoneSheet({ image, isOpen, onClose }: ExportDoneSheetProps) {
  const { t } = useTranslation();
  const actions = useImageActions(image);
  return (
    <>
      <BottomSheet isOpen={isOpen} decoration={<Decoration />} onClose={onClose}>
        <PosterPreview image={image} />
        <Text role="heading" variant="title" className="mt-6 text-center">
          {t('export.ready')}
        </Text>
        <Text variant="detail" color="textSecondary" className="mb-4 mt-1 text-center">
          {t('export.summary', { format: t(`export.formats.${image.format}.name`) })}
        </Text>
        <Button
          label={t('export.share')}
          icon="share-android"
          variant="success"
          onPress={actions.shareImage}
        />
        <Text variant="caption" color="textSecondary" className="mb-3.5 mt-2 text-center">
          {t('export.shareHint')}
        </Text>
        <View className="mb-1 flex-row gap-2.5">
          <Button
            label={t(actions.isSaved ? 'export.saved' : 'export.save')}
            icon={actions.isSaved ? 'check' : 'download'}
            variant="secondary"
            className="flex-1"
            onPress={actions.saveImage}
          />
          <Button
            label={t('export.print')}
            icon="printer"
            variant="secondary"
            className="flex-1"
            onPress={actions.printImage}
          />
        </View>
        <Button label={t('common.done')} variant="plain" isCompact onPress={onClose} />
      </BottomSheet>
      <PhotoAccessSheet
        purpose="save"
        isOpen={actions.isSaveDenied}
        onClose={actions.dismissDenial}
      />
    </>
  );
}
