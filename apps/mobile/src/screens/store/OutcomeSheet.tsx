import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Icon, type IconName } from '../../components/controls/Icon';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { SheetMessage } from '../../components/structure/SheetMessage';
import type { PurchaseStatus, RestoreStatus } from '../../state/purchases';
import { colors, type ColorToken } from '../../theme/tokens';

/** The results that need an explanation. The others are toasts. */
export type Outcome = Exclude<PurchaseStatus | RestoreStatus, 'granted' | 'cancelled' | 'restored'>;

type Appearance = { icon: IconName; color: ColorToken; background: ColorToken };

const WAITING: Appearance = { icon: 'clock', color: 'accentText', background: 'accentSubtle' };
const FAILURE: Appearance = { icon: 'warning-triangle', color: 'error', background: 'errorSubtle' };

const APPEARANCES: Record<Outcome, Appearance> = {
  pending: WAITING,
  unconfirmed: WAITING,
  failed: FAILURE,
  rejected: FAILURE,
  restoreFailed: FAILURE,
  nothingToRestore: { icon: 'wallet', color: 'info', background: 'infoSubtle' },
};

type OutcomeSheetProps = { isOpen: boolean; outcome: Outcome; onClose: () => void };

export function OutcomeSheet({ isOpen, outcome, onClose }: OutcomeSheetProps) {
  const { t } = useTranslation();
  const { icon, color, background } = APPEARANCES[outcome];
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <SheetMessage
        picture={
          <View
            className="size-24 items-center justify-center rounded-full"
            style={{ backgroundColor: colors[background] }}
          >
            <Icon name={icon} size={44} color={color} strokeWidth={1.6} />
          </View>
        }
        title={t(`store.outcomes.${outcome}.title`)}
        body={t(`store.outcomes.${outcome}.body`)}
      >
        <Button label={t('store.outcomes.dismiss')} onPress={onClose} />
      </SheetMessage>
    </BottomSheet>
  );
}
