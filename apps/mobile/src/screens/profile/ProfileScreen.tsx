import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BalanceCard } from '../../components/credits/BalanceCard';
import { AppBar } from '../../components/structure/AppBar';
import { OfflineBanner } from '../../components/structure/OfflineBanner';
import { Screen } from '../../components/structure/Screen';
import { SyncStatus } from '../../components/sync/SyncStatus';
import { useScrollToTopOnTabPress } from '../../hooks/useScrollToTopOnTabPress';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { AccountSummary } from './AccountSummary';
import { BrandKitSection } from './BrandKitSection';

export function ProfileScreen() {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const tabBarInset = useTabBarInset();
  useScrollToTopOnTabPress(scrollRef);
  return (
    <Screen>
      <AppBar title={t('common.tabs.Profile')}>
        <AccountSummary />
      </AppBar>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={{ paddingTop: 4, paddingBottom: tabBarInset }}
      >
        <OfflineBanner />
        <SyncStatus />
        <BalanceCard storeLabel={t('credits.openStore')} />
        <BrandKitSection />
        <AccountSection />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}
