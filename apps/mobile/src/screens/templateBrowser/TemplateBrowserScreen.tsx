import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/controls/SearchField';
import { BlankDesignSheet } from '../../components/poster/BlankDesignSheet';
import { EmptyState } from '../../components/structure/EmptyState';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { OfflineBanner } from '../../components/structure/OfflineBanner';
import { Screen } from '../../components/structure/Screen';
import { useTemplateResults } from '../../hooks/useTemplates';
import type { RootScreenProps } from '../../navigation/types';
import { FilterBar } from './FilterBar';
import { TemplateGrid } from './TemplateGrid';
import { useBrowserFilter } from './useBrowserFilter';

const MAX_SEARCH_LENGTH = 100;

type MessageAreaProps = { children: ReactNode };

/** Scrolls, so that a message's button can be reached above the keyboard. */
function MessageArea({ children }: MessageAreaProps) {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
        {children}
        <View className="max-h-40 grow" />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

export function TemplateBrowserScreen({ navigation, route }: RootScreenProps<'TemplateBrowser'>) {
  const { t } = useTranslation();
  const { filter, searchText, changeFilter, changeSearchText, submitSearch, clearAll } =
    useBrowserFilter(route.params?.filter ?? {});
  const templates = useTemplateResults(filter);
  const [isBlankSheetOpen, setIsBlankSheetOpen] = useState(false);
  const currentResults = templates.isPlaceholderData ? undefined : templates.data;

  function openBlankSheet(): void {
    Keyboard.dismiss();
    setIsBlankSheetOpen(true);
  }

  function renderContent(): ReactNode {
    if (hasLoadFailed({ ...templates, data: currentResults })) {
      return (
        <MessageArea>
          <LoadFailure query={templates} />
        </MessageArea>
      );
    }
    if (currentResults?.items.length === 0) {
      return (
        <MessageArea>
          <EmptyState
            illustration="noResults"
            title={t('templates.empty.title')}
            body={t('templates.empty.body')}
          >
            <Button label={t('templates.empty.action')} onPress={clearAll} />
            <Button
              label={t('ai.title')}
              icon="sparks"
              variant="link"
              isCompact
              onPress={() =>
                navigation.popTo('MainTabs', {
                  screen: 'CreateWithAi',
                  params: { scrollsToPrompt: true },
                })
              }
            />
          </EmptyState>
        </MessageArea>
      );
    }
    return (
      <>
        <OfflineBanner />
        <TemplateGrid filter={filter} templates={templates} />
      </>
    );
  }

  return (
    <Screen>
      <View className="min-h-[60px] flex-row items-center gap-2.5 px-screenInset">
        <IconButton
          icon="nav-arrow-left"
          label={t('common.back')}
          variant="outlined"
          onPress={navigation.goBack}
        />
        <SearchField
          label={t('templates.search')}
          autoFocus={route.params?.focusesSearch}
          className="flex-1"
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={changeSearchText}
          onSubmitEditing={submitSearch}
        />
        <IconButton
          icon="plus"
          label={t('editor.blank.title')}
          variant="outlined"
          onPress={openBlankSheet}
        />
      </View>
      <FilterBar filter={filter} onChange={changeFilter} />
      {renderContent()}
      <BlankDesignSheet isOpen={isBlankSheetOpen} onClose={() => setIsBlankSheetOpen(false)} />
    </Screen>
  );
}
