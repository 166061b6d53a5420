import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useRequestUnlock } from '../../components/catalog/UnlockProvider';
import { useProfile } from '../../hooks/useProfile';
import type { ReplyActions } from './Reply';

/**
 * Returns a function that puts a suggestion in the open design. Without one, it opens the first of
 * the reply's templates, preferring a free one, or a blank design if the reply has no template.
 */
export function useApplySuggestion(isFromEditor: boolean): ReplyActions['onApplySuggestion'] {
  const navigation = useNavigation();
  const requestUnlock = useRequestUnlock();
  const { isPremium } = useProfile();

  return (suggestion, templates) => {
    Keyboard.dismiss();
    const template = templates.find(({ tier }) => tier === 'free') ?? templates[0];
    if (isFromEditor) {
      navigation.dispatch(StackActions.popTo('Editor', { suggestion }, { merge: true }));
    } else if (!template) {
      navigation.navigate('Editor', { blankAspect: '4:5', suggestion });
    } else if (template.tier === 'premium' && !isPremium) {
      requestUnlock(template, suggestion);
    } else {
      navigation.navigate('Editor', { templateId: template.id, suggestion });
    }
  };
}
