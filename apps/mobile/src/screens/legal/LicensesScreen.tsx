import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { AppBar } from '../../components/structure/AppBar';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { Screen } from '../../components/structure/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { LICENSE_TEXTS, NOTICES, type Notice } from './licenses.generated';

const SECTIONS = ['artwork', 'fonts', 'software'] as const;

type LicenseItem = (typeof SECTIONS)[number] | Notice;

const ITEMS = SECTIONS.flatMap((section): LicenseItem[] => [section, ...NOTICES[section]]);

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.screenInset;
  const [sheet, setSheet] = useState<{ notice: Notice; isOpen: boolean } | null>(null);

  function renderItem(item: LicenseItem): ReactElement {
    if (typeof item === 'string') {
      return (
        <Text role="heading" variant="heading" className="pb-1 pt-6">
          {t(`legal.licenses.sections.${item}`)}
        </Text>
      );
    }
    return (
      <Touchable
        aria-label={`${item.name}, ${item.license}`}
        className="min-h-12 flex-row items-center gap-2 border-b border-outline py-2"
        onPress={() => setSheet({ notice: item, isOpen: true })}
      >
        <Text className="flex-1">{item.name}</Text>
        <Text variant="detail" color="textTertiary" className="max-w-[35%] text-right">
          {item.license}
        </Text>
        <Icon name="nav-arrow-right" size={18} color="textSecondary" />
      </Touchable>
    );
  }

  return (
    <Screen>
      <AppBar title={t('legal.licenses.title')} onBack={navigation.goBack} />
      <FlashList
        data={ITEMS}
        getItemType={(item) => typeof item}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={<Text color="textSecondary">{t('legal.licenses.introduction')}</Text>}
        contentContainerStyle={{ paddingHorizontal: spacing.screenInset, paddingBottom }}
      />
      {sheet && (
        <BottomSheet
          isOpen={sheet.isOpen}
          title={sheet.notice.name}
          subtitle={sheet.notice.copyright || sheet.notice.license}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        >
          <Text selectable variant="detail" color="textSecondary">
            {LICENSE_TEXTS[sheet.notice.textIndex]}
          </Text>
        </BottomSheet>
      )}
    </Screen>
  );
}
