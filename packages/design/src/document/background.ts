import { ensureReadable } from '../color';
import { getCanvasSize, type Aspect, type DesignDocument, type Scene } from './document';
import type { Color, ShapeLayer } from './layers';

/** A template covers the scene's own colour with a gradient, as its lowest layer. */
function findBackgroundLayer({ layers }: Scene, aspect: Aspect): ShapeLayer | undefined {
  const [layer] = layers;
  const canvas = getCanvasSize(aspect);
  return layer?.kind === 'shape' && layer.width >= canvas.width && layer.height >= canvas.height
    ? layer
    : undefined;
}

/** Of a gradient, returns the first colour. */
export function getBackgroundColor(scene: Scene, aspect: Aspect): Color {
  const fill = findBackgroundLayer(scene, aspect)?.fill;
  return (fill?.kind === 'gradient' ? fill.stops[0] : fill)?.color ?? scene.backgroundColor;
}

/** Also keeps the name of the `split` overlay readable, which is drawn on the background. */
export function setBackgroundColor(
  document: DesignDocument,
  sceneIndex: number,
  color: Color,
): DesignDocument {
  function recolorScene(scene: Scene): Scene {
    const backgroundLayer = findBackgroundLayer(scene, document.aspect);
    const layers = scene.layers.map((layer) =>
      layer === backgroundLayer ? { ...layer, fill: { kind: 'solid' as const, color } } : layer,
    );
    return { ...scene, backgroundColor: color, layers };
  }

  const scenes = document.scenes.map((scene, index) =>
    index === sceneIndex ? recolorScene(scene) : scene,
  );
  const headerTextColor = ensureReadable(document.brandOverlay.headerTextColor, color);
  return {
    ...document,
    scenes: scenes as DesignDocument['scenes'],
    brandOverlay: { ...document.brandOverlay, headerTextColor },
  };
}
