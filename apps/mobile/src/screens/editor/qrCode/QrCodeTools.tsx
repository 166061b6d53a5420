import { QR_TARGETS, type QrCodeLayer } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components/controls/Chip';
import { ColorOptions } from '../tools/ColorOptions';
import { LayerHeading } from '../tools/LayerHeading';
import { PositionOptions } from '../tools/PositionOptions';
import { Toolbar, ToolTabs } from '../tools/Toolbar';
import { useEditor, useEditorStore } from '../useEditor';
import { HiddenCodeNotice } from './HiddenCodeNotice';
import { useHiddenReason } from './useHiddenReason';

type QrCodeToolsProps = { layer: QrCodeLayer };

export function QrCodeTools({ layer }: QrCodeToolsProps) {
  const { t } = useTranslation();
  const { editLayer } = useEditorStore().getState();
  const hiddenReason = useHiddenReason(layer);
  const activeTool = useEditor((state) => state.activeTool);
  const tool = hiddenReason || !activeTool ? 'qrTarget' : activeTool;
  return (
    <>
      <LayerHeading
        layer={layer}
        title={t(`editor.toolTitles.${tool === 'color' ? 'qrColor' : tool}`)}
      />
      {tool === 'qrTarget' && (
        <View className="h-14 flex-row items-start gap-2 px-4 pt-0.5">
          {QR_TARGETS.map((target) => (
            <Chip
              key={target}
              label={t(`qrCode.targets.${target}`)}
              isCompact
              isSelected={target === layer.target}
              onPress={() => editLayer({ ...layer, target })}
            />
          ))}
        </View>
      )}
      {tool === 'color' && (
        <ColorOptions
          key={layer.id}
          selectedColor={layer.color}
          onSelect={(color) => editLayer({ ...layer, color })}
        />
      )}
      {tool === 'position' && <PositionOptions layer={layer} />}
      {hiddenReason ? (
        <HiddenCodeNotice reason={hiddenReason} target={layer.target} />
      ) : (
        <Toolbar>
          <ToolTabs tools={['qrTarget', 'color', 'position', 'layers']} shownTool={tool} />
        </Toolbar>
      )}
    </>
  );
}
