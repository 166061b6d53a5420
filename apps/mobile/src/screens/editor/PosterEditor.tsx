import { useDesignBrandKit } from './brand/useDesignBrandKit';
import { BrandBar } from './BrandBar';
import { EditorStage } from './canvas/EditorStage';
import { EditorLayout } from './EditorLayout';
import { isPanelExpanded } from './editorStore';
import { ToolPanel } from './tools/ToolPanel';
import { useEditor } from './useEditor';
import { useQuickEditParam } from './useQuickEditParam';

export type EditorBodyProps = { opensExport: boolean };

export function PosterEditor({ opensExport }: EditorBodyProps) {
  const isExpanded = useEditor(isPanelExpanded);
  const brandKit = useDesignBrandKit();

  useQuickEditParam();

  return (
    <EditorLayout brandKit={brandKit} opensExport={opensExport}>
      <EditorStage brand={brandKit} />
      {!isExpanded && <BrandBar brandKit={brandKit} />}
      <ToolPanel />
    </EditorLayout>
  );
}
