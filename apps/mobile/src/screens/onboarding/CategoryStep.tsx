import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CategoryGrid, CategoryGridSkeleton } from '../../components/catalog/CategoryGrid';
import { Button } from '../../components/controls/Button';
import { SearchField } from '../../components/controls/SearchField';
import { EmptyState } from '../../components/structure/EmptyState';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { GENERAL_CATEGORY_ID, useCategories } from '../../hooks/useCategories';
import { searchCategories } from './searchCategories';
import { StepLayout } from './StepLayout';

type CategoryResultsProps = {
  searchText: string;
  categoryId: string | null;
  onSelect: (categoryId: string) => void;
};

function CategoryResults({ searchText, categoryId, onSelect }: CategoryResultsProps) {
  const { t } = useTranslation();
  const categoriesQuery = useCategories();
  if (hasLoadFailed(categoriesQuery)) {
    return <LoadFailure query={categoriesQuery} />;
  }
  if (!categoriesQuery.data) {
    return <CategoryGridSkeleton />;
  }

  const businessTypes = categoriesQuery.data.filter(({ id }) => id !== GENERAL_CATEGORY_ID);
  const matches = searchCategories(businessTypes, searchText);
  return matches.length > 0 ? (
    <CategoryGrid categories={matches} selectedCategoryId={categoryId} onSelect={onSelect} />
  ) : (
    <EmptyState
      illustration="noResults"
      title={t('onboarding.category.noMatch.title')}
      body={t('onboarding.category.noMatch.body')}
    />
  );
}

type CategoryStepProps = Omit<CategoryResultsProps, 'searchText'> & { onContinue: () => void };

export function CategoryStep({ categoryId, onSelect, onContinue }: CategoryStepProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function selectCategory(selectedId: string): void {
    Keyboard.dismiss();
    onSelect(selectedId);
  }

  return (
    <StepLayout
      title={t('onboarding.category.title')}
      subtitle={t('onboarding.category.subtitle')}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={categoryId === null}
          onPress={onContinue}
        />
      }
    >
      <SearchField
        label={t('onboarding.category.search')}
        className="mb-3.5"
        value={searchText}
        onChangeText={setSearchText}
      />
      <CategoryResults searchText={searchText} categoryId={categoryId} onSelect={selectCategory} />
    </StepLayout>
  );
}
