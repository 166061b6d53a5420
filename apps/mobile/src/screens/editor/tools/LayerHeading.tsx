import { duplicateLayer, type Layer } from '@toran/design';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { useEditorStore } from '../useEditor';
import { PanelHeading } from './PanelParts';
import { useAddLayer } from './useAddLayer';

type LayerHeadingProps = { layer: Layer; title: string };

/** The panel's title, with the actions that every kind of layer has. */
export function LayerHeading({ layer, title }: LayerHeadingProps) {
  const { t } = useTranslation();
  const { removeLayer, selectLayer } = useEditorStore().getState();
  const addLayer = useAddLayer();
  return (
    <PanelHeading title={title}>
      <IconButton
        icon="copy"
        label={t('editor.layer.duplicate')}
        onPress={() => addLayer((id) => duplicateLayer(layer, id))}
      />
      <IconButton icon="trash" label={t('common.delete')} onPress={() => removeLayer(layer.id)} />
      <Button label={t('common.done')} variant="link" isCompact onPress={() => selectLayer(null)} />
    </PanelHeading>
  );
}
