import type { ComponentProps } from 'react';

import type { AiJobSummary } from '../../../api/types';
import { FieldError } from '../../../components/controls/FieldError';
import { ConnectionNote } from '../../../components/structure/ConnectionNote';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeError } from '../../../i18n/describeError';
import { GenerateButton } from '../GenerateButton';
import { useGeneration } from '../useGeneration';

type RepeatActionProps = Pick<ComponentProps<typeof GenerateButton>, 'label' | 'variant'> & {
  job: AiJobSummary;
  onStarted: (jobId: string) => void;
};

/** Pays for a new job with the prompt and the parameters of `job`. */
export function RepeatAction({ job, onStarted, ...buttonProps }: RepeatActionProps) {
  const isOnline = useIsOnline();
  const { start, isStarting, error, creditsSheet } = useGeneration(onStarted);
  return (
    <>
      <GenerateButton
        {...buttonProps}
        icon="refresh"
        isLoading={isStarting}
        onPress={() => start({ ...job.params, prompt: job.prompt })}
      />
      {isOnline ? (
        <FieldError message={error ? describeError(error) : undefined} />
      ) : (
        <ConnectionNote />
      )}
      {creditsSheet}
    </>
  );
}
