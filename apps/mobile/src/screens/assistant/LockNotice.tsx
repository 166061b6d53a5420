import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/structure/Banner';

/** Replaces the composer for a free user. */
export function LockNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Banner icon="lock" title={t('assistant.locked.title')} body={t('assistant.locked.body')} />
      <Button
        label={t('credits.openStore')}
        className="mx-screenInset"
        onPress={() => navigation.navigate('Store')}
      />
    </View>
  );
}
