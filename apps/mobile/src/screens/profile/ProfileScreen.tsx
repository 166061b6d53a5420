import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { BalanceCard } from '../../components/credits/BalanceCard';
import { AppBar } from '../../components/structure/AppBar';
import { ListGroup, ListRow } from '../../components/structure/ListRow';
import { OfflineBanner } from '../../components/structure/OfflineBanner';
import { Screen } from '../../components/structure/Screen';
import { SyncStatus } from '../../components/sync/SyncStatus';
import { useProfile } from '../../hooks/useProfile';
import { useScrollToTopOnTabPress } from '../../hooks/useScrollToTopOnTabPress';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { formatFullDate, getLocalDate } from '../../i18n/dates';
import { formatInternationalPhone } from '../../validation/phone';
import { AccountSection } from './AccountSection';
import { BrandKitSection } from './BrandKitSection';
import { ProfileSection } from './ProfileSection';

function AccountSummary() {
  const { t } = useTranslation();
  const { phone, email, isPremium, premiumUntil } = useProfile();
  const plan =
    isPremium && premiumUntil !== null
      ? t('profile.plan.premium', { date: formatFullDate(getLocalDate(new Date(premiumUntil))) })
      : t('profile.plan.free');
  return (
    <View accessible className="max-w-[62%] items-end">
      <Text variant="label" numberOfLines={1} ellipsizeMode="middle" className="max-w-full">
        {phone === null ? email : formatInternationalPhone(phone)}
      </Text>
      <Text
        variant="caption"
        color={isPremium ? 'accentText' : 'textTertiary'}
        className="text-right"
      >
        {plan}
      </Text>
    </View>
  );
}

function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ProfileSection title={t('profile.about')}>
      <ListGroup>
        <ListRow
          icon="page"
          label={t('legal.terms.title')}
          hasChevron
          onPress={() => navigation.navigate('Legal', { documentId: 'terms' })}
        />
        <ListRow
          icon="shield-check"
          label={t('legal.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Legal', { documentId: 'privacy' })}
        />
        <ListRow
          icon="info-circle"
          label={t('legal.licenses.title')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </ProfileSection>
  );
}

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
