import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { Button } from '../../components/controls/Button';
import { AppBar } from '../../components/structure/AppBar';
import { EmptyState } from '../../components/structure/EmptyState';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { Screen } from '../../components/structure/Screen';
import { useAccount } from '../../hooks/useAppContext';
import { useNewDesignBrandKitId } from '../../hooks/useBrandKits';
import { useTemplate } from '../../hooks/useTemplate';
import type { RootScreenProps } from '../../navigation/types';
import { createDesignFromTemplate } from '../../state/templateDesign';
import { DesignEditor } from './DesignEditor';
import { EditorSkeleton } from './EditorSkeleton';
import { BlankDesignEditor, NewDesignEditor } from './NewDesignEditor';
import { PremiumRequired } from './PremiumRequired';

type EditorPlaceholderProps = { children: ReactNode };

function EditorPlaceholder({ children }: EditorPlaceholderProps) {
  const navigation = useNavigation();
  return (
    <Screen className="bg-editorBackground">
      <AppBar onBack={navigation.goBack} />
      {children}
    </Screen>
  );
}

type TemplateEditorProps = { templateId: string };

function TemplateEditor({ templateId }: TemplateEditorProps) {
  const brandKitId = useNewDesignBrandKitId();
  const query = useTemplate(templateId);

  const template = query.data;
  if (template) {
    return <DesignEditor createDesign={() => createDesignFromTemplate(template, brandKitId)} />;
  }
  if (hasErrorCode(query.error, 'premium_required')) {
    return (
      <EditorPlaceholder>
        <PremiumRequired onRetry={query.refetch} />
      </EditorPlaceholder>
    );
  }
  return (
    <EditorPlaceholder>
      {hasLoadFailed(query) ? <LoadFailure query={query} /> : <EditorSkeleton />}
    </EditorPlaceholder>
  );
}

type DraftEditorProps = { designId: string; opensExport?: boolean };

function DraftEditor({ designId, opensExport }: DraftEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useAccount();
  // Read once: from here on the editor's store holds the design.
  const [design] = useState(() => drafts.getState().records[designId]?.design);
  if (design) {
    return <DesignEditor createDesign={() => design} opensExport={opensExport} />;
  }
  return (
    <EditorPlaceholder>
      <EmptyState
        illustration="noResults"
        title={t('editor.missing.title')}
        body={t('editor.missing.body')}
      >
        <Button
          label={t('export.render.openMyDesigns')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('MainTabs', { screen: 'MyDesigns' }))
          }
        />
      </EmptyState>
    </EditorPlaceholder>
  );
}

export function EditorScreen({ route: { params } }: RootScreenProps<'Editor'>) {
  if ('templateId' in params) {
    return <TemplateEditor key={params.templateId} {...params} />;
  }
  if ('designId' in params) {
    return <DraftEditor key={params.designId} {...params} />;
  }
  if ('blankAspect' in params) {
    return <BlankDesignEditor key={params.blankAspect} {...params} />;
  }
  return <NewDesignEditor {...params} />;
}
