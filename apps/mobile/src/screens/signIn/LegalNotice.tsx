import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import type { RootStackParamList } from '../../navigation/types';

/** Splits a sentence into its words and its `<terms>` and `<privacy>` elements. */
const SENTENCE_PART = /<(terms|privacy)>(.*?)<\/\1>|[^\s<]+/g;

type LegalLinkProps = RootStackParamList['Legal'] & { label: string };

function LegalLink({ documentId, label }: LegalLinkProps) {
  const navigation = useNavigation();
  return (
    // The padding makes a 44-point target, and the negative margin keeps the line's spacing.
    <Touchable
      role="link"
      className="-mx-1 -my-3.5 min-h-[44px] justify-center px-1 py-3.5"
      onPress={() => navigation.navigate('Legal', { documentId })}
    >
      <Text variant="caption" color="textSecondary" className="underline">
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of views, because a link inside a `Text` cannot have a larger target. */
export function LegalNotice() {
  const { t } = useTranslation();
  return (
    <View className="-mx-3 flex-row flex-wrap items-center justify-center gap-x-[3px] py-3.5">
      {[...t('signIn.legalNotice').matchAll(SENTENCE_PART)].map(([word, tag, label = ''], index) =>
        tag === 'terms' || tag === 'privacy' ? (
          <LegalLink key={index} documentId={tag} label={label} />
        ) : (
          <Text key={index} variant="caption" color="textTertiary">
            {word}
          </Text>
        ),
      )}
    </View>
  );
}
