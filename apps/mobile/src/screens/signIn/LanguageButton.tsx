import { LANGUAGES } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { InterfaceLanguageSheet } from '../../components/language/InterfaceLanguageSheet';
import { useInterfaceLanguage } from '../../hooks/useInterfaceLanguage';

/** Floats over the collage, so that the form keeps its height on a small phone. */
export function LanguageButton() {
  const { t } = useTranslation();
  const { nativeName } = LANGUAGES[useInterfaceLanguage() ?? 'en'];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={nativeName}
        accessibilityLabel={t('language.current', { language: nativeName })}
        icon="translate"
        variant="secondary"
        isCompact
        className="absolute right-3 top-2"
        onPress={() => setIsSheetOpen(true)}
      />
      <InterfaceLanguageSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
