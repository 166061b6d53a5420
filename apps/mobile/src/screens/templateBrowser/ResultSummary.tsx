import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AnnouncedText } from '../../components/controls/AnnouncedText';
import { Skeleton } from '../../components/structure/Skeleton';
import type { TemplateResults } from '../../hooks/useTemplates';
import { getLanguageName } from '../../i18n/names';
import { colors, spacing } from '../../theme/tokens';

type ResultSummaryProps = {
  results: TemplateResults | undefined;
  /** `results` belong to the previous filter. */
  isOutdated: boolean;
};

export function ResultSummary({ results, isOutdated }: ResultSummaryProps) {
  const { t } = useTranslation();
  const language = results?.items[0]?.language;
  return (
    <View
      className="min-h-7 flex-row items-center gap-2 pb-2"
      style={{ paddingHorizontal: spacing.cardGap / 2 }}
    >
      {results && language ? (
        <AnnouncedText variant="detail" color="textSecondary" className="shrink">
          {t(results.isFallback ? 'templates.generalResultCount' : 'templates.resultCount', {
            count: results.totalCount,
            language: getLanguageName(language),
          })}
        </AnnouncedText>
      ) : (
        <Skeleton style={{ width: 150, height: 14 }} />
      )}
      {isOutdated && language && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
      )}
    </View>
  );
}
