import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../api/types';
import { CategoryGrid, CategoryGridSkeleton } from '../../components/catalog/CategoryGrid';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { GENERAL_CATEGORY_ID } from '../../hooks/useCategories';
import { useSavePreferences } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';

type CategorySheetProps = {
  isOpen: boolean;
  categories: UseQueryResult<Category[]>;
  onClose: () => void;
};

export function CategorySheet({ isOpen, categories, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const savePreferences = useSavePreferences();

  function selectCategory(categoryId: string): void {
    onClose();
    savePreferences({ categoryId });
  }

  function renderContent(): ReactNode {
    if (!categories.data) {
      return hasLoadFailed(categories) ? (
        <LoadFailure query={categories} />
      ) : (
        <CategoryGridSkeleton />
      );
    }
    return (
      <CategoryGrid
        categories={categories.data.filter(({ id }) => id !== GENERAL_CATEGORY_ID)}
        selectedCategoryId={profile.categoryId}
        onSelect={selectCategory}
      />
    );
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('profile.category.title')}
      subtitle={t('profile.category.subtitle')}
      onClose={onClose}
    >
      {renderContent()}
    </BottomSheet>
  );
}
