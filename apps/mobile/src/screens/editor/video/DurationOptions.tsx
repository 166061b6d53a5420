import { getDurationRange, getVideoDuration, setVideoDuration, VIDEO_LIMITS } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnnouncedText } from '../../../components/controls/AnnouncedText';
import { Slider } from '../../../components/controls/Slider';
import { Text } from '../../../components/controls/Text';
import { useEditor } from '../useEditor';
import { useDraggedValue } from './useDraggedValue';
import { useEditVideo } from './useEditVideo';

export function DurationOptions() {
  const { t } = useTranslation();
  const editVideo = useEditVideo();
  const document = useEditor((state) => state.design.layersJson);
  const { minSec, maxSec } = getDurationRange(document);
  const { value, drag, release } = useDraggedValue(getVideoDuration(document), (durationSec) =>
    editVideo((current) => setVideoDuration(current, durationSec)),
  );
  const valueText = t('video.seconds', { count: value });
  const isLimitedByScenes = value === minSec && minSec > VIDEO_LIMITS.minDurationSec;

  return (
    <View className="px-screenInset pt-2">
      <View className="flex-row items-end justify-between gap-3">
        {isLimitedByScenes ? (
          <AnnouncedText variant="caption" color="accentText" className="flex-1">
            {t('video.duration.minimum', { scenes: document.scenes.length, seconds: minSec })}
          </AnnouncedText>
        ) : (
          <Text variant="label" className="shrink">
            {t('video.tabs.duration')}
          </Text>
        )}
        <Text variant="label">{valueText}</Text>
      </View>
      <View className="-mt-1.5 flex-row items-center gap-3">
        <Text variant="caption" color="textSecondary">
          {t('video.shortSeconds', { seconds: minSec })}
        </Text>
        <Slider
          label={t('video.tabs.duration')}
          value={value}
          valueText={valueText}
          minValue={minSec}
          maxValue={maxSec}
          onChange={(durationSec) => drag(Math.round(durationSec))}
          onChangeEnd={release}
        />
        <Text variant="caption" color="textSecondary">
          {t('video.shortSeconds', { seconds: maxSec })}
        </Text>
      </View>
    </View>
  );
}
