import { useNavigation } from '@react-navigation/native';
import { ASPECTS, getCanvasSize, type Aspect } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ASPECT_KEYS } from '../../i18n/aspectKeys';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { BottomSheet } from '../structure/BottomSheet';

/** Points per canvas unit. */
const PREVIEW_SCALE = 0.05;

type BlankDesignSheetProps = { isOpen: boolean; onClose: () => void };

/** Asks for an aspect, and opens the editor with an empty poster. */
export function BlankDesignSheet({ isOpen, onClose }: BlankDesignSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEditor(blankAspect: Aspect): void {
    onClose();
    navigation.navigate('Editor', { blankAspect });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('editor.blank.title')}
      subtitle={t('editor.blank.subtitle')}
      onClose={onClose}
    >
      <View className="flex-row gap-2.5">
        {ASPECTS.map((aspect) => {
          const { width, height } = getCanvasSize(aspect);
          const label = t(`editor.blank.${ASPECT_KEYS[aspect]}.label`);
          return (
            <Touchable
              key={aspect}
              aria-label={label}
              className="flex-1 items-center rounded-container border border-outline bg-surface px-1.5 py-3"
              onPress={() => openEditor(aspect)}
            >
              <View className="mb-2.5 h-24 justify-center">
                <View
                  className="justify-end overflow-hidden rounded-lg border-2 border-textPrimary bg-accentSubtle"
                  style={{ width: width * PREVIEW_SCALE, height: height * PREVIEW_SCALE }}
                >
                  <View className="h-2 bg-accent" />
                </View>
              </View>
              <Text variant="bodyStrong" className="text-center">
                {label}
              </Text>
              <Text variant="caption" color="textSecondary" className="text-center">
                {t(`editor.blank.${ASPECT_KEYS[aspect]}.hint`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}
