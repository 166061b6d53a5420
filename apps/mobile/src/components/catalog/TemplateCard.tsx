import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/useProfile';
import { Touchable } from '../controls/Touchable';
import { LockBadge } from '../credits/LockBadge';
import { TemplatePreview, type TemplatePreviewProps } from './TemplatePreview';
import { useRequestUnlock } from './UnlockProvider';

export const TemplateCard = memo(function TemplateCard(props: TemplatePreviewProps) {
  const { template } = props;
  const { id, tier, creditCost, durationSec } = template;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestUnlock = useRequestUnlock();
  const { isPremium } = useProfile();
  const isLocked = tier === 'premium' && !isPremium;
  const title =
    durationSec === null
      ? template.title
      : t('templates.video', { title: template.title, count: durationSec });
  return (
    <Touchable
      aria-label={isLocked ? t('templates.locked', { title, count: creditCost }) : title}
      onPress={() =>
        isLocked ? requestUnlock(template) : navigation.navigate('Editor', { templateId: id })
      }
    >
      <TemplatePreview {...props} />
      {isLocked && <LockBadge creditCost={creditCost} />}
    </Touchable>
  );
});
