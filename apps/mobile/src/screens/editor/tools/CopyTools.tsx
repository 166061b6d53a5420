import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canComposeCopy,
  COPY_ICONS,
  COPY_KINDS,
  type CopyKind,
} from '../../../components/designCopy/copyOptions';
import { DesignCopySheet } from '../../../components/designCopy/DesignCopySheet';
import { useEditor } from '../useEditor';
import { ToolButton } from './Toolbar';

type CopyToolProps = { kind: CopyKind };

function CopyTool({ kind }: CopyToolProps) {
  const { t } = useTranslation();
  const design = useEditor((state) => state.design);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolButton
        icon={COPY_ICONS[kind]}
        label={t(`designCopy.${kind}.tool`)}
        onPress={() => setIsOpen(true)}
      />
      <DesignCopySheet
        isOpen={isOpen}
        kind={kind}
        design={design}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The toolbar buttons that copy the design to another aspect or language. A blank one has none. */
export function CopyTools() {
  const isAvailable = useEditor((state) => canComposeCopy(state.design));
  return isAvailable && COPY_KINDS.map((kind) => <CopyTool key={kind} kind={kind} />);
}
