import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDebounce } from 'use-debounce';

import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { SearchField } from '../../../components/controls/SearchField';
import { useCategories } from '../../../hooks/useCategories';
import { useUpcomingFestivals } from '../../../hooks/useOccasions';
import { useProfile } from '../../../hooks/useProfile';
import { getLocalName } from '../../../i18n/names';
import { useEditorStore } from '../useEditor';
import { ArtworkGrid } from './ArtworkGrid';
import { OptionRow } from './PanelParts';

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;
const MAX_FESTIVAL_COUNT = 4;

type SubjectChipsProps = {
  subjectId: string | undefined;
  onSelect: (subjectId: string | undefined) => void;
};

/** Offers the user's category first, then the next festivals, then the other categories. */
function SubjectChips({ subjectId, onSelect }: SubjectChipsProps) {
  const { t } = useTranslation();
  const { categoryId } = useProfile();
  const categories = useCategories().data ?? [];
  const festivals = useUpcomingFestivals().data ?? [];
  const subjects = [
    ...categories.filter(({ id }) => id === categoryId),
    ...festivals.slice(0, MAX_FESTIVAL_COUNT),
    ...categories.filter(({ id }) => id !== categoryId),
  ];
  return (
    <OptionRow>
      <Chip
        label={t('editor.artwork.all')}
        isSelected={subjectId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {subjects.map(({ id, name }) => (
        <Chip
          key={id}
          label={getLocalName({ name })}
          isSelected={id === subjectId}
          onPress={() => onSelect(id)}
        />
      ))}
    </OptionRow>
  );
}

/** Finds catalog artwork by words or by subject. Choosing one of the two clears the other. */
export function ArtworkPanel() {
  const { t } = useTranslation();
  const { closePanel } = useEditorStore().getState();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [searchText, setSearchText] = useState('');
  const [subjectId, setSubjectId] = useState<string>();
  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);

  function changeSearchText(text: string): void {
    setSearchText(text);
    setSubjectId(undefined);
  }

  function selectSubject(id: string | undefined): void {
    setSearchText('');
    setSubjectId(id);
  }

  return (
    <>
      <View className="mb-2 mt-1.5 flex-row items-center pl-4 pr-1">
        <SearchField
          label={t('editor.artwork.search')}
          className="flex-1"
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={changeSearchText}
        />
        <Button label={t('common.done')} variant="link" isCompact onPress={closePanel} />
      </View>
      {!isKeyboardVisible && <SubjectChips subjectId={subjectId} onSelect={selectSubject} />}
      <ArtworkGrid filter={subjectId === undefined ? { query } : { subjectId }} />
    </>
  );
}
