import type { TextLayer, TextRole } from '@toran/design';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { TextField } from '../../../components/controls/TextField';
import { getLayers, getScene, type EditorState } from '../editorStore';
import { sortInReadingOrder } from '../readingOrder';
import { useEditor, useEditorStore, useShallowEditor } from '../useEditor';
import { useKeptTexts } from '../useKeptTexts';
import { PanelHeading } from './PanelParts';
import { useLayerText } from './useLayerText';

/** Untranslated texts come first, and then a single price or discount, which changes most often. */
function listTextLayers(state: EditorState, keptLayerIds: string[]): TextLayer[] {
  const layers = sortInReadingOrder(getLayers(state).filter((layer) => layer.kind === 'text'));
  const offers = layers.filter(({ role }) => role === 'price' || role === 'discount');
  const keptLayers = layers.filter(({ id }) => keptLayerIds.includes(id));
  return [...new Set([...keptLayers, ...(offers.length === 1 ? offers : []), ...layers])];
}

type QuickEditFieldProps = { layerId: string; label: string; onFocus: () => void };

function QuickEditField({ layerId, label, onFocus }: QuickEditFieldProps) {
  const textProps = useLayerText(layerId);
  return <TextField label={label} multiline onFocus={onFocus} {...textProps} />;
}

/** Lists the scene's texts as fields. The focused one is outlined on the canvas. */
export function QuickEditPanel() {
  const { t } = useTranslation();
  const { closePanel, openTool } = useEditorStore().getState();
  const sceneId = useEditor((state) => getScene(state).id);
  const keptLayerIds = useKeptTexts()
    .filter((keptText) => keptText.sceneId === sceneId)
    .map(({ layerId }) => layerId);
  // Ids and roles, not layers, so that a keystroke renders only its own field.
  const rolesById = useShallowEditor((state) =>
    Object.fromEntries(listTextLayers(state, keptLayerIds).map(({ id, role }) => [id, role])),
  );
  const scrollRef = useRef<ScrollView>(null);
  const fieldOffsets = useRef(new Map<string, number>());
  const focusedLayerId = useRef<string | null>(null);

  function getLabel(layerId: string, role: TextRole): string {
    const peerIds = Object.keys(rolesById).filter((id) => rolesById[id] === role);
    const name = t(`editor.roles.${role}`);
    const label =
      peerIds.length === 1
        ? name
        : t('editor.numberedRole', { name, number: peerIds.indexOf(layerId) + 1 });
    return keptLayerIds.includes(layerId) ? t('designCopy.kept.fieldLabel', { label }) : label;
  }

  function scrollToFocusedField(): void {
    const y = fieldOffsets.current.get(focusedLayerId.current ?? '');
    if (y !== undefined) {
      scrollRef.current?.scrollTo({ y, animated: false });
    }
  }

  function focusField(layerId: string): void {
    focusedLayerId.current = layerId;
    openTool('quickEdit', layerId);
    scrollToFocusedField();
  }

  return (
    <>
      <PanelHeading title={t('editor.toolTitles.quickEdit')} onDone={closePanel} />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-2"
        // The panel shrinks when the keyboard opens.
        onLayout={scrollToFocusedField}
      >
        {Object.entries(rolesById).map(([layerId, role]) => (
          <View
            key={layerId}
            onLayout={({ nativeEvent }) => fieldOffsets.current.set(layerId, nativeEvent.layout.y)}
          >
            <QuickEditField
              layerId={layerId}
              label={getLabel(layerId, role)}
              onFocus={() => focusField(layerId)}
            />
          </View>
        ))}
      </ScrollView>
    </>
  );
}
