import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/apiError';
import type { Export } from '../../api/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../hooks/useProfile';
import type { RenderRequestState } from '../../hooks/useRenderRequest';
import { HD_VIDEO_COST } from '../../state/renderRequests';
import { Button } from '../controls/Button';
import { ConnectionNote } from '../structure/ConnectionNote';
import { ErrorNotice } from '../structure/ErrorNotice';
import { describeRenderError } from './describeExport';

type RenderButtonProps = {
  label: string;
  quality: Export['quality'];
  request: RenderRequestState;
  onPress: () => void;
  onOpenStore: () => void;
};

/** Names the cost of a render, and says why it cannot start or why its request failed. */
export function RenderButton({ label, quality, request, onPress, onOpenStore }: RenderButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isPremium } = useProfile();
  const { error, isPending } = request;
  const isCharged = quality === 'hd' && !isPremium;
  const idleLabel = isCharged ? t('export.withCost', { label, count: HD_VIDEO_COST }) : label;
  return (
    <View className="gap-2.5">
      {error && isOnline && !hasErrorCode(error, 'insufficient_credits') && (
        <ErrorNotice message={describeRenderError(error)} />
      )}
      {hasErrorCode(error, 'premium_required') ? (
        <Button
          label={t('export.getPremium')}
          icon="crown"
          variant="accent"
          onPress={onOpenStore}
        />
      ) : (
        <Button
          label={isPending ? t('export.render.sending') : idleLabel}
          isDisabled={!isOnline}
          isLoading={isPending}
          onPress={onPress}
        />
      )}
      {!isOnline && <ConnectionNote />}
    </View>
  );
}
