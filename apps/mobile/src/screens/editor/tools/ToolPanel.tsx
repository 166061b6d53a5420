import type { Color } from '@toran/design';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSelectedLayer } from '../editorStore';
import { useEditor } from '../useEditor';
import { ImageTools } from './ImageTools';
import { PosterTools } from './PosterTools';
import { ShapeTools } from './ShapeTools';
import { TextInputPanel } from './TextInputPanel';
import { TextTools } from './TextTools';

/** The same for every selection, so that the canvas does not move under the finger. */
const TOOLS_HEIGHT = 165;
const MIN_BOTTOM_PADDING = 10;

type ToolPanelProps = { brandColor: Color | undefined };

export function ToolPanel({ brandColor }: ToolPanelProps) {
  const layer = useEditor(getSelectedLayer);
  const isTyping = useEditor((state) => state.isTyping);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : bottom, MIN_BOTTOM_PADDING);
  return (
    <View className="rounded-t-sheet bg-surface pt-2" style={{ paddingBottom }}>
      {isTyping && layer?.kind === 'text' ? (
        <TextInputPanel layer={layer} />
      ) : (
        <View style={{ height: TOOLS_HEIGHT }}>
          {!layer && <PosterTools />}
          {layer?.kind === 'text' && <TextTools layer={layer} brandColor={brandColor} />}
          {layer?.kind === 'image' && <ImageTools layer={layer} />}
          {layer?.kind === 'shape' && <ShapeTools layer={layer} brandColor={brandColor} />}
        </View>
      )}
    </View>
  );
}
