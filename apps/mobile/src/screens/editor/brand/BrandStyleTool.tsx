import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrandKit } from '../../../hooks/useBrandKits';
import { ToolButton } from '../tools/PanelParts';
import { useEditor } from '../useEditor';
import { BrandStyleSheet } from './BrandStyleSheet';

/** The toolbar button that opens the overlay's styles. A design without a kit has none. */
export function BrandStyleTool() {
  const { t } = useTranslation();
  const brandKit = useBrandKit(useEditor((state) => state.design.brandKitId));
  const [isOpen, setIsOpen] = useState(false);
  return (
    brandKit && (
      <>
        <ToolButton icon="shop" label={t('editor.tools.brand')} onPress={() => setIsOpen(true)} />
        <BrandStyleSheet isOpen={isOpen} brandKit={brandKit} onClose={() => setIsOpen(false)} />
      </>
    )
  );
}
