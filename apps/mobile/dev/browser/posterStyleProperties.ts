const SIDES = ['top', 'right', 'bottom', 'left'];
const CORNERS = ['top-left', 'top-right', 'bottom-right', 'bottom-left'];

/**
 * The CSS properties that a poster's elements use. A capture copies only these, because copying all
 * computed properties of each element takes longer than drawing. e2e/rendererParity.spec.ts
 * compares the result with the server's.
 */
export const POSTER_STYLE_PROPERTIES = [
  ...SIDES,
  ...SIDES.flatMap((side) => [`margin-${side}`, `padding-${side}`]),
  ...CORNERS.map((corner) => `border-${corner}-radius`),
  'display',
  'position',
  'z-index',
  'box-sizing',
  'width',
  'height',
  'flex-direction',
  'overflow-x',
  'overflow-y',
  'transform',
  'transform-origin',
  'opacity',
  'background-color',
  'object-fit',
  'object-position',
  'color',
  'direction',
  'unicode-bidi',
  'font-family',
  'font-size',
  'font-style',
  'font-weight',
  'letter-spacing',
  'line-height',
  'overflow-wrap',
  'text-align',
  'text-shadow',
  'white-space',
];
