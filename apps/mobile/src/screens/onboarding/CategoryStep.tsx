import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CategoryGrid, CategoryGridSkeleton } from '../../components/catalog/CategoryGrid';
import { searchByName } from '../../components/catalog/searchByName';
import { Button } from '../../components/controls/Button';
import { SearchField } from '../../components/controls/SearchField';
import { EmptyState } from '../../components/structure/EmptyState';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { GENERAL_CATEGORY_ID, useCategories } from '../../hooks/useCategories';
import { StepLayout } from './StepLayout';

type CategoryPickerProps = { categoryId: string | null; onSelect: (categoryId: string) => void };

function CategoryPicker({ categoryId, onSelect }: CategoryPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const categoriesQuery = useCategories();
  if (hasLoadFailed(categoriesQuery)) {
    return <LoadFailure query={categoriesQuery} />;
  }

  const businessTypes = categoriesQuery.data?.filter(({ id }) => id !== GENERAL_CATEGORY_ID);
  const matches = businessTypes && searchByName(businessTypes, searchText);

  function selectCategory(selectedId: string): void {
    Keyboard.dismiss();
    onSelect(selectedId);
  }

  return (
    <>
      <SearchField
        label={t('onboarding.category.search')}
        className="mb-3.5"
        value={searchText}
        onChangeText={setSearchText}
      />
      {matches ? (
        <CategoryGrid
          categories={matches}
          selectedCategoryId={categoryId}
          onSelect={selectCategory}
        />
      ) : (
        <CategoryGridSkeleton />
      )}
      {matches?.length === 0 && (
        <EmptyState
          illustration="noResults"
          title={t('onboarding.category.noMatch.title')}
          body={t('onboarding.category.noMatch.body')}
        />
      )}
    </>
  );
}

type CategoryStepProps = CategoryPickerProps & { onContinue: () => void };

export function CategoryStep({ categoryId, onSelect, onContinue }: CategoryStepProps) {
  const { t } = useTranslation();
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
      <CategoryPicker categoryId={categoryId} onSelect={onSelect} />
    </StepLayout>
  );
}
