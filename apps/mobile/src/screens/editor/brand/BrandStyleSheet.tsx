import { BRAND_OVERLAY_STYLES } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { BrandKit } from '../../../api/types';
import { Switch } from '../../../components/controls/Switch';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import { spacing } from '../../../theme/tokens';
import { getSceneBackgroundColor } from '../editorStore';
import { EditorContext, useEditor, useEditorStore } from '../useEditor';
import { editOverlay } from './editOverlay';
import { OverlayPreview } from './OverlayPreview';

/** The selection ring and its gap, on both sides of a preview. */
const RING_WIDTH = 8;
const COLUMN_GAP = 6;

type BrandStyleOptionsProps = { brandKit: BrandKit };

function BrandStyleOptions({ brandKit }: BrandStyleOptionsProps) {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  const overlay = useEditor((state) => state.design.layersJson.brandOverlay);
  const backgroundColor = useEditor(getSceneBackgroundColor);
  const rowWidth = useWindowDimensions().width - 2 * spacing.screenInset;
  const previewWidth = Math.floor((rowWidth - COLUMN_GAP) / 2) - RING_WIDTH;

  return (
    <>
      <View role="radiogroup" className="flex-row flex-wrap justify-between gap-y-2">
        {BRAND_OVERLAY_STYLES.map((style) => {
          const label = t(`editor.brand.styles.${style}`);
          const isSelected = style === overlay.style;
          return (
            <Touchable
              key={style}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              style={{ width: previewWidth + RING_WIDTH }}
              onPress={() => editOverlay(editorStore, { style, isVisible: true })}
            >
              <View
                className={`rounded-input border-2 p-0.5 ${isSelected ? 'border-textPrimary' : 'border-outline'}`}
              >
                <View className="overflow-hidden rounded-xl">
                  <OverlayPreview
                    overlay={{ ...overlay, style, isVisible: true, topInset: 0, bottomInset: 0 }}
                    brand={brandKit}
                    backgroundColor={backgroundColor}
                    width={previewWidth}
                  />
                </View>
              </View>
              <Text variant={isSelected ? 'label' : 'detail'} className="mt-0.5 text-center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View className="mt-3 min-h-14 flex-row items-center gap-3 rounded-container bg-surfaceInset px-4">
        <View
          className="size-6 rounded-full border border-outline"
          style={{ backgroundColor: brandKit.primaryColor }}
        />
        <Text variant="bodyStrong" aria-hidden className="flex-1 py-2">
          {t('editor.brand.useColor')}
        </Text>
        <Switch
          label={t('editor.brand.useColor')}
          isLabelHidden
          isOn={overlay.usesBrandColor ?? false}
          onChange={(usesBrandColor) =>
            editOverlay(editorStore, { usesBrandColor, isVisible: true })
          }
        />
      </View>
    </>
  );
}

type BrandStyleSheetProps = BrandStyleOptionsProps & { isOpen: boolean; onClose: () => void };

export function BrandStyleSheet({ isOpen, brandKit, onClose }: BrandStyleSheetProps) {
  const { t } = useTranslation();
  const editorStore = useEditorStore();
  return (
    <BottomSheet isOpen={isOpen} title={t('editor.brand.style')} onClose={onClose}>
      {/* A sheet is rendered in a portal, outside the editor's context. */}
      <EditorContext value={editorStore}>
        <BrandStyleOptions brandKit={brandKit} />
      </EditorContext>
    </BottomSheet>
  );
}
