import type { Box, ImageLayer, Size } from '../document/layers';

function positionAtFocus({ width, height, crop }: ImageLayer, size: Size): Box {
  return {
    ...size,
    x: (width - size.width) * crop.focusX,
    y: (height - size.height) * crop.focusY,
  };
}

/** Returns the box of `layer` enlarged by its zoom, relative to that box. The image fits into it. */
export function getZoomedBox(layer: ImageLayer): Box {
  const { zoom } = layer.crop;
  return positionAtFocus(layer, { width: layer.width * zoom, height: layer.height * zoom });
}

/** Returns where the whole of an image of `imageSize` is drawn, relative to the box of `layer`. */
export function getImageBox(layer: ImageLayer, imageSize: Size): Box {
  const selectScale = layer.crop.fit === 'cover' ? Math.max : Math.min;
  const scale =
    selectScale(layer.width / imageSize.width, layer.height / imageSize.height) * layer.crop.zoom;
  return positionAtFocus(layer, {
    width: imageSize.width * scale,
    height: imageSize.height * scale,
  });
}
