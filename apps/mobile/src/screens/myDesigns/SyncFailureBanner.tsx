import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/structure/Banner';
import { describeError } from '../../i18n/describeError';

/** `errors` has one error for each draft that the last sync could not send. */
type SyncFailureBannerProps = { errors: unknown[] };

export function SyncFailureBanner({ errors }: SyncFailureBannerProps) {
  const { t } = useTranslation();
  if (errors.length === 0) {
    return null;
  }
  return (
    <Banner
      icon="cloud-sync"
      title={t('myDesigns.syncFailure.title', { count: errors.length })}
      body={describeError(errors[0])}
    />
  );
}
