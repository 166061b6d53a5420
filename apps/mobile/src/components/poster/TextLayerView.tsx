import {
  EMOJI_FONT_ID,
  FONT_METRICS,
  formatRgba,
  layoutText,
  type MeasureText,
  type TextLayer,
  type TextLayout,
  type TextRun,
} from '@toran/design';
import { useCallback } from 'react';
import { PixelRatio, Platform, Text, type TextStyle } from 'react-native';

import { useMeasuredValue } from '../../hooks/useMeasuredValue';
import { getFontFamily } from '../../services/fonts';

/** In em. The box of a run exceeds its glyphs, because iOS and Android clip text to its box. */
const RUN_BOX_HEIGHT = 4;
const RUN_BOX_MARGIN = 1;
/** The allowance for a device that draws a run wider than it measured it. */
const RUN_WIDTH_ALLOWANCE = 1.15;
const EMOJI_CONTENT_CENTER = 0.35;

/** Android rounds font sizes up to whole pixels, so text is set just below a whole pixel. */
function snapFontSize(fontSize: number): number {
  return (Math.ceil(fontSize * PixelRatio.get()) - 0.01) / PixelRatio.get();
}

/** `blurRadius` is in points. Android takes the radius in pixels, and draws no shadow for 0. */
function getShadowRadius(blurRadius: number): number {
  return Platform.OS === 'android' ? Math.max(blurRadius * PixelRatio.get(), 0.1) : blurRadius;
}

function getSharedStyle(layer: TextLayer, layout: TextLayout, fontSize: number): TextStyle {
  const { shadow } = layer;
  return {
    position: 'absolute',
    color: layer.color,
    fontSize,
    height: RUN_BOX_HEIGHT * fontSize,
    lineHeight: RUN_BOX_HEIGHT * fontSize,
    includeFontPadding: false,
    textAlign: 'center',
    userSelect: 'none',
    // On iOS, a `letterSpacing` of 0 disables the kerning that the words were measured with.
    ...(layout.letterSpacing !== 0 && {
      letterSpacing: (layout.letterSpacing / layout.fontSize) * fontSize,
    }),
    ...(shadow && {
      textShadowColor: formatRgba(shadow.color, shadow.opacity),
      textShadowOffset: { width: shadow.offsetX * fontSize, height: shadow.offsetY * fontSize },
      textShadowRadius: getShadowRadius(shadow.blur * fontSize),
    }),
  };
}

type TextLayerViewProps = {
  layer: TextLayer;
  /** Points per canvas unit. */
  scale: number;
};

/** Draws each run where `layoutText` put it, so the device's text engine never wraps a line. */
export function TextLayerView({ layer, scale }: TextLayerViewProps) {
  const layout = useMeasuredValue(
    useCallback((measureText: MeasureText) => layoutText(layer, measureText), [layer]),
  );
  if (!layout) {
    return null;
  }

  const exactFontSize = layout.fontSize * scale;
  const fontSize = snapFontSize(exactFontSize);
  const sharedStyle = getSharedStyle(layer, layout, fontSize);

  function getRunStyle(run: TextRun, baselineY: number): TextStyle {
    const contentCenter =
      run.fontId === EMOJI_FONT_ID ? EMOJI_CONTENT_CENTER : FONT_METRICS[run.fontId].contentCenter;
    const snappedWidth = run.width * scale * (fontSize / exactFontSize);
    const width = snappedWidth * RUN_WIDTH_ALLOWANCE + 2 * RUN_BOX_MARGIN * fontSize;
    const centerX = (run.x + run.width / 2) * scale;
    const centerY = baselineY * scale - contentCenter * exactFontSize;
    return {
      left: centerX - width / 2,
      top: centerY - (RUN_BOX_HEIGHT * fontSize) / 2,
      width,
      fontFamily: getFontFamily(run.fontId),
      writingDirection: run.direction,
      transform: [{ scale: exactFontSize / fontSize }],
    };
  }

  return layout.lines.flatMap((line, lineIndex) =>
    line.runs.map((run, runIndex) => (
      <Text
        key={`${lineIndex}-${runIndex}`}
        allowFontScaling={false}
        style={[sharedStyle, getRunStyle(run, line.baselineY)]}
      >
        {run.text}
      </Text>
    )),
  );
}
