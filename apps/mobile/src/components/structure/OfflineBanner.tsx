import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

/** Renders nothing while the server is reachable. */
export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Banner icon="wifi-off" title={t('common.offline.title')} body={t('common.offline.banner')} />
  );
}
