import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSelectedLayer, isPanelExpanded } from '../editorStore';
import { QrCodeTools } from '../qrCode/QrCodeTools';
import { useEditor } from '../useEditor';
import { ArtworkPanel } from './ArtworkPanel';
import { ImageTools } from './ImageTools';
import { LayersPanel } from './LayersPanel';
import { PosterTools } from './PosterTools';
import { QuickEditPanel } from './QuickEditPanel';
import { ShapeTools } from './ShapeTools';
import { TextInputPanel } from './TextInputPanel';
import { TextTools } from './TextTools';

/** The same for every selection, so that the canvas does not move under the finger. */
const TOOLS_HEIGHT = 165;
/** Has room for a heading of two lines. */
const LARGE_FONT_TOOLS_HEIGHT = 180;
const MIN_BOTTOM_PADDING = 10;

/** Of the height above the keyboard. The canvas matters less while artwork is being chosen. */
const EXPANDED_HEIGHT_RATIOS = { artwork: 0.62, other: 0.42 };

function SelectionTools() {
  const layer = useEditor(getSelectedLayer);
  const height = useWindowDimensions().fontScale > 1 ? LARGE_FONT_TOOLS_HEIGHT : TOOLS_HEIGHT;
  return (
    <View style={{ height }}>
      {!layer && <PosterTools />}
      {layer?.kind === 'text' && <TextTools layer={layer} />}
      {layer?.kind === 'image' && <ImageTools layer={layer} />}
      {layer?.kind === 'qrCode' && <QrCodeTools layer={layer} />}
      {layer?.kind === 'shape' && <ShapeTools layer={layer} />}
    </View>
  );
}

function ExpandedTool() {
  const tool = useEditor((state) => state.activeTool);
  const typedLayerId = useEditor((state) => (state.isTyping ? state.selectedLayerId : null));
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const freeHeight = useWindowDimensions().height - keyboardHeight;
  if (typedLayerId !== null) {
    return <TextInputPanel key={typedLayerId} layerId={typedLayerId} />;
  }
  const heightRatio = EXPANDED_HEIGHT_RATIOS[tool === 'artwork' ? 'artwork' : 'other'];
  return (
    <View style={{ height: freeHeight * heightRatio }}>
      {tool === 'artwork' && <ArtworkPanel />}
      {tool === 'layers' && <LayersPanel />}
      {tool === 'quickEdit' && <QuickEditPanel />}
    </View>
  );
}

export function ToolPanel() {
  const isExpanded = useEditor(isPanelExpanded);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : bottom, MIN_BOTTOM_PADDING);
  return (
    <View className="rounded-t-sheet bg-surface pt-2" style={{ paddingBottom }}>
      {isExpanded ? <ExpandedTool /> : <SelectionTools />}
    </View>
  );
}
