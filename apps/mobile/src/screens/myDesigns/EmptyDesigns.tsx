import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { BlankDesignSheet } from '../../components/poster/BlankDesignSheet';
import { ConnectionNote } from '../../components/structure/ConnectionNote';
import { EmptyState } from '../../components/structure/EmptyState';
import { useIsOnline } from '../../hooks/useIsOnline';

export function EmptyDesigns() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isBlankSheetOpen, setIsBlankSheetOpen] = useState(false);
  return (
    <EmptyState
      illustration="emptyDesigns"
      title={t('myDesigns.empty.title')}
      body={t('myDesigns.empty.body')}
    >
      <Button
        label={t('myDesigns.create')}
        icon="plus"
        onPress={() => navigation.navigate('TemplateBrowser')}
      />
      <Button
        label={t('myDesigns.empty.createWithAi')}
        icon="sparks"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('MainTabs', { screen: 'CreateWithAi' })}
      />
      {!isOnline && <ConnectionNote />}
      <Button
        label={t('myDesigns.empty.blank')}
        variant="link"
        isCompact
        onPress={() => setIsBlankSheetOpen(true)}
      />
      <BlankDesignSheet isOpen={isBlankSheetOpen} onClose={() => setIsBlankSheetOpen(false)} />
    </EmptyState>
  );
}
