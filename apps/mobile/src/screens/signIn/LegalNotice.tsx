import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import type { RootStackParamList } from '../../navigation/types';

type LegalLinkProps = RootStackParamList['Legal'];

function LegalLink({ documentId }: LegalLinkProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    // The padding makes a 44-point target, and the negative margin keeps the line's spacing.
    <Touchable
      role="link"
      className="-mx-1 -my-3.5 px-1 py-3.5"
      onPress={() => navigation.navigate('Legal', { documentId })}
    >
      <Text variant="caption" color="textSecondary" className="underline">
        {t(`signIn.legal.${documentId}`)}
      </Text>
    </Touchable>
  );
}

export function LegalNotice() {
  const { t } = useTranslation();
  return (
    <View className="-mx-3 flex-row flex-wrap items-center justify-center gap-x-[3px] py-3.5">
      <Text variant="caption" color="textTertiary">
        {t('signIn.legal.lead')}
      </Text>
      <LegalLink documentId="terms" />
      <Text variant="caption" color="textTertiary">
        {t('signIn.legal.and')}
      </Text>
      <LegalLink documentId="privacy" />
    </View>
  );
}
