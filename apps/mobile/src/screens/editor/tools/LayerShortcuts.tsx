import type { Layer } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import type { IconName } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { describeLayer } from '../describeLayer';
import { getLayers } from '../editorStore';
import { sortInReadingOrder } from '../readingOrder';
import { useEditor, useEditorStore } from '../useEditor';
import { OptionRow, PanelHeading, SliderRow } from './PanelParts';

const SHORTCUT_ICONS: Partial<Record<Layer['kind'], IconName>> = {
  image: 'media-image',
  qrCode: 'qr-code',
};

/** The chips reach layers that are too small to tap. */
export function LayerShortcuts() {
  const { t } = useTranslation();
  const { openTool, selectLayer, startTyping } = useEditorStore().getState();
  const layers = useEditor(getLayers).filter((layer) => layer.kind !== 'shape' && !layer.isLocked);
  if (layers.length === 0) {
    return (
      <>
        <PanelHeading title={t('editor.idle.emptyTitle')} />
        <SliderRow>
          <Text color="textSecondary" numberOfLines={2} className="flex-1">
            {t('editor.idle.emptyBody')}
          </Text>
        </SliderRow>
      </>
    );
  }

  return (
    <>
      <PanelHeading title={t('editor.idle.title')}>
        {layers.some((layer) => layer.kind === 'text') && (
          <Button
            label={t('editor.tools.quickEdit')}
            icon="edit-pencil"
            variant="link"
            isCompact
            onPress={() => openTool('quickEdit')}
          />
        )}
      </PanelHeading>
      <OptionRow>
        {sortInReadingOrder(layers).map((layer) => (
          <Chip
            key={layer.id}
            label={describeLayer(layer, t)}
            icon={SHORTCUT_ICONS[layer.kind]}
            onPress={() => (layer.kind === 'text' ? startTyping(layer.id) : selectLayer(layer.id))}
          />
        ))}
      </OptionRow>
    </>
  );
}
