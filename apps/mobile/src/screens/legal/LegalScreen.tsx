import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/controls/Text';
import { AppBar } from '../../components/structure/AppBar';
import { Screen } from '../../components/structure/Screen';
import { readSentryDsn, readSupportEmail } from '../../config/environment';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

type LegalSectionProps = { heading: string; paragraphs: string[] };

function LegalSection({ heading, paragraphs }: LegalSectionProps) {
  return (
    <View className="mt-6 gap-2">
      <Text role="heading" variant="heading">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

export function LegalScreen({ navigation, route }: RootScreenProps<'Legal'>) {
  const { documentId } = route.params;
  const { t, i18n } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + 32;
  const supportEmail = readSupportEmail();
  const sendsCrashReports = readSentryDsn() !== undefined;
  const sections = t(`legal.${documentId}.sections`, { returnObjects: true });
  return (
    <Screen>
      <AppBar title={t(`legal.${documentId}.title`)} onBack={navigation.goBack} />
      <ScrollView
        contentContainerStyle={{
          paddingTop: 4,
          paddingHorizontal: spacing.screenInset,
          paddingBottom,
        }}
      >
        {i18n.language !== 'en' && (
          <Text variant="detail" color="textSecondary" className="mb-3">
            {t('language.englishOnly')}
          </Text>
        )}
        <View className="gap-1 rounded-banner bg-accentSubtle p-4">
          <Text variant="label" color="accentText">
            {t('legal.summary')}
          </Text>
          <Text>{t(`legal.${documentId}.summary`)}</Text>
        </View>
        {sections.map((section) => (
          <LegalSection key={section.heading} {...section} />
        ))}
        {documentId === 'privacy' && sendsCrashReports && (
          <LegalSection
            heading={t('legal.crashReports.heading')}
            paragraphs={[t('legal.crashReports.body')]}
          />
        )}
        {supportEmail !== undefined && (
          <LegalSection
            heading={t('legal.contact.heading')}
            paragraphs={[t('legal.contact.body', { email: supportEmail })]}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
