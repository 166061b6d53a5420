import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { announceMessage } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppContext';
import { playSuccessHaptic } from '../../services/haptics';
import { showFailure } from '../../state/showFailure';
import { Button } from '../controls/Button';

type CaptionButtonProps = { caption: string };

export function CaptionButton({ caption }: CaptionButtonProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  async function copyCaption(): Promise<void> {
    await clipboard.copyText(caption);
    setIsCopied(true);
    announceMessage(t('export.caption.copied'));
    playSuccessHaptic();
  }

  return (
    <Button
      label={t(isCopied ? 'export.caption.copied' : 'export.caption.copy')}
      icon={isCopied ? 'check' : 'copy'}
      variant="link"
      isCompact
      className="shrink grow"
      onPress={() => void copyCaption().catch(showFailure)}
    />
  );
}
