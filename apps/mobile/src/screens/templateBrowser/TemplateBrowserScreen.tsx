import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../components/controls/Button';
import { AppBar } from '../../components/structure/AppBar';
import { EmptyState } from '../../components/structure/EmptyState';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { OfflineBanner } from '../../components/structure/OfflineBanner';
import { Screen } from '../../components/structure/Screen';
import { useTemplates } from '../../hooks/useTemplates';
import type { RootScreenProps } from '../../navigation/types';
import { TemplateGrid } from './TemplateGrid';

export function TemplateBrowserScreen({ navigation, route }: RootScreenProps<'TemplateBrowser'>) {
  const { title, filter } = route.params;
  const { t } = useTranslation();
  const templates = useTemplates(filter);

  function clearFilters(): void {
    navigation.setParams({ title: t('templates.all'), filter: {} });
  }

  function renderContent(): ReactNode {
    if (hasLoadFailed(templates)) {
      return (
        <ScrollView contentContainerClassName="grow pb-20">
          <LoadFailure query={templates} />
        </ScrollView>
      );
    }
    if (templates.data?.length === 0) {
      return (
        <ScrollView contentContainerClassName="grow pb-20">
          <EmptyState
            illustration="noResults"
            title={t('templates.empty.title')}
            body={t('templates.empty.body')}
          >
            <Button label={t('templates.empty.action')} onPress={clearFilters} />
          </EmptyState>
        </ScrollView>
      );
    }
    return (
      <>
        <OfflineBanner />
        <TemplateGrid templates={templates} />
      </>
    );
  }

  return (
    <Screen>
      <AppBar title={title} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}
