import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnnouncedText } from '../controls/AnnouncedText';
import { Button } from '../controls/Button';

type InlineLoadFailureProps = {
  subject: 'templates' | 'todayPoster' | 'brandKits' | 'creditHistory' | 'aiJobs' | 'chat';
  /** The request then resumes on reconnect, so there is nothing to retry. */
  isOffline: boolean;
  onRetry: () => void;
};

/** Stands in for one section or one page of a list, while the rest of the screen has content. */
export function InlineLoadFailure({ subject, isOffline, onRetry }: InlineLoadFailureProps) {
  const { t } = useTranslation();
  return (
    <View
      role="alert"
      className="min-h-[68px] flex-row items-center gap-3 rounded-input bg-surfaceInset px-4 py-3"
    >
      <AnnouncedText variant="detail" color="textSecondary" className="flex-1">
        {t(`common.inlineLoadFailure.${subject}.${isOffline ? 'paused' : 'failed'}`)}
      </AnnouncedText>
      {!isOffline && (
        <Button label={t('common.retry')} variant="secondary" isCompact onPress={onRetry} />
      )}
    </View>
  );
}
