import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CodeDelivery } from '../../api/types';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { formatTime } from '../../components/video/formatTime';

const TICK_INTERVAL_MS = 250;

/** Reads the clock at each tick, because timers stop while the app is in the background. */
function useSecondsSinceMount(): number {
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - startTime) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return elapsedSec;
}

type CodeStatusProps = { delivery: CodeDelivery; isResending: boolean; onResend: () => void };

/** Counts down from the time it is mounted, so each delivery needs its own `key`. */
export function CodeStatus({ delivery, isResending, onResend }: CodeStatusProps) {
  const { t } = useTranslation();
  const elapsedSec = useSecondsSinceMount();
  const validMinutes = Math.ceil((delivery.expiresInSec - elapsedSec) / 60);
  const resendDelaySec = delivery.resendAfterSec - elapsedSec;
  return (
    <View className="mt-1 min-h-touch flex-row items-center gap-1.5">
      <Icon name="clock" size={17} color="textSecondary" />
      <Text variant="detail" color="textSecondary" className="flex-1">
        {validMinutes > 0
          ? t('signIn.code.validity', { count: validMinutes })
          : t('signIn.code.expired')}
      </Text>
      {resendDelaySec > 0 ? (
        <Text
          variant="detail"
          color="textSecondary"
          className="max-w-[50%] text-right"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {t('signIn.code.resendIn', { time: formatTime(resendDelaySec) })}
        </Text>
      ) : (
        <Touchable
          disabled={isResending}
          className="min-h-touch max-w-[50%] justify-center"
          onPress={onResend}
        >
          <Text variant="label" color={isResending ? 'textTertiary' : 'secondary'}>
            {t(isResending ? 'signIn.code.resending' : 'signIn.code.resend')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
