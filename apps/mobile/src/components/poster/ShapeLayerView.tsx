import { getShapeOutline, type ShapeLayer } from '@toran/design';
import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

type ShapeLayerViewProps = { layer: ShapeLayer; scale: number };

export function ShapeLayerView({ layer, scale }: ShapeLayerViewProps) {
  const gradientId = useId();
  const { fill, stroke } = layer;
  const outline = getShapeOutline(layer);
  const scaleX = (layer.width / outline.width) * scale;
  const scaleY = (layer.height / outline.height) * scale;
  // Half of the stroke lies outside the outline. SVG views have a whole number of points.
  const margin = Math.ceil(((stroke?.width ?? 0) / 2) * Math.max(scaleX, scaleY));
  const width = Math.ceil(layer.width * scale) + 2 * margin;
  const height = Math.ceil(layer.height * scale) + 2 * margin;

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-margin / scaleX} ${-margin / scaleY} ${width / scaleX} ${height / scaleY}`}
      preserveAspectRatio="none"
      style={{ position: 'absolute', left: -margin, top: -margin }}
    >
      {fill?.kind === 'gradient' && (
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={fill.direction === 'horizontal' ? outline.width : 0}
            y2={fill.direction === 'vertical' ? outline.height : 0}
          >
            {fill.stops.map(({ offset, color, opacity }, index) => (
              <Stop key={index} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
      )}
      <Path
        d={outline.data}
        fill={fill?.kind === 'gradient' ? `url(#${gradientId})` : (fill?.color ?? 'none')}
        stroke={stroke?.color}
        strokeWidth={stroke?.width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
