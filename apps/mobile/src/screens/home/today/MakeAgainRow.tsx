import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { useAccount } from '../../../hooks/useAppContext';
import { useNewDesignBrandKitId } from '../../../hooks/useBrandKits';
import { findLastOffer } from './selectDrafts';

/** Opens a copy of the last offer in Quick edit. Renders nothing if there is no offer. */
export function MakeAgainRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeBrandKitId = useNewDesignBrandKitId();
  const offer = useStore(useAccount().drafts, ({ records }) =>
    findLastOffer(records, activeBrandKitId),
  );
  if (!offer) {
    return null;
  }
  const { layersJson, title, source, brandKitId, templateId } = offer;
  const newDesign = { layersJson, title, source, brandKitId, templateId };
  return (
    <Touchable
      className="min-h-14 flex-row items-center gap-3 rounded-container border border-outline bg-surface px-3 py-2"
      onPress={() => navigation.navigate('Editor', { newDesign, opensQuickEdit: true })}
    >
      <View className="size-9 items-center justify-center rounded-xl bg-surfaceInset">
        <Icon name="refresh-double" size={20} />
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong">{t('home.makeAgain.title')}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t('home.makeAgain.lastOffer', { title })}
        </Text>
      </View>
      <Icon name="nav-arrow-right" size={18} color="textSecondary" />
    </Touchable>
  );
}
