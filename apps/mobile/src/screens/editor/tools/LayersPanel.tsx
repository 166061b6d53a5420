import { reorderLayer } from '@toran/design';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '../../../components/controls/IconButton';
import { Text } from '../../../components/controls/Text';
import { getLayers } from '../editorStore';
import { useEditor, useEditorStore } from '../useEditor';
import { LAYER_ROW_HEIGHT, LayerRow } from './LayerRow';
import { PanelHeading } from './PanelParts';

/** Lists every layer, the top one first. It reaches those that are locked or covered. */
export function LayersPanel() {
  const { t } = useTranslation();
  const { closePanel, editLayers } = useEditorStore().getState();
  const rows = [...useEditor(getLayers)].reverse();
  const selectedLayerId = useEditor((state) => state.selectedLayerId);
  const selectedIndex = rows.findIndex(({ id }) => id === selectedLayerId);
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [listHeight, setListHeight] = useState(0);

  useEffect(() => {
    if (selectedIndex !== -1) {
      const y = (selectedIndex + 0.5) * LAYER_ROW_HEIGHT - listHeight / 2;
      scrollRef.current?.scrollTo({ y: Math.max(y, 0), animated: !isMotionReduced });
    }
  }, [selectedIndex, listHeight, isMotionReduced]);

  function moveSelectedLayer(offset: number): void {
    if (selectedLayerId !== null) {
      editLayers((layers) => reorderLayer(layers, selectedLayerId, offset));
    }
  }

  return (
    <>
      <PanelHeading title={t('editor.toolTitles.layers')} onDone={closePanel}>
        <IconButton
          icon="arrow-up"
          label={t('editor.layers.forward')}
          isDisabled={selectedIndex <= 0}
          onPress={() => moveSelectedLayer(1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('editor.layers.backward')}
          isDisabled={selectedIndex === -1 || selectedIndex === rows.length - 1}
          onPress={() => moveSelectedLayer(-1)}
        />
      </PanelHeading>
      <ScrollView
        ref={scrollRef}
        contentContainerClassName="px-3"
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      >
        {rows.map((layer) => (
          <LayerRow key={layer.id} layer={layer} isSelected={layer.id === selectedLayerId} />
        ))}
        {rows.length === 0 && (
          <Text color="textSecondary" className="px-2">
            {t('editor.idle.emptyBody')}
          </Text>
        )}
      </ScrollView>
    </>
  );
}
