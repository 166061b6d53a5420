import { View } from 'react-native';

import type { CreditEntry } from '../../api/types';
import { Icon, type IconName } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { i18n } from '../../i18n';
import { formatPastDate, type CalendarDate } from '../../i18n/dates';
import { colors, type ColorToken } from '../../theme/tokens';
import type { EntryItem } from './historyItems';

type Appearance = { icon: IconName; color: ColorToken; background: ColorToken };

const APPEARANCES: Record<CreditEntry['reason'], Appearance> = {
  purchase: { icon: 'wallet', color: 'success', background: 'successSubtle' },
  refund: { icon: 'undo', color: 'success', background: 'successSubtle' },
  premium_template: { icon: 'crown', color: 'accentText', background: 'accentSubtle' },
  ai_generate: { icon: 'sparks', color: 'secondary', background: 'secondarySubtle' },
  hd_export: { icon: 'media-video', color: 'info', background: 'infoSubtle' },
};

function describeSubject({ reason, refundedReason, description }: CreditEntry): string | null {
  if (refundedReason === 'ai_generate' && description !== null) {
    return i18n.t('credits.history.aiRefund', { prompt: description });
  }
  if (refundedReason !== null) {
    return i18n.t(`credits.history.refunds.${refundedReason}`);
  }
  return reason === 'purchase' ? i18n.t('credits.history.purchase') : description;
}

type CreditEntryRowProps = { item: EntryItem; today: CalendarDate };

export function CreditEntryRow({
  item: { entry, date, isFirst, isLast },
  today,
}: CreditEntryRowProps) {
  const { icon, color, background } = APPEARANCES[entry.reason];
  const isCredit = entry.delta > 0;
  const amount = Math.abs(entry.delta);
  const subject = describeSubject(entry);
  const dateText = date < today ? formatPastDate(date, today) : null;
  const edgeClassName = `${isFirst ? 'rounded-t-container border-t' : ''} ${isLast ? 'rounded-b-container' : ''}`;
  return (
    <View
      accessible
      role="listitem"
      className={`mx-screenInset min-h-[68px] flex-row items-center gap-3 border-x border-b border-outline bg-surface py-2 pl-3.5 pr-4 ${edgeClassName}`}
    >
      <View
        className="size-10 items-center justify-center rounded-xl"
        style={{ backgroundColor: colors[background] }}
      >
        <Icon name={icon} size={20} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">
          {i18n.t(`credits.history.reasons.${entry.reason}`, { amount })}
        </Text>
        <View className="flex-row items-center">
          {subject !== null && (
            <Text variant="detail" color="textSecondary" numberOfLines={1} className="shrink">
              {subject}
            </Text>
          )}
          {dateText !== null && (
            <Text variant="detail" color="textSecondary" className="shrink-0">
              {subject === null ? dateText : ` · ${dateText}`}
            </Text>
          )}
        </View>
      </View>
      <Text variant="action" color={isCredit ? 'success' : 'textPrimary'}>
        {`${isCredit ? '+' : '−'}${amount}`}
      </Text>
    </View>
  );
}
