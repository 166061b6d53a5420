import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../controls/Text';
import { PhotoAccessSheet } from '../structure/PhotoAccessSheet';
import type { ExportDetails } from './describeExport';
import { useFileActions } from './useFileActions';

type FileButtonsProps = { details: ExportDetails; uri: string };

export function FileButtons({ details: { format, width, height }, uri }: FileButtonsProps) {
  const { t } = useTranslation();
  const actions = useFileActions();
  const file = { uri, format, width, height };
  return (
    <>
      <Button
        label={t('export.share')}
        icon="share-android"
        variant="success"
        onPress={() => actions.shareFile(file)}
      />
      <Text variant="caption" color="textSecondary" className="mb-3.5 mt-2 text-center">
        {t('export.shareHint')}
      </Text>
      <View className="flex-row gap-2.5">
        <Button
          label={t(actions.isSaved ? 'export.saved' : 'export.save')}
          icon={actions.isSaved ? 'check' : 'download'}
          variant="secondary"
          className="flex-1"
          onPress={() => actions.saveFile(file)}
        />
        {format !== 'mp4' && (
          <Button
            label={t('export.print')}
            icon="printer"
            variant="secondary"
            className="flex-1"
            onPress={() => actions.printImage({ ...file, format })}
          />
        )}
      </View>
      <PhotoAccessSheet
        purpose="save"
        isOpen={actions.isSaveDenied}
        onClose={actions.dismissDenial}
      />
    </>
  );
}
