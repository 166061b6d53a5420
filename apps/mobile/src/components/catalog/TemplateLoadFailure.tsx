import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../controls/Button';
import { Text } from '../controls/Text';

type TemplateLoadFailureProps = {
  /** The request then resumes on reconnect, so there is nothing to retry. */
  isOffline: boolean;
  onRetry: () => void;
};

/** Stands in for one row or one page of templates, while the rest of the screen has content. */
export function TemplateLoadFailure({ isOffline, onRetry }: TemplateLoadFailureProps) {
  const { t } = useTranslation();
  return (
    <View
      role="alert"
      className="min-h-[68px] flex-row items-center gap-3 rounded-input bg-surfaceInset px-4 py-3"
    >
      <Text variant="detail" color="textSecondary" className="flex-1">
        {t(isOffline ? 'templates.loadPaused' : 'templates.loadFailed')}
      </Text>
      {!isOffline && (
        <Button label={t('common.retry')} variant="secondary" isCompact onPress={onRetry} />
      )}
    </View>
  );
}
