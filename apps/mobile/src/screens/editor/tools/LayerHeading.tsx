import type { Layer } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/controls/IconButton';
import { useEditorStore } from '../useEditor';
import { PanelHeading } from './PanelParts';
import { useDuplicateLayer } from './useAddLayer';

type LayerHeadingProps = { layer: Layer; title: string };

/** The panel's title, with the actions that every kind of layer has. */
export function LayerHeading({ layer, title }: LayerHeadingProps) {
  const { t } = useTranslation();
  const { removeLayer, selectLayer } = useEditorStore().getState();
  const duplicateLayer = useDuplicateLayer();
  return (
    <PanelHeading title={title} onDone={() => selectLayer(null)}>
      <IconButton
        icon="copy"
        label={t('editor.layer.duplicate')}
        onPress={() => duplicateLayer(layer)}
      />
      <IconButton icon="trash" label={t('common.delete')} onPress={() => removeLayer(layer.id)} />
    </PanelHeading>
  );
}
