import { useTranslation } from 'react-i18next';

import { useCredits } from '../../hooks/useCredits';
import { HD_VIDEO_COST } from '../../state/renderRequests';
import { InsufficientCreditsSheet } from '../credits/InsufficientCreditsSheet';

type RenderCreditsSheetProps = { isOpen: boolean; onOpenStore: () => void; onClose: () => void };

export function RenderCreditsSheet(props: RenderCreditsSheetProps) {
  const { t } = useTranslation();
  const balance = useCredits().data?.balance ?? 0;
  return (
    <InsufficientCreditsSheet
      {...props}
      missingCount={Math.max(HD_VIDEO_COST - balance, 1)}
      body={t('export.insufficientCredits', { count: HD_VIDEO_COST, balance })}
    />
  );
}
