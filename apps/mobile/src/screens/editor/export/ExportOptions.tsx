import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/controls/Badge';
import { Button } from '../../../components/controls/Button';
import { OptionTile } from '../../../components/controls/OptionTile';
import { Text } from '../../../components/controls/Text';
import { ProgressBar } from '../../../components/structure/ProgressBar';
import type { ImageFormat } from '../../../services/types';

const FORMATS: ImageFormat[] = ['jpg', 'png'];

type ExportOptionsProps = {
  /** Null unless an export is running. */
  progress: number | null;
  errorMessage: string | null;
  onExport: (format: ImageFormat) => void;
};

export function ExportOptions({ progress, errorMessage, onExport }: ExportOptionsProps) {
  const { t } = useTranslation();
  const [selectedFormat, setSelectedFormat] = useState<ImageFormat>('png');
  return (
    <View className="gap-2">
      <Text variant="label">{t('export.format')}</Text>
      <View role="radiogroup" className="mb-2 flex-row gap-2">
        {FORMATS.map((format) => {
          const isSelected = format === selectedFormat;
          return (
            <OptionTile
              key={format}
              label={t(`export.formats.${format}.name`)}
              isSelected={isSelected}
              className="min-h-[72px] flex-1 items-center justify-center"
              onSelect={() => progress === null && setSelectedFormat(format)}
            >
              <Text variant="heading" color={isSelected ? 'textInverse' : 'textPrimary'}>
                {t(`export.formats.${format}.name`)}
              </Text>
              <Text variant="caption" color={isSelected ? 'outline' : 'textSecondary'}>
                {t(`export.formats.${format}.hint`)}
              </Text>
            </OptionTile>
          );
        })}
      </View>

      <Text variant="label">{t('export.quality')}</Text>
      <View className="mb-3 min-h-16 flex-row items-center gap-3 rounded-container border border-outline bg-surface px-4">
        <View className="flex-1">
          <Text variant="bodyStrong">{t('export.standard')}</Text>
          <Text variant="detail" color="textSecondary">
            {t('export.standardHint')}
          </Text>
        </View>
        <Badge label={t('export.free')} tone="success" />
      </View>

      {errorMessage !== null && (
        <Text role="alert" variant="detail" color="error" className="mb-1 text-center">
          {errorMessage}
        </Text>
      )}
      {progress === null ? (
        <Button
          label={t('export.start', { format: t(`export.formats.${selectedFormat}.name`) })}
          onPress={() => onExport(selectedFormat)}
        />
      ) : (
        <View className="min-h-14 justify-center gap-2">
          <Text variant="bodyStrong">{t('export.progress')}</Text>
          <ProgressBar label={t('export.progress')} progress={progress} />
        </View>
      )}
    </View>
  );
}
