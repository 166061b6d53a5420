import { Path2D } from '@napi-rs/canvas';
import { formatRgba, getShapeOutline, type Particle } from '@toran/design';

import { getBoxCoverage } from './coverage';
import type { Sprite } from './sprite';

/** A frame has dozens of particles, so each prepares its path once. `scale` is pixels per unit. */
export function createParticleSprite({ layer, color }: Particle, scale: number): Sprite {
  const box = {
    x: layer.x * scale,
    y: layer.y * scale,
    width: layer.width * scale,
    height: layer.height * scale,
  };
  const outline = getShapeOutline(layer);
  const [scaleX, scaleY] = [box.width / outline.width, box.height / outline.height];
  const path = new Path2D(outline.data).transform({
    a: scaleX,
    d: scaleY,
    e: box.x,
    f: box.y,
    b: 0,
    c: 0,
  });
  const fillStyle = formatRgba(color, layer.opacity);
  return {
    ...getBoxCoverage(box),
    draw: (context) => {
      context.fillStyle = fillStyle;
      context.fill(path);
    },
  };
}
