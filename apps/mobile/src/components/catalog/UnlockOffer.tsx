import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { TemplateSummary } from '../../api/types';
import { useAccount } from '../../hooks/useAppContext';
import { useActiveBrandKit } from '../../hooks/useBrandKits';
import { useCredits } from '../../hooks/useCredits';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../hooks/useProfile';
import { shadows } from '../../theme/tokens';
import { Button } from '../controls/Button';
import { FieldError } from '../controls/FieldError';
import { LockBadge } from '../credits/LockBadge';
import { getWidthForHeight } from '../poster/canvasSize';
import { ConnectionNote } from '../structure/ConnectionNote';
import { SheetMessage } from '../structure/SheetMessage';
import { TemplatePreview } from './TemplatePreview';

/** In points. The poster takes the height that the text and the buttons leave. */
const POSTER_HEIGHT = { min: 160, max: 300 };
const RESERVED_HEIGHT = 430;

type UnlockOfferProps = {
  template: TemplateSummary;
  isUnlocking: boolean;
  error: string | undefined;
  onConfirm: () => void;
  onOpenStore: () => void;
  onClose: () => void;
};

export function UnlockOffer(props: UnlockOfferProps) {
  const { template, isUnlocking, error, onConfirm, onOpenStore, onClose } = props;
  const { t } = useTranslation();
  const { isPremium } = useProfile();
  const isOnline = useIsOnline();
  const brandKit = useActiveBrandKit();
  const balance = useCredits().data?.balance;
  const hasPendingUnlock = useStore(
    useAccount().deviceState,
    (state) => template.id in state.pendingUnlocks,
  );
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const posterHeight = Math.min(Math.max(availableHeight, POSTER_HEIGHT.min), POSTER_HEIGHT.max);

  function describeOffer(): string {
    if (isPremium) {
      return t('templates.unlock.included');
    }
    if (hasPendingUnlock && !isUnlocking) {
      return t('templates.unlock.pending');
    }
    const terms = t('templates.unlock.terms');
    return balance === undefined
      ? terms
      : `${terms}\n${t('templates.unlock.balance', { count: balance })}`;
  }

  return (
    <SheetMessage
      picture={
        <View className="rounded-thumbnail" style={shadows.medium}>
          <TemplatePreview
            template={template}
            brand={brandKit}
            width={getWidthForHeight(template.aspect, posterHeight)}
          />
          {!isPremium && <LockBadge creditCost={template.creditCost} />}
        </View>
      }
      title={t('templates.unlock.title')}
      body={describeOffer()}
    >
      {isOnline && <FieldError message={error} />}
      <Button
        label={
          isPremium
            ? t('templates.unlock.use')
            : t('templates.unlock.confirm', { count: template.creditCost })
        }
        isDisabled={!isOnline}
        isLoading={isUnlocking}
        onPress={onConfirm}
      />
      {!isOnline && <ConnectionNote />}
      {isOnline && !isPremium && (
        <Button
          label={t('templates.unlock.getPremium')}
          icon="crown"
          variant="secondary"
          isDisabled={isUnlocking}
          onPress={onOpenStore}
        />
      )}
      <Button label={t('common.notNow')} variant="plain" isCompact onPress={onClose} />
    </SheetMessage>
  );
}
