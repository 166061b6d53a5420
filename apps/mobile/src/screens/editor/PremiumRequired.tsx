import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/structure/EmptyState';
import { useAccount } from '../../hooks/useAppContext';
import { queryKeys } from '../../state/queryKeys';

type PremiumRequiredProps = { onRetry: () => Promise<unknown> };

/** Shown when the server locks a template that the app took as open, as after Premium expires. */
export function PremiumRequired({ onRetry }: PremiumRequiredProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queryClient } = useAccount();

  // The plan or the template's tier is out of date. Once reloaded, the card shows its lock.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.profile });
    void queryClient.invalidateQueries({ queryKey: queryKeys.templates({}) });
  }, [queryClient]);

  function openStore(): void {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      void onRetry();
    });
    navigation.navigate('Store');
  }

  return (
    <EmptyState
      illustration="emptyCredits"
      title={t('templates.unlock.title')}
      body={t('templates.premiumRequired.body')}
    >
      <Button label={t('credits.openStore')} onPress={openStore} />
      <Button
        label={t('templates.premiumRequired.back')}
        variant="plain"
        onPress={navigation.goBack}
      />
    </EmptyState>
  );
}
