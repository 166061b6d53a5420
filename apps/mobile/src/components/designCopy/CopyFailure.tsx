import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { describeError } from '../../i18n/describeError';
import { Button } from '../controls/Button';
import { ErrorNotice } from '../structure/ErrorNotice';

/** A retry would get the same answer. */
const FINAL_ERROR_CODES = ['not_found', 'copy_unavailable', 'premium_required'] as const;
const DOCUMENT_LIMIT_CODES = ['invalid_request', 'payload_too_large'] as const;

type CopyFailureProps = { error: Error; onRetry: () => void };

export function CopyFailure({ error, onRetry }: CopyFailureProps) {
  const { t } = useTranslation();
  const finalCode = DOCUMENT_LIMIT_CODES.some((code) => hasErrorCode(error, code))
    ? 'copy_unavailable'
    : FINAL_ERROR_CODES.find((code) => hasErrorCode(error, code));
  return (
    <>
      <ErrorNotice
        message={finalCode ? t(`designCopy.errors.${finalCode}`) : describeError(error)}
      />
      {!finalCode && <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />}
    </>
  );
}
