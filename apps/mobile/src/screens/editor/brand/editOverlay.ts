import type { BrandOverlay } from '@toran/design';

import type { EditorStore } from '../editorStore';

/** With `brandKitId`, also switches the design to that kit, in the same undo step. */
export function editOverlay(
  editorStore: EditorStore,
  changes: Partial<BrandOverlay>,
  brandKitId?: string,
): void {
  const { design, editDesign } = editorStore.getState();
  const brandOverlay = { ...design.layersJson.brandOverlay, ...changes };
  editDesign({
    brandKitId: brandKitId ?? design.brandKitId,
    layersJson: { ...design.layersJson, brandOverlay },
  });
}
