import { DOCUMENT_LIMITS, type BrandOverlayStyle, type Layer } from '@toran/design';
import type { BaseLayout, LayoutInput } from '../../../catalog/composition/layout';
import type { Copy } from '../../../catalog/content/schemas';
import type { Wording } from '../../posterBrief';
import { applyDensity, DENSITIES, type Density } from './densities';

export type FlowCopy = Copy & Omit<Wording, 'copy'>;

export type FlowInput = LayoutInput<FlowCopy> & Pick<Density, 'scale' | 'heroScale'>;

export type Arrangement = {
  /** What remains after the text and the smallest acceptable hero. Negative if they do not fit. */
  spareHeight: number;
  createLayers: () => Layer[];
};

/** A layout that takes any wording. Its text would collide with a header above `maxHeaderHeight`. */
export type FlowLayout = BaseLayout<FlowCopy> & { maxHeaderHeight: number };

type FlowLayoutDefinition = {
  brandStyle: BrandOverlayStyle;
  maxHeaderHeight: number;
  arrangeLayers: (input: FlowInput) => Arrangement;
};

/** A header that does not hang down at the sides. */
export const FLAT_HEADER_HEIGHT = 190;
/** The owner can still add this many layers to the fullest poster. */
const RESERVED_LAYER_COUNT = 15;

/** Returns a layout that uses the lowest density at which `arrangeLayers` fits. */
export function defineFlowLayout({ arrangeLayers, ...layout }: FlowLayoutDefinition): FlowLayout {
  function createLayers(input: LayoutInput<FlowCopy>): Layer[] {
    for (const density of DENSITIES) {
      const arrangement = arrangeLayers(applyDensity(input, density));
      const isLast = density === DENSITIES.at(-1);
      if (arrangement.spareHeight >= 0 || isLast) {
        const layers = arrangement.createLayers();
        if (layers.length <= DOCUMENT_LIMITS.layersPerScene - RESERVED_LAYER_COUNT || isLast) {
          return layers;
        }
      }
    }
    throw new Error('DENSITIES is empty');
  }
  return { ...layout, createLayers };
}
