import { createBlankDocument, type Aspect } from '@toran/design';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useNewDesignBrandKitId } from '../../hooks/useBrandKits';
import { useProfile } from '../../hooks/useProfile';
import type { NewDesign } from '../../navigation/types';
import type { DraftContent } from '../../state/draftStore';
import { DesignEditor } from './DesignEditor';

type NewDesignEditorProps = { newDesign: NewDesign; opensExport?: boolean };

export function NewDesignEditor({ newDesign, opensExport }: NewDesignEditorProps) {
  const activeBrandKitId = useNewDesignBrandKitId();

  function createDesign(): DraftContent {
    const { layersJson, brandKitId = activeBrandKitId, templateId = null } = newDesign;
    return {
      ...newDesign,
      id: randomUUID(),
      brandKitId,
      templateId,
      type: layersJson.video ? 'video' : 'poster',
      musicTrackId: layersJson.video?.music?.trackId ?? null,
    };
  }

  return <DesignEditor createDesign={createDesign} opensExport={opensExport} />;
}

type BlankDesignEditorProps = { blankAspect: Aspect };

export function BlankDesignEditor({ blankAspect }: BlankDesignEditorProps) {
  const { t } = useTranslation();
  const layersJson = createBlankDocument(blankAspect, useProfile().language);
  return (
    <NewDesignEditor newDesign={{ layersJson, title: t('editor.blank.name'), source: 'blank' }} />
  );
}
