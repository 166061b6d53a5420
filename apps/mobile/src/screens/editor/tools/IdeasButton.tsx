import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsAiLocked } from '../../../hooks/useIsAiLocked';
import { ToolButton } from './Toolbar';

export function IdeasButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ToolButton
      icon={useIsAiLocked() ? 'lock' : 'sparks'}
      label={t('assistant.ideas')}
      onPress={() => navigation.navigate('Assistant', { isFromEditor: true })}
    />
  );
}
