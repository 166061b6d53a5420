import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Export } from '../../api/types';
import { colors } from '../../theme/tokens';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { ListGroup } from '../structure/ListRow';
import { getPercentage } from './describeExport';

type StepState = 'done' | 'active' | 'upcoming' | 'failed';

const MARKERS: Record<StepState, ReactNode> = {
  done: (
    <View className="size-6 items-center justify-center rounded-full bg-accent">
      <Icon name="check" size={16} strokeWidth={2.6} />
    </View>
  ),
  active: <ActivityIndicator color={colors.secondary} />,
  upcoming: <View className="size-6 rounded-full border-2 border-outline" />,
  failed: (
    <View className="size-6 items-center justify-center rounded-full bg-error">
      <Icon name="xmark" size={16} color="textInverse" strokeWidth={2.6} />
    </View>
  ),
};

type StepProps = { name: 'queued' | 'rendering' | 'ready'; state: StepState; detail?: string };

function Step({ name, state, detail }: StepProps) {
  const { t } = useTranslation();
  const label = t(`export.statuses.${name}`);
  return (
    <View
      accessible
      role="listitem"
      aria-label={detail ? t('export.render.step', { label, detail }) : label}
      className="min-h-14 flex-row items-center gap-3 bg-surface px-4 py-2"
    >
      <View aria-hidden className="size-6 items-center justify-center">
        {MARKERS[state]}
      </View>
      <Text
        variant="field"
        color={state === 'upcoming' ? 'textTertiary' : 'textPrimary'}
        className="grow"
      >
        {label}
      </Text>
      <Text
        variant="detail"
        color={state === 'failed' ? 'error' : 'textSecondary'}
        className="shrink text-right"
      >
        {detail}
      </Text>
    </View>
  );
}

type RenderStepsProps = { item: Export };

/** For a render that is queued, rendering or failed. */
export function RenderSteps({ item: { status, progress } }: RenderStepsProps) {
  const { t } = useTranslation();
  const percentage = getPercentage(progress);
  return (
    <View role="list">
      <ListGroup>
        {status === 'queued' ? (
          <Step name="queued" state="active" detail={t('export.render.waiting')} />
        ) : (
          <Step name="queued" state="done" detail={t('common.done')} />
        )}
        {status === 'queued' && <Step name="rendering" state="upcoming" />}
        {status === 'rendering' && (
          <Step name="rendering" state="active" detail={t('export.percentage', { percentage })} />
        )}
        {status === 'failed' ? (
          <Step name="rendering" state="failed" detail={t('export.statuses.failed')} />
        ) : (
          <Step name="ready" state="upcoming" />
        )}
      </ListGroup>
    </View>
  );
}
