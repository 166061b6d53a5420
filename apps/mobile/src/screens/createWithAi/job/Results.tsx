import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AiJob, AiJobSummary } from '../../../api/types';
import { ReportSheet } from '../../../components/ai/ReportSheet';
import { Button } from '../../../components/controls/Button';
import { InlineLoadFailure } from '../../../components/structure/InlineLoadFailure';
import { getResultTitle } from '../describeJob';
import { EnlargedResultSheet } from './EnlargedResultSheet';
import { JobLayout } from './JobLayout';
import { RepeatAction } from './RepeatAction';
import { ResultTile } from './ResultTile';

type ResultsProps = {
  job: AiJobSummary;
  /** Loads the documents of `job`. */
  query: UseQueryResult<AiJob>;
};

export function Results({ job, query }: ResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [resultIndex, setResultIndex] = useState(0);
  const [openSheet, setOpenSheet] = useState<'enlarged' | 'report' | null>(null);
  const document = query.data?.resultDocuments[resultIndex];

  function openEditor(): void {
    if (document) {
      const title = getResultTitle(document, job.prompt);
      const layersJson = { ...document, origin: { aiResult: { jobId: job.id, resultIndex } } };
      setOpenSheet(null);
      navigation.navigate('Editor', { newDesign: { layersJson, title, source: 'ai' } });
    }
  }

  function enlargeResult(index: number): void {
    setResultIndex(index);
    setOpenSheet('enlarged');
  }

  const editorButton = query.isLoadingError ? (
    <InlineLoadFailure subject="aiJobs" isOffline={false} onRetry={() => void query.refetch()} />
  ) : (
    <Button
      label={t('ai.results.open')}
      isDisabled={!document && query.isPaused}
      isLoading={!document && !query.isPaused}
      onPress={openEditor}
    />
  );
  const footer = (
    <>
      {editorButton}
      <RepeatAction
        job={job}
        label={t('ai.results.more')}
        variant="secondary"
        onStarted={(jobId) => navigation.dispatch(StackActions.push('AiJob', { jobId }))}
      />
    </>
  );

  return (
    <JobLayout job={job} footer={footer}>
      <View role="radiogroup" className="flex-row flex-wrap justify-center gap-3 px-screenInset">
        {job.resultUrls.map((url, index) => (
          <ResultTile
            key={url}
            job={job}
            resultIndex={index}
            isSelected={index === resultIndex}
            onSelect={() => setResultIndex(index)}
            onEnlarge={() => enlargeResult(index)}
          />
        ))}
      </View>
      <EnlargedResultSheet
        isOpen={openSheet === 'enlarged'}
        job={job}
        resultIndex={resultIndex}
        document={document}
        editorButton={editorButton}
        onSelect={setResultIndex}
        onReport={() => setOpenSheet('report')}
        onClose={() => setOpenSheet(null)}
      />
      <ReportSheet
        target={openSheet === 'report' ? { kind: 'aiResult', jobId: job.id, resultIndex } : null}
        title={t('ai.results.report')}
        onClose={() => setOpenSheet(null)}
      />
    </JobLayout>
  );
}
