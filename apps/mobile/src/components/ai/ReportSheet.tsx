import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportReason, ReportTarget } from '../../api/types';
import { useAccount } from '../../hooks/useAppContext';
import { describeError } from '../../i18n/describeError';
import { showToast } from '../../state/toastStore';
import { Button } from '../controls/Button';
import { FieldError } from '../controls/FieldError';
import { RadioRow } from '../controls/RadioRow';
import { Text } from '../controls/Text';
import { BottomSheet } from '../structure/BottomSheet';

const REASONS: ReportReason[] = ['offensive', 'wrong_details', 'poor_quality', 'other'];

type ReportSheetProps = {
  /** Null closes the sheet. */
  target: ReportTarget | null;
  title: string;
  onClose: () => void;
};

function ReportForm({ target, onClose }: Omit<ReportSheetProps, 'title'>) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const report = useMutation({
    mutationFn: api.createReport,
    onSuccess: () => showToast(t('ai.report.sent'), 'success'),
  });

  function sendReport(): void {
    if (target && selectedReason) {
      report.mutate({ target, reason: selectedReason }, { onSuccess: onClose });
    }
  }

  return (
    <View className="gap-3">
      <View role="radiogroup" className="gap-2">
        {REASONS.map((reason) => (
          <RadioRow
            key={reason}
            label={t(`ai.report.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          >
            <Text variant="field" className="flex-1 pl-1">
              {t(`ai.report.reasons.${reason}`)}
            </Text>
          </RadioRow>
        ))}
      </View>
      <FieldError message={report.isError ? describeError(report.error) : undefined} />
      <Button
        label={t('ai.report.send')}
        isDisabled={selectedReason === null}
        isLoading={report.isPending}
        onPress={sendReport}
      />
    </View>
  );
}

export function ReportSheet({ target, title, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={target !== null}
      title={title}
      subtitle={t('ai.report.subtitle')}
      onClose={onClose}
    >
      <ReportForm target={target} onClose={onClose} />
    </BottomSheet>
  );
}
