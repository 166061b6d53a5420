import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { AiJobSummary } from '../../../api/types';
import { useFooterInset } from '../../../hooks/useFooterInset';
import { PromptSummary } from './PromptSummary';

type JobLayoutProps = { job: AiJobSummary; footer: ReactNode; children: ReactNode };

/** Scrolls the prompt and `children` above a fixed footer. */
export function JobLayout({ job, footer, children }: JobLayoutProps) {
  const paddingBottom = useFooterInset();
  return (
    <>
      <ScrollView className="flex-1" contentContainerClassName="grow gap-4 pb-3 pt-1">
        <PromptSummary job={job} />
        {children}
      </ScrollView>
      <View className="gap-2.5 px-screenInset pt-2.5" style={{ paddingBottom }}>
        {footer}
      </View>
    </>
  );
}
