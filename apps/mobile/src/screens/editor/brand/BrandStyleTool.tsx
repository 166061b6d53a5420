import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '../tools/Toolbar';
import { BrandStyleSheet } from './BrandStyleSheet';
import { useDesignBrandKit } from './useDesignBrandKit';

/** The toolbar button that opens the overlay's styles. A design without a kit has none. */
export function BrandStyleTool() {
  const { t } = useTranslation();
  const brandKit = useDesignBrandKit();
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
