import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { DesignInput } from '../../api/types';
import { Button } from '../../components/controls/Button';
import { AppBar } from '../../components/structure/AppBar';
import { EmptyState } from '../../components/structure/EmptyState';
import { LoadFailure } from '../../components/structure/LoadFailure';
import { OfflineBanner } from '../../components/structure/OfflineBanner';
import { Screen } from '../../components/structure/Screen';
import { SyncStatus } from '../../components/sync/SyncStatus';
import { useAccount } from '../../hooks/useAppContext';
import { useSyncOnFocus, useSyncQuery } from '../../hooks/useSync';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { listVisibleDrafts } from '../../state/draftStore';
import { DesignGrid } from './DesignGrid';
import { DesignGridSkeleton } from './DesignGridSkeleton';
import { DesignMenu, type DesignMenuState } from './DesignMenu';

export function MyDesignsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, deviceState } = useAccount();
  useSyncOnFocus();
  const records = useStore(drafts, (state) => state.records);
  const visibleDrafts = useMemo(() => listVisibleDrafts(records), [records]);
  const hasSyncedBefore = useStore(deviceState, ({ syncCursor }) => syncCursor !== null);
  const sync = useSyncQuery(hasSyncedBefore ? visibleDrafts : undefined);
  const tabBarInset = useTabBarInset();
  const [menu, setMenu] = useState<DesignMenuState | null>(null);
  const openMenu = useCallback(
    (design: DesignInput) => setMenu({ design, openSheet: 'actions' }),
    [],
  );
  const createButtonProps = {
    label: t('myDesigns.create'),
    icon: 'plus',
    onPress: () => navigation.navigate('TemplateBrowser'),
  } as const;

  function renderPlaceholder(): ReactNode {
    // Until the first sync, the account may have designs that this phone has not received.
    if (!hasSyncedBefore && !sync.isPaused) {
      return sync.error ? <LoadFailure query={sync} /> : <DesignGridSkeleton />;
    }
    return (
      <EmptyState
        illustration="emptyDesigns"
        title={t('myDesigns.empty.title')}
        body={t('myDesigns.empty.body')}
      >
        <Button {...createButtonProps} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <AppBar title={t('common.tabs.MyDesigns')}>
        {visibleDrafts.length > 0 && <Button {...createButtonProps} isCompact />}
      </AppBar>
      <OfflineBanner />
      <SyncStatus />
      {visibleDrafts.length > 0 ? (
        <DesignGrid records={visibleDrafts} onRefresh={sync.refetch} onOpenMenu={openMenu} />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: tabBarInset }}>
          {renderPlaceholder()}
        </ScrollView>
      )}
      {menu && <DesignMenu state={menu} onChange={setMenu} />}
    </Screen>
  );
}
