import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/controls/Button';
import { ExportSheet, type ExportSheetState } from '../../components/export/ExportSheet';
import { AppBar } from '../../components/structure/AppBar';
import { EmptyState } from '../../components/structure/EmptyState';
import { LoadFailure } from '../../components/structure/LoadFailure';
import { OfflineBanner } from '../../components/structure/OfflineBanner';
import { Screen } from '../../components/structure/Screen';
import { SyncStatus } from '../../components/sync/SyncStatus';
import { useAccount } from '../../hooks/useAppContext';
import { useBrandKit } from '../../hooks/useBrandKits';
import { useSyncOnFocus, useSyncQuery } from '../../hooks/useSync';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { listVisibleDrafts } from '../../state/draftStore';
import { listVisibleExports } from '../../state/exportStore';
import { BrandFilter } from './BrandFilter';
import { DesignGrid, type CardActions } from './DesignGrid';
import { DesignGridSkeleton } from './DesignGridSkeleton';
import { DesignMenu, type DesignMenuState } from './DesignMenu';
import { EmptyDesigns } from './EmptyDesigns';
import { ExportMenu, type ExportMenuState } from './ExportMenu';
import { listEntries, type DesignFilter } from './listEntries';
import { SectionTabs } from './SectionTabs';

const NO_FILTER: DesignFilter = { section: 'all', brandKitId: null };

const NOTICES = (
  <>
    <OfflineBanner />
    <SyncStatus />
  </>
);

export function MyDesignsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, exports, deviceState } = useAccount();
  const tabBarInset = useTabBarInset();
  useSyncOnFocus();

  const [filter, setFilter] = useState(NO_FILTER);
  const { section } = filter;
  // A filter by a kit that has been deleted selects every kit.
  const brandKit = useBrandKit(filter.brandKitId);
  const brandKitId = brandKit?.id ?? null;
  const draftsById = useStore(drafts, (state) => state.records);
  const exportsById = useStore(exports, (state) => state.records);
  const visibleDrafts = useMemo(() => listVisibleDrafts(draftsById), [draftsById]);
  const visibleExports = useMemo(() => listVisibleExports(exportsById), [exportsById]);
  const entries = useMemo(
    () => listEntries(visibleDrafts, visibleExports, { section, brandKitId }),
    [visibleDrafts, visibleExports, section, brandKitId],
  );
  const hasDesigns = visibleDrafts.length > 0;
  const hasSyncedBefore = useStore(deviceState, ({ syncCursor }) => syncCursor !== null);
  const sync = useSyncQuery(hasSyncedBefore ? visibleDrafts : undefined);

  const [designMenu, setDesignMenu] = useState<DesignMenuState | null>(null);
  const [exportMenu, setExportMenu] = useState<ExportMenuState | null>(null);
  const [exportSheet, setExportSheet] = useState<ExportSheetState | null>(null);
  const actions = useMemo<CardActions>(
    () => ({
      openDesign: (designId) => navigation.navigate('Editor', { designId }),
      openDesignMenu: (design) => setDesignMenu({ design, openSheet: 'actions' }),
      openExport: (item) => setExportSheet({ item, isOpen: true }),
      openExportMenu: (item) => setExportMenu({ item, openSheet: 'actions' }),
    }),
    [navigation],
  );

  function renderPlaceholder(): ReactNode {
    if (hasDesigns) {
      const sectionReason = section === 'exports' ? 'exports' : 'drafts';
      const reason = brandKit ? 'brand' : sectionReason;
      return (
        <EmptyState
          illustration="noResults"
          title={t(`myDesigns.noMatches.${reason}.title`)}
          body={t(`myDesigns.noMatches.${reason}.body`, { name: brandKit?.name })}
        >
          <Button label={t('myDesigns.noMatches.showAll')} onPress={() => setFilter(NO_FILTER)} />
        </EmptyState>
      );
    }
    // Until the first sync, the account may have designs that this phone has not received.
    if (!hasSyncedBefore && !sync.isPaused) {
      return sync.error ? <LoadFailure query={sync} /> : <DesignGridSkeleton />;
    }
    return <EmptyDesigns />;
  }

  return (
    <Screen>
      <AppBar title={t('common.tabs.MyDesigns')}>
        {hasDesigns && (
          <Button
            label={t('myDesigns.create')}
            icon="plus"
            isCompact
            onPress={() => navigation.navigate('TemplateBrowser')}
          />
        )}
      </AppBar>
      {hasDesigns && (
        <View className="mb-2.5 flex-row gap-2 px-screenInset">
          <SectionTabs
            selectedSection={section}
            onSelect={(selected) => setFilter({ section: selected, brandKitId })}
          />
          <BrandFilter
            selectedKit={brandKit}
            onSelect={(selected) => setFilter({ section, brandKitId: selected })}
          />
        </View>
      )}
      {entries.length > 0 ? (
        <DesignGrid
          // Another filter starts at the top.
          key={`${section} ${brandKitId}`}
          entries={entries}
          header={NOTICES}
          actions={actions}
          onRefresh={sync.refetch}
        />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: tabBarInset }}>
          {NOTICES}
          {renderPlaceholder()}
        </ScrollView>
      )}
      {designMenu && (
        <DesignMenu
          state={designMenu}
          exportRecords={visibleExports.filter(
            ({ item }) => item.designId === designMenu.design.id,
          )}
          onChange={setDesignMenu}
          onOpenExport={actions.openExport}
          onDeleteExport={(item) => setExportMenu({ item, openSheet: 'delete' })}
        />
      )}
      {exportMenu && <ExportMenu state={exportMenu} actions={actions} onChange={setExportMenu} />}
      {exportSheet && <ExportSheet state={exportSheet} onChange={setExportSheet} />}
    </Screen>
  );
}
